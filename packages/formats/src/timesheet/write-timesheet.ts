import {
  celNumbersOf,
  celOf,
  exposureAt,
  shotLength,
  type DrawingNode,
  type SequenceNode,
} from '@pegbar/model';
import { uniqueNamer } from '../file-names/index.ts';
import type { ShotDocument } from '../shot-document.ts';
import { BLANK, FIELDS, FIRST_LINE, VERSION } from './xdts.ts';

export interface TimesheetRange {
  readonly firstFrame: number;
  readonly lastFrame: number;
  readonly withGuides: boolean;
}

/** A drawing that the sheet shows, and where its PNG belongs, from the sheet's own folder. */
export interface CelToDraw {
  readonly path: string;
  readonly sequence: SequenceNode;
  readonly drawing: DrawingNode;
}

function trackOf(sequence: SequenceNode, name: string, shotFrames: number, range: TimesheetRange) {
  const cels = new Map<string, CelToDraw>();
  const numbers = celNumbersOf(sequence);
  const frames = [];
  let previous: string | undefined;
  for (let frame = range.firstFrame; frame <= range.lastFrame; frame++) {
    const exposure = exposureAt(sequence, frame, shotFrames);
    const shown = exposure?.drawing.hidden === false ? exposure : undefined;
    // A cel has the number of its first drawing, so that sheets of two ranges agree.
    const cel = shown ? String(numbers.get(celOf(shown.drawing))) : BLANK;
    if (cel === previous) continue;
    previous = cel;
    frames.push({ frame: frame - range.firstFrame, data: [{ id: 0, values: [cel] }] });
    if (shown)
      cels.set(cel, { path: `${name}/${cel.padStart(4, '0')}.png`, sequence, drawing: shown.drawing });
  }
  return { name, frames, cels: [...cels.values()] };
}

/** An XDTS sheet with a track for each sequence that shows, and each of its cels once. */
export function timesheetOf({ name, content }: ShotDocument, range: TimesheetRange) {
  const nameFor = uniqueNamer();
  const tracks = content.sequences
    .filter(({ hidden, guide }) => !hidden && (range.withGuides || !guide))
    .map((sequence) => trackOf(sequence, nameFor(sequence.name), shotLength(content), range));
  const timeTable = {
    name,
    duration: range.lastFrame - range.firstFrame + 1,
    timeTableHeaders: [{ fieldId: FIELDS.cels, names: tracks.map((track) => track.name) }],
    fields: [{ fieldId: FIELDS.cels, tracks: tracks.map(({ frames }, trackNo) => ({ trackNo, frames })) }],
  };
  const sheet = { version: VERSION, header: { cut: '1', scene: '1' }, timeTables: [timeTable] };
  return { text: `${FIRST_LINE}\n${JSON.stringify(sheet)}\n`, cels: tracks.flatMap(({ cels }) => cels) };
}
