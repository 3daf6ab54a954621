import {
  drawingsIn,
  findLayer,
  oneOfEachCel,
  type DrawingLocation,
  type LayerNode,
  type Painter,
  type ShotContent,
} from '@pegbar/model';

interface Place extends DrawingLocation {
  /** Counted from 1 in its sequence. */
  readonly drawingNumber: number;
  readonly copy: LayerNode;
}

/** Rescued work that nobody has decided on. It is read from the shot, so everyone sees it, also after a relaunch. */
export type Conflict = Place &
  (
    | { readonly kind: 'rival'; readonly layer: LayerNode }
    /** A copy without its layer: that was deleted since, or was to be made by a late merge. */
    | { readonly kind: 'lone' }
    /** All of "Recovered" as one. Its place is that of the first. */
    | { readonly kind: 'recovered'; readonly layerCount: number }
  );

export type Side = 'layer' | 'copy';

export function conflictsIn({ sequences }: ShotContent): Conflict[] {
  const listed = new Set(oneOfEachCel(drawingsIn(sequences)));
  return sequences.flatMap((sequence): Conflict[] => {
    const places: Place[] = [];
    for (const [index, drawing] of sequence.drawings.entries()) {
      for (const copy of listed.has(drawing) ? drawing.layers : [])
        if (copy.conflictOf !== null) places.push({ sequence, drawing, drawingNumber: index + 1, copy });
    }
    if (sequence.recovered && sequence.hidden)
      return places[0] ? [{ ...places[0], kind: 'recovered', layerCount: places.length }] : [];
    return places.flatMap((place): Conflict | [] => {
      const layer = findLayer(place.drawing, place.copy.conflictOf!);
      if (layer && layer.kind !== 'group') return { ...place, kind: 'rival', layer };
      // Whoever has shown "Recovered", or moved a drawing out of it, has found it.
      return place.copy.visible ? [] : { ...place, kind: 'lone' };
    });
  });
}

/** The device decides before the account, since one person may be on both sides. Neither, for a third party. */
export function mySide(
  { layer, copy }: { layer: LayerNode; copy: LayerNode },
  me: Painter,
): Side | undefined {
  const isMine = ({ paintedBy }: LayerNode) => paintedBy?.userId === me.userId;
  const isFromHere = (each: LayerNode) => isMine(each) && each.paintedBy?.deviceId === me.deviceId;
  if (isFromHere(copy)) return 'copy';
  if (isFromHere(layer)) return 'layer';
  if (isMine(copy) === isMine(layer)) return undefined;
  return isMine(copy) ? 'copy' : 'layer';
}
