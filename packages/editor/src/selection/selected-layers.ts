import { ancestorsOf, withDependents, type DrawingNode, type LayerNode } from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import { reasonHidden } from '../editing/paint-target.ts';

/** The layers that move, copy, cut and clear act on. */
export interface SelectedLayers {
  readonly drawing: DrawingNode;
  readonly selected: readonly LayerNode[];
  /** Those with pixels among them, their contents and their masks. */
  readonly painted: readonly (LayerNode & { readonly bitmapKey: string })[];
}

/** The selected layers, or the reason why they cannot be worked on. */
function selectedLayers({ cursor }: Pick<Editing, 'cursor'>): SelectedLayers | string {
  const { sequence, drawing, selectedLayers: selected } = cursor.current;
  if (!sequence || !drawing) return 'There is no drawing at this frame.';
  const hidden = selected.map((layer) => reasonHidden(sequence, drawing, layer)).find(Boolean);
  if (hidden) return `${hidden} Show it first.`;
  const all = new Set(selected.flatMap((layer) => withDependents(drawing.layers, layer)));
  const painted = [...all].flatMap((layer) =>
    layer.bitmapKey === null ? [] : { ...layer, bitmapKey: layer.bitmapKey },
  );
  return { drawing, selected, painted };
}

export function keysOfSelected(editing: Pick<Editing, 'cursor'>): string[] {
  const layers = selectedLayers(editing);
  return typeof layers === 'string' ? [] : layers.painted.map(({ bitmapKey }) => bitmapKey);
}

/** As `selectedLayers`, for work that needs their pixels now. */
export function loadedLayers(editing: Pick<Editing, 'cursor' | 'images'>): SelectedLayers | string {
  const isLoaded = editing.images.statusOf(keysOfSelected(editing)) === 'loaded';
  return isLoaded ? selectedLayers(editing) : 'The layer has not loaded yet. Try again in a moment.';
}

/** What cut and clear empty: not the masks that only came along, and not what is hidden inside a group. */
export function layersToClear({ drawing, selected, painted }: SelectedLayers) {
  return painted.filter(
    (layer) =>
      (layer.maskOf === null || selected.some(({ id }) => id === layer.id)) &&
      [layer, ...ancestorsOf(drawing.layers, layer)].every(({ visible }) => visible),
  );
}
