import { childrenOf, withDependents, type LayerNode } from '@pegbar/model';
import type { LayerSlot } from './reorder.ts';
import { levelOf, outermostWithTargets, type Layers } from './tree.ts';

/** A line of the layer list. */
export interface LayerRow {
  readonly layer: LayerNode;
  /** How many groups lie around it. */
  readonly depth: number;
}

/** Top first, with each group above its layers. */
export function layerRows(layers: Layers, collapsedIds: ReadonlySet<string>): LayerRow[] {
  const rowsIn = (groupId: string | null, depth: number): LayerRow[] =>
    childrenOf(layers, groupId)
      .reverse()
      .flatMap((layer) => {
        const isOpen = layer.kind === 'group' && !collapsedIds.has(layer.id);
        return [{ layer, depth }, ...(isOpen ? rowsIn(layer.id, depth + 1) : [])];
      });
  return rowsIn(null, 0);
}

/** All that moves when these layers do. */
export function carriedWith(layers: Layers, ids: readonly string[]): Set<string> {
  const carried = outermostWithTargets(layers, ids).flatMap((layer) => withDependents(layers, layer));
  return new Set(carried.map(({ id }) => id));
}

export interface LayerDrop extends LayerSlot {
  /** How many rows lie above the place. */
  readonly gap: number;
  readonly depth: number;
}

export interface DropPointer {
  /** In rows from the top: 2.5 is the middle of the third. */
  readonly row: number;
  /** Decides where a gap allows several, such as at the end of a group. */
  readonly depth: number;
}

/** How far from the middle of a group's row, in rows, a drop goes into that group. */
const INTO_GROUP = 0.25;

/** Where dragged layers land. It is never inside themselves, nor between a mask and its layer. */
export function dropAt(
  layers: Layers,
  rows: readonly LayerRow[],
  carried: ReadonlySet<string>,
  pointer: DropPointer,
): LayerDrop {
  const stays = ({ id }: LayerNode) => !carried.has(id);
  const pointed = rows[Math.floor(pointer.row)]?.layer;
  const isIntoGroup =
    pointed?.kind === 'group' && stays(pointed) && Math.abs((pointer.row % 1) - 0.5) <= INTO_GROUP;
  let gap = Math.max(
    0,
    Math.min(isIntoGroup ? Math.ceil(pointer.row) : Math.round(pointer.row), rows.length),
  );
  const overGap = rows[gap - 1]?.layer;
  if (overGap?.maskOf && stays(overGap)) gap--;

  const upwards = rows
    .slice(0, gap)
    .filter(({ layer }) => stays(layer))
    .reverse();
  const [above] = upwards;
  const below = rows.slice(gap).find(({ layer }) => stays(layer));
  const deepest = above ? above.depth + Number(above.layer.kind === 'group') : 0;
  const depth = isIntoGroup ? deepest : Math.max(below?.depth ?? 0, Math.min(pointer.depth, deepest));

  const parent = upwards.find((row) => row.depth === depth - 1);
  const parentGroupId = parent?.layer.id ?? null;
  const next = below?.depth === depth ? below.layer : undefined;
  // Straight under a group's own row is the top of that group, also while it is collapsed.
  const under = parent && parent === above ? levelOf(layers, parentGroupId).filter(stays).at(-1) : next;
  return { gap, depth, parentGroupId, after: under ? (under.maskOf ?? under.id) : null };
}
