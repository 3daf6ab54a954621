import {
  copyOfLayers,
  emptyContent,
  LIMITS,
  nameFromText,
  newDrawing,
  newLayer,
  newSequence,
  withOrders,
  type DrawingNode,
  type LayerFields,
  type ShotContent,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { FormatError } from '../shot-document.ts';

/** Some layers, shown for any number of frames. Without layers it is a blank. */
export interface Hold {
  /** Bottom first. Holds in a row that have the same list are one. */
  readonly layers: readonly LayerFields[] | undefined;
  readonly frames: number;
  /** Holds of one sequence that name the same cel become linked drawings. */
  readonly cel?: string | undefined;
}

export interface HeldSequence {
  readonly name: string;
  readonly holds: readonly Hold[];
  readonly hidden?: boolean;
}

export const MOST_LAYERS = 250_000;
export const TOO_MANY_LAYERS = `An import holds at most ${MOST_LAYERS} drawings and layers. Import fewer at a time.`;

export function requireRoomForDrawings(count: number): void {
  if (count > LIMITS.drawingsInShot) {
    throw new FormatError(`A shot holds at most ${LIMITS.drawingsInShot} drawings, and that would be more.`);
  }
}

export function requireRoomForSequences(count: number): void {
  if (count > LIMITS.sequencesInShot) {
    throw new FormatError(
      `A shot holds at most ${LIMITS.sequencesInShot} sequences, and that would be ${count}.`,
    );
  }
}

/** Joins equal neighbours, and then cuts what is longer than a drawing can be held. */
function withinHoldLimit(holds: readonly Hold[]): Hold[] {
  const joined: Hold[] = [];
  for (const { layers, frames, cel } of holds) {
    const earlier = joined.length > 0 && joined.at(-1)!.layers === layers ? joined.pop()!.frames : 0;
    joined.push({ layers, cel, frames: earlier + frames });
  }
  return joined.flatMap(({ frames, ...hold }) =>
    Array.from({ length: Math.ceil(frames / LIMITS.holdFrames) }, (_, i) => ({
      ...hold,
      frames: Math.min(LIMITS.holdFrames, frames - i * LIMITS.holdFrames),
    })),
  );
}

function drawingOf({ layers, frames }: Hold): Omit<DrawingNode, 'order'> {
  if (layers && layers.length > LIMITS.layersInDrawing) {
    throw new FormatError(`A drawing holds at most ${LIMITS.layersInDrawing} layers.`);
  }
  const own = layers ? copyOfLayers(layers, randomUUID) : [newLayer({ id: randomUUID(), name: 'Layer 1' })];
  return { ...newDrawing({ id: randomUUID(), holdFrames: frames }), layers: withOrders(own) };
}

function drawingsOf(holds: readonly Hold[]): Omit<DrawingNode, 'order'>[] {
  const firsts = new Map<string | undefined, Omit<DrawingNode, 'order'>>();
  return holds.map((hold) => {
    const first = firsts.get(hold.cel);
    if (first) return { ...first, id: randomUUID(), celId: first.id, holdFrames: hold.frames };
    const drawing = drawingOf(hold);
    if (hold.cel !== undefined) firsts.set(hold.cel, drawing);
    return drawing;
  });
}

/** Each showing becomes a drawing of its own. Those of the same layers share their files. */
export function heldContent(filmId: string, sequences: readonly HeldSequence[]): ShotContent {
  requireRoomForSequences(sequences.length);
  const holds = sequences.map((sequence) => withinHoldLimit(sequence.holds));
  requireRoomForDrawings(holds.flat().length);
  if (holds.flat().reduce((sum, { layers = [] }) => sum + 1 + layers.length, 0) > MOST_LAYERS) {
    throw new FormatError(TOO_MANY_LAYERS);
  }
  const nodes = sequences.map(({ name, hidden = false }, i) => ({
    ...newSequence({ id: randomUUID(), name: nameFromText(name) ?? `Sequence ${i + 1}`, hidden }),
    drawings: withOrders(drawingsOf(holds[i]!)),
  }));
  return { ...emptyContent(filmId), sequences: withOrders(nodes) };
}
