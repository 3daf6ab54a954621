import type { Editor, LayerRow } from '@pegbar/editor';

/** What a command on one row acts on: the whole selection, if the row is part of it. */
export function idsWith({ cursor }: Editor, layerId: string): string[] {
  const selected = cursor.current.selectedLayers.map(({ id }) => id);
  return selected.includes(layerId) ? selected : [layerId];
}

/** Adding to the selection keeps the current layer, so that its open settings do not move the rows under the finger. */
export function chooseRows(
  { cursor }: Editor,
  rows: readonly LayerRow[],
  layerId: string,
  how: 'only' | 'also' | 'range',
): void {
  const { layer: current, selectedLayers } = cursor.current;
  const selected = selectedLayers.map(({ id }) => id);
  const listed = rows.map(({ layer }) => layer.id);
  if (how === 'only' || !current) return cursor.selectLayer(layerId);
  if (how === 'range' && listed.includes(current.id)) {
    const ends = [listed.indexOf(current.id), listed.indexOf(layerId)];
    return cursor.selectLayer(current.id, listed.slice(Math.min(...ends), Math.max(...ends) + 1));
  }
  if (selected.includes(layerId)) cursor.toggleLayer(layerId);
  else cursor.selectLayer(current.id, [...selected, layerId]);
}
