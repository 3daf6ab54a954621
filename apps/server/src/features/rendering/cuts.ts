import type { ShotDocument } from '@pegbar/formats';
import { shotLength, type FrameRange } from '@pegbar/model';
import type { Cut, ExportJob } from './export-job.ts';

export const lengthOf = ({ first, last }: FrameRange) => last - first + 1;

export const framesIn = (cuts: readonly FrameRange[]) => cuts.reduce((sum, cut) => sum + lengthOf(cut), 0);

/** The part of each shot that lies within a range of the film's frames. Shots with no such part are left out. */
export function cutsOf(documents: readonly ShotDocument[], frames?: FrameRange): Cut[] {
  const { first, last } = frames ?? { first: 1, last: Infinity };
  let before = 0;
  return documents.flatMap((document) => {
    const length = shotLength(document.content);
    const cut = { document, first: Math.max(1, first - before), last: Math.min(length, last - before) };
    before += length;
    return lengthOf(cut) > 0 ? [cut] : [];
  });
}

export const titleOf = ({ film, documents }: ExportJob) => film?.title ?? documents[0]!.name;
