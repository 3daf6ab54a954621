import {
  bitmapKeysNeededBy,
  blankSequence,
  childrenOf,
  copyOfDrawing,
  emptyDrawingLike,
  findLayer,
  isLinked,
  newLayer,
  nextBitmapKey,
  NO_PICTURE,
  pictureOf,
  picturesLeavingWith,
  picturesSeenIn,
  placeAfter,
  placeLast,
  repeatOf,
  stepsOf,
  unlinkStep,
  withDependents,
  type DrawingLocation,
  type LayerFields,
  type LayerNode,
  type Op,
  type Picture,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { randomOp, type Random } from '@pegbar/model/testing';
import type { JournalEntry } from '@pegbar/sync';
import { journalEntry, type Strokes } from './stroke-files.ts';

/** An artist in front of one drawing, whose pictures have loaded. */
export interface Desk extends DrawingLocation {
  readonly content: ShotContent;
  readonly random: Random;
  readonly nextStroke: number;
  /** No other edit of this seed has it. */
  readonly serial: number;
  readonly journal: Map<string, JournalEntry>;
  readonly pictures: Map<string, Strokes>;
}

const strokesOn = ({ pictures }: Desk, { bitmapKey }: Picture): Strokes =>
  bitmapKey === null ? new Set() : pictures.get(bitmapKey)!;

function save(desk: Desk, layer: LayerFields, picture: Picture, drawingId = desk.drawing.id): Step {
  return { type: 'setBitmap', drawingId, layerId: layer.id, saw: pictureOf(layer), picture };
}

function repaint(desk: Desk, layer: LayerFields, strokes: Strokes, drawingId?: string): Step {
  if (strokes.size === 0) return save(desk, layer, NO_PICTURE, drawingId);
  const bitmapKey = nextBitmapKey(desk.content.filmId, layer.id, layer, desk.random.fraction());
  const base =
    layer.bitmapKey === null ? undefined : { key: layer.bitmapKey, strokes: strokesOn(desk, layer) };
  desk.journal.set(bitmapKey, journalEntry(strokes, base));
  desk.pictures.set(bitmapKey, strokes);
  return save(desk, layer, { bitmapKey, transform: layer.transform }, drawingId);
}

const add = (desk: Desk, layer: LayerFields, strokes: Iterable<number>, drawingId?: string) =>
  repaint(desk, layer, strokesOn(desk, layer).union(new Set(strokes)), drawingId);

function remove({ drawing }: Desk, layer: LayerNode): Step {
  const saw = picturesSeenIn(withDependents(drawing.layers, layer));
  return { type: 'deleteLayer', drawingId: drawing.id, layerId: layer.id, saw };
}

const paintable = <Layer extends LayerFields>(layers: readonly Layer[]) =>
  layers.filter(({ kind }) => kind !== 'group');

/** Up to `count` of the drawing's layers, in no order. */
function someLayers({ drawing, random }: Desk, count: number): LayerNode[] {
  const layers = paintable(drawing.layers);
  return [...new Set(random.list(count, count, () => random.pick(layers)))].flatMap((layer) => layer ?? []);
}

function withTwoLayers(desk: Desk, edit: (a: LayerNode, b: LayerNode) => Step[]): Step[] {
  const [a, b] = someLayers(desk, 4);
  return a && b ? edit(a, b) : [];
}

function strokeOnNewLayer(desk: Desk): Step[] {
  const layer = newLayer({ id: desk.random.id(), name: `Layer ${desk.serial}` });
  const place = placeLast(childrenOf(desk.drawing.layers, null));
  return [
    { type: 'addLayer', drawingId: desk.drawing.id, place, layer },
    add(desk, layer, [desk.nextStroke]),
  ];
}

/** The same steps as the editor's commands make. No steps, if this drawing gives no chance for it. */
export const EDITS = {
  stroke: (desk) => someLayers(desk, 1).map((layer) => add(desk, layer, [desk.nextStroke])),
  'stroke on a new layer': strokeOnNewLayer,
  'stroke on a new drawing'(desk) {
    const { sequence, drawing: last, random } = desk;
    const drawing = emptyDrawingLike(last, () => random.id());
    return [
      { type: 'setHold', drawingId: last.id, holdFrames: random.integer(1, 6) },
      { type: 'addDrawing', sequenceId: sequence.id, place: placeAfter(sequence.drawings, last.id), drawing },
      ...paintable(drawing.layers)
        .slice(0, 1)
        .map((layer) => add(desk, layer, [desk.nextStroke], drawing.id)),
    ];
  },
  'fill of several layers': (desk) =>
    someLayers(desk, 3).map((layer, i) => add(desk, layer, [desk.nextStroke + i])),
  erase: (desk) =>
    someLayers(desk, 1).map((layer) =>
      repaint(desk, layer, new Set([...strokesOn(desk, layer)].filter(() => desk.random.chance(0.6)))),
    ),
  move: (desk) =>
    someLayers(desk, 2)
      .filter(({ bitmapKey }) => bitmapKey !== null)
      .map((layer) => save(desk, layer, { ...pictureOf(layer), transform: [1, 0, 0, 1, desk.serial, 0] })),
  'move between layers': (desk) =>
    withTwoLayers(desk, (from, to) => [save(desk, from, NO_PICTURE), add(desk, to, strokesOn(desk, from))]),
  merge: (desk) =>
    withTwoLayers(desk, (from, to) => [remove(desk, from), add(desk, to, strokesOn(desk, from))]),
  duplicate({ sequence, drawing, random }) {
    const place = placeAfter(sequence.drawings, drawing.id);
    return [
      {
        type: 'addDrawing',
        sequenceId: sequence.id,
        place,
        drawing: copyOfDrawing(drawing, () => random.id()),
      },
    ];
  },
  'delete of a layer': (desk) => someLayers(desk, 1).map((layer) => remove(desk, layer)),
  repeat({ sequence, drawing, random }) {
    const place = placeAfter(sequence.drawings, random.pick(sequence.drawings)!.id);
    return [
      { type: 'addDrawing', sequenceId: sequence.id, place, drawing: repeatOf(drawing, { id: random.id() }) },
    ];
  },
  unlink: ({ content, drawing, random }) =>
    isLinked(content.sequences, drawing) ? [unlinkStep(drawing, () => random.id())] : [],
  'delete of a drawing': ({ content, drawing }) => [
    { type: 'deleteDrawing', drawingId: drawing.id, saw: picturesLeavingWith(content, [drawing]) },
  ],
  'settled conflict'(desk) {
    const copy = desk.drawing.layers.find(({ conflictOf }) => conflictOf !== null);
    const layer = copy && findLayer(desk.drawing, copy.conflictOf!);
    if (!layer) return [];
    return [...(desk.random.chance(0.5) ? [save(desk, layer, pictureOf(copy))] : []), remove(desk, copy)];
  },
  /** Each value is set once and never undone, so one that the server sets twice is an op applied twice. */
  marker: ({ serial }) => [{ type: 'updateSoundtrackUse', set: { offsetFrames: serial } }],
  'other edit'({ content, random }) {
    const op = randomOp(content, random, 0);
    const isOwnAffair =
      bitmapKeysNeededBy([op]).length === 0 && !stepsOf(op).some(({ type }) => /Sound/.test(type));
    return isOwnAffair ? [...stepsOf(op)] : [];
  },
} satisfies Record<string, (desk: Desk) => Step[]>;

/** For a shot that has no drawing left. */
export function freshStart(random: Random): Step {
  return { type: 'addSequence', place: { after: null }, sequence: blankSequence('More', () => random.id()) };
}

export function picturesSeenBy(op: Op): Picture[] {
  return stepsOf(op).flatMap((step) => {
    if (step.type === 'setBitmap') return step.saw;
    return 'saw' in step ? Object.values(step.saw) : [];
  });
}
