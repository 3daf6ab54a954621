import { exposureAt, poseAt, shotLength, type SequenceNode, type ShotContent } from '@pegbar/model';
import { frameSteps, sizeToFit, withoutGuides, type Size } from '@pegbar/render';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Cut, ExportJob } from './export-job.ts';
import type { Encoding, Picture } from './painting/picture.ts';
import type { Wanted } from './painting/thread-feed.ts';

/** A long shot is walked in slices, so that the server goes on answering. */
const FRAMES_IN_SLICE = 240;

/** A picture, and how many frames in a row show it. */
export interface Hold extends Wanted {
  readonly frames: number;
}

export interface Look {
  readonly encoding: Encoding;
  readonly transparent: boolean;
  /** A shot of another size is fitted into this one. */
  readonly size?: Size;
  /** Only this sequence is drawn. */
  readonly sequence?: SequenceNode;
}

export function deliveredContent({ request }: ExportJob, content: ShotContent): ShotContent {
  return request.guides ? content : withoutGuides(content);
}

/** The size of whatever joins the job's shots in one row of frames. */
export function frameSizeOf({ film, cuts }: Pick<ExportJob, 'film' | 'cuts'>): Size {
  const { width, height } = cuts[0]!.document;
  const allAgree = cuts.every(({ document }) => document.width === width && document.height === height);
  return film && !allAgree ? { width: film.width, height: film.height } : { width, height };
}

function fitted(shot: Size, size: Size = shot): Picture['within'] {
  if (shot.width === size.width && shot.height === size.height) return undefined;
  const { width, height } = sizeToFit(shot, size);
  return { size, place: { x: (size.width - width) >> 1, y: (size.height - height) >> 1, width, height } };
}

export async function* holdsOf(
  job: ExportJob,
  { document, first, last }: Cut,
  look: Look,
): AsyncGenerator<Hold> {
  const content = deliveredContent(job, document.content);
  const shotFrames = shotLength(content);
  const size = { width: document.width, height: document.height };
  const { encoding, transparent, sequence } = look;
  const shown = sequence ? [sequence] : content.sequences.filter(({ hidden }) => !hidden);
  const drawingsAt = (frame: number) => shown.map((each) => exposureAt(each, frame, shotFrames)?.drawing);
  const tracks = [content.camera, ...shown.map(({ keys }) => keys)].filter((keys) => keys !== undefined);
  const posesAt = (frame: number) => tracks.map((keys) => poseAt(keys, frame));
  const drawn = { ...content, sequences: shown, cutFrames: shotFrames };

  for (let frame = first, sliceEnd = first + FRAMES_IN_SLICE; frame <= last;) {
    const [drawings, poses] = [drawingsAt(frame), posesAt(frame)];
    const stillShows = (later: number) =>
      drawingsAt(later).every((drawing, i) => drawing === drawings[i]) &&
      isDeepStrictEqual(posesAt(later), poses);
    const burnIn = job.request.burnIn ? { name: document.name, frame } : undefined;
    let frames = 1;
    while (!burnIn && frame + frames <= last && stillShows(frame + frames)) frames++;
    const steps = frameSteps(drawn, frame, size);
    const picture = { steps, size, within: fitted(size, look.size), transparent, burnIn, encoding };
    yield { document, picture, frames };
    frame += frames;
    if (frame < sliceEnd) continue;
    sliceEnd = frame + FRAMES_IN_SLICE;
    await setImmediate();
  }
}

export async function* holdsOfAll(job: ExportJob, cuts: readonly Cut[], look: Look): AsyncGenerator<Hold> {
  for (const cut of cuts) yield* holdsOf(job, cut, look);
}
