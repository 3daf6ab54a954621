import {
  celOf,
  lastOfTheirCels,
  picturesSeenIn,
  Refusal,
  type DrawingNode,
  type NewDrawing,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { giveFramesBack, makeRoom, payForHolds } from './keep-timing.ts';
import { placesAt } from './places.ts';

// Each gives the steps of one edit: none if nothing would change. One that cannot be made throws a `Refusal`.

/** Some of a sequence's drawings. */
export interface Chosen {
  readonly sequence: SequenceNode;
  readonly ids: ReadonlySet<string>;
}

/** The gap before the drawing at `index`, or the end. */
export interface Gap {
  readonly sequence: SequenceNode;
  readonly index: number;
}

export function drawingsOf({ sequence, ids }: Chosen): DrawingNode[] {
  return sequence.drawings.filter(({ id }) => ids.has(id));
}

const idsOf = (drawings: readonly { readonly id: string }[]) => drawings.map(({ id }) => id);

export function insertSteps(
  { sequence, index }: Gap,
  added: readonly NewDrawing[],
  keepTiming: boolean,
): Step[] {
  const places = placesAt(sequence.drawings, index, idsOf(added));
  return [
    ...(keepTiming ? makeRoom(sequence.drawings, index, added) : []),
    ...added.map((drawing, i): Step => ({
      type: 'addDrawing',
      sequenceId: sequence.id,
      place: places[i]!,
      drawing,
    })),
  ];
}

/** Gives `drawing` the end of the hold before the gap: from `intoHoldFrames` on, or if that is 0, its second half. */
export function splitSteps(gap: Gap, drawing: NewDrawing, intoHoldFrames: number): Step[] {
  const { id, holdFrames } = gap.sequence.drawings[gap.index - 1]!;
  if (holdFrames === 1) {
    throw new Refusal(
      'limit',
      'This drawing is held for one frame, so it has none to share. Hold it longer first.',
    );
  }
  const kept = intoHoldFrames || Math.ceil(holdFrames / 2);
  return [
    { type: 'setHold', drawingId: id, holdFrames: kept },
    ...insertSteps(gap, [{ ...drawing, holdFrames: holdFrames - kept }], false),
  ];
}

export function deleteSteps(content: ShotContent, chosen: Chosen, keepTiming: boolean): Step[] {
  const leaving = new Set(lastOfTheirCels(content.sequences, drawingsOf(chosen)).map(celOf));
  return [
    ...(keepTiming ? giveFramesBack(chosen.sequence.drawings, chosen.ids) : []),
    ...drawingsOf(chosen).map((drawing): Step => ({
      type: 'deleteDrawing',
      drawingId: drawing.id,
      saw: picturesSeenIn(leaving.has(celOf(drawing)) ? drawing.layers : []),
    })),
  ];
}

export function holdSteps(chosen: Chosen, holdFrames: number, keepTiming: boolean): Step[] {
  return [
    ...(keepTiming ? payForHolds(chosen.sequence.drawings, chosen.ids, holdFrames) : []),
    ...drawingsOf(chosen)
      .filter((drawing) => drawing.holdFrames !== holdFrames)
      .map(({ id }): Step => ({ type: 'setHold', drawingId: id, holdFrames })),
  ];
}

/** The drawing before the gap must not be among them. */
function lineUp({ sequence, index }: Gap, ids: readonly string[]): Step[] {
  const places = placesAt(sequence.drawings, index, ids);
  return ids.map((drawingId, i) => ({
    type: 'moveDrawing',
    drawingId,
    sequenceId: sequence.id,
    place: places[i]!,
  }));
}

/** Gathers them in a gap of any sequence. */
export function moveSteps(chosen: Chosen, to: Gap, keepTiming: boolean): Step[] {
  const moving = drawingsOf(chosen);
  const { drawings } = to.sequence;
  let { index } = to;
  while (index > 0 && chosen.ids.has(drawings[index - 1]!.id)) index--;
  if (moving.every((drawing, i) => drawing === drawings[index + i])) return [];
  const trades = keepTiming && to.sequence.id !== chosen.sequence.id;
  return [
    ...(trades
      ? [...giveFramesBack(chosen.sequence.drawings, chosen.ids), ...makeRoom(drawings, index, moving)]
      : []),
    ...lineUp({ ...to, index }, idsOf(moving)),
  ];
}

/** The unbroken runs that they form, each with the gap before it. */
function runsOf({ sequence, ids }: Chosen): { readonly index: number; count: number }[] {
  const runs: { index: number; count: number }[] = [];
  for (const [index, { id }] of sequence.drawings.entries()) {
    if (!ids.has(id)) continue;
    const last = runs.at(-1);
    if (last && last.index + last.count === index) last.count++;
    else runs.push({ index, count: 1 });
  }
  return runs;
}

/** They swap places among themselves, and each keeps its hold. */
export function reverseSteps(chosen: Chosen): Step[] {
  const lastFirst = idsOf(drawingsOf(chosen)).reverse();
  if (lastFirst.length < 2) return [];
  return runsOf(chosen).flatMap(({ index, count }) =>
    lineUp({ sequence: chosen.sequence, index }, lastFirst.splice(0, count)),
  );
}
