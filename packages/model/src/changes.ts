import { z } from 'zod';
import { celOf, drawingsOfCels } from './cels.ts';
import {
  soundClipNodeSchema,
  withCamera,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
} from './content.ts';
import { idSchema } from './fields.ts';
import { byOrder, orderSchema, type Ordered } from './order.ts';
import { keysSchema } from './records/motion.ts';
import { drawingFieldsSchema, layerFieldsSchema, sequenceFieldsSchema } from './records/shot.ts';
import { soundtrackUseSchema } from './records/sound.ts';

const sequenceRowSchema = sequenceFieldsSchema.extend({ order: orderSchema });
const drawingRowSchema = drawingFieldsSchema.extend({ order: orderSchema, sequenceId: idSchema });
/** A layer is stored once, so its `drawingId` is that of its cel. */
const layerRowSchema = layerFieldsSchema.extend({ order: orderSchema, drawingId: idSchema });
export type SequenceRow = z.infer<typeof sequenceRowSchema>;
export type DrawingRow = z.infer<typeof drawingRowSchema>;
export type LayerRow = z.infer<typeof layerRowSchema>;

const changesTo = <Row extends z.ZodType>(row: Row) =>
  z.object({ put: z.array(row), deleted: z.array(idSchema) });

/** The records that differ between two states of a shot. A deleted record's children are listed too. */
export const shotChangesSchema = z.object({
  sequences: changesTo(sequenceRowSchema),
  drawings: changesTo(drawingRowSchema),
  layers: changesTo(layerRowSchema),
  soundClips: changesTo(soundClipNodeSchema),
  /** Only if it changed. */
  soundtrackUse: soundtrackUseSchema.optional(),
  /** All its keys, and only if they changed. */
  camera: keysSchema.optional(),
});
export type ShotChanges = z.infer<typeof shotChangesSchema>;

interface Table<Row> {
  readonly put: Row[];
  readonly deleted: string[];
}

function notIn<T>(items: readonly T[], others: readonly T[]): T[] {
  const shared = new Set(others);
  return items.filter((item) => !shared.has(item));
}

function sameRow<Row extends object>(a: Row, b: Row): boolean {
  // Either may leave out a field that is at its default.
  return (Object.keys({ ...a, ...b }) as (keyof Row)[]).every(
    (key) =>
      a[key] === b[key] || (typeof a[key] === 'object' && JSON.stringify(a[key]) === JSON.stringify(b[key])),
  );
}

function diffRows<Row extends Ordered>(before: readonly Row[], after: readonly Row[]): Table<Row> {
  const gone = new Map(before.map((row) => [row.id, row]));
  const put = after.filter((row) => {
    const old = gone.get(row.id);
    gone.delete(row.id);
    return !old || !sameRow(old, row);
  });
  return { put, deleted: [...gone.keys()] };
}

/** The rows of `content` that lie in subtrees which `other` does not share. */
function unsharedRows(content: ShotContent, other: ShotContent) {
  const rows = { sequences: [] as SequenceRow[], drawings: [] as DrawingRow[] };
  for (const { drawings, ...sequence } of notIn(content.sequences, other.sequences)) {
    rows.sequences.push(sequence);
    const twin = other.sequences.find(({ id }) => id === sequence.id);
    for (const { layers: _, ...drawing } of notIn(drawings, twin?.drawings ?? [])) {
      rows.drawings.push({ ...drawing, sequenceId: sequence.id });
    }
  }
  return rows;
}

function layerRowsOf({ sequences }: ShotContent, celIds: ReadonlySet<string>): LayerRow[] {
  return [...drawingsOfCels(sequences, celIds)].flatMap(([drawingId, { layers }]) =>
    layers.map((layer) => ({ ...layer, drawingId })),
  );
}

export function changesBetween(before: ShotContent, after: ShotContent): ShotChanges {
  const [old, current] = [unsharedRows(before, after), unsharedRows(after, before)];
  const celIds = new Set([...old.drawings, ...current.drawings].map(celOf));
  return {
    sequences: diffRows(old.sequences, current.sequences),
    drawings: diffRows(old.drawings, current.drawings),
    layers: diffRows(layerRowsOf(before, celIds), layerRowsOf(after, celIds)),
    soundClips: diffRows(before.soundClips, after.soundClips),
    ...(!sameRow(before.soundtrackUse, after.soundtrackUse) && { soundtrackUse: after.soundtrackUse }),
    ...(!sameRow({ keys: before.camera }, { keys: after.camera }) && { camera: after.camera ?? [] }),
  };
}

export function isUnchanged({ soundtrackUse, camera, ...tables }: ShotChanges): boolean {
  return (
    !soundtrackUse &&
    !camera &&
    Object.values(tables).every(({ put, deleted }) => put.length + deleted.length === 0)
  );
}

/** Gives each parent's sorted children after a table's changes: the same array if none of them changed. */
function childMerger<Row extends Ordered, Node extends Ordered>(
  { put, deleted }: Table<Row>,
  toNode: (row: Row) => readonly [parentId: string, node: Node],
) {
  const leaving = new Set([...deleted, ...put.map(({ id }) => id)]);
  const arriving = new Map<string, Node[]>();
  for (const [parentId, node] of put.map(toNode)) {
    const siblings = arriving.get(parentId);
    if (siblings) siblings.push(node);
    else arriving.set(parentId, [node]);
  }
  return (parentId: string, children: readonly Node[]): readonly Node[] => {
    const arrivals = arriving.get(parentId) ?? [];
    if (arrivals.length === 0 && !children.some(({ id }) => leaving.has(id))) return children;
    return [...children.filter(({ id }) => !leaving.has(id)), ...arrivals].sort(byOrder);
  };
}

/** Applied to an empty shot, this builds the tree from stored rows. */
export function withChanges(content: ShotContent, changes: ShotChanges): ShotContent {
  const oldDrawings = drawingsOfCels(content.sequences, new Set(changes.drawings.put.map(celOf)));
  const mergeLayers = childMerger(changes.layers, ({ drawingId, ...layer }) => [drawingId, layer] as const);
  const mergeDrawings = childMerger<DrawingRow, DrawingNode>(
    changes.drawings,
    ({ sequenceId, ...drawing }) => [
      sequenceId,
      { ...drawing, layers: oldDrawings.get(celOf(drawing))?.layers ?? [] },
    ],
  );
  const mergeSequences = childMerger<SequenceRow, SequenceNode>(changes.sequences, (sequence) => [
    '',
    { ...sequence, drawings: content.sequences.find(({ id }) => id === sequence.id)?.drawings ?? [] },
  ]);

  const sequences = mergeSequences('', content.sequences).map((sequence) => {
    const drawings = mergeDrawings(sequence.id, sequence.drawings).map((drawing) => {
      const layers = mergeLayers(celOf(drawing), drawing.layers);
      return layers === drawing.layers ? drawing : { ...drawing, layers };
    });
    const same =
      drawings.length === sequence.drawings.length &&
      drawings.every((each, i) => each === sequence.drawings[i]);
    return same ? sequence : { ...sequence, drawings };
  });
  const soundClips = childMerger(changes.soundClips, (clip) => ['', clip] as const)('', content.soundClips);
  const soundtrackUse = changes.soundtrackUse ?? content.soundtrackUse;
  return withCamera({ ...content, sequences, soundClips, soundtrackUse }, changes.camera ?? content.camera);
}
