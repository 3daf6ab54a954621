import { drawingsIn, isLinked, oneOfEachCel } from '../cels.ts';
import {
  findDrawing,
  findLayer,
  replaced,
  withLayersOf,
  withSequence,
  type DrawingLocation,
  type LayerNode,
  type ShotContent,
} from '../content.ts';
import { maskFor } from '../layer-tree.ts';
import { pictureOf, samePicture, type Picture } from '../picture.ts';
import { stepsOf, type Op } from './op.ts';
import type { WrittenPicture } from './written-pictures.ts';

// A conflict copy records the layer that it came from, and an op applies to whichever of the two holds the
// picture that it names. So a device's queued ops follow one another into the copy that the first of them made.

export interface CopyLocation extends DrawingLocation {
  readonly copy: LayerNode;
}

type LayerAddress = Pick<WrittenPicture, 'drawingId' | 'layerId'>;

export function layerAt(content: ShotContent, { drawingId, layerId }: LayerAddress): LayerNode | undefined {
  const home = findDrawing(content, drawingId);
  return home && findLayer(home.drawing, layerId);
}

/** The copy of a layer that holds a picture, in the layer's drawing or in "Recovered". */
export function copyHolding(
  content: ShotContent,
  { drawingId, layerId }: LayerAddress,
  picture: Picture,
): CopyLocation | undefined {
  for (const sequence of content.sequences) {
    for (const drawing of sequence.drawings) {
      if (drawing.id !== drawingId && !sequence.recovered) continue;
      const copy = drawing.layers.find(
        (layer) => layer.conflictOf === layerId && layer.kind !== 'group' && samePicture(layer, picture),
      );
      if (copy) return { sequence, drawing, copy };
    }
  }
  return undefined;
}

/** Takes away a drawing of "Recovered" that this leaves empty, and the sequence too if that was its last. */
function withoutCopy(content: ShotContent, { sequence, drawing, copy }: CopyLocation): ShotContent {
  const layers = drawing.layers.filter((layer) => layer !== copy);
  if (layers.length > 0 || !sequence.recovered) return withLayersOf(content, drawing, layers);
  const drawings = sequence.drawings.filter((each) => each !== drawing);
  return drawings.length > 0
    ? withSequence(content, { ...sequence, drawings })
    : { ...content, sequences: content.sequences.filter((each) => each !== sequence) };
}

/** Someone who has shown a copy, repeated it or given it a mask has put it to use. */
function isUntouched(content: ShotContent, { sequence, drawing, copy }: CopyLocation): boolean {
  if (sequence.recovered && isLinked(content.sequences, drawing)) return false;
  return (sequence.recovered ? sequence.hidden : !copy.visible) && !maskFor(drawing.layers, copy);
}

/** A copy that ends up empty, or the same as its layer, has nothing left to keep. */
export function withCopyRepainted(content: ShotContent, at: CopyLocation, late: WrittenPicture): ShotContent {
  const layer = layerAt(content, late);
  const isNeedless = late.picture.bitmapKey === null || (layer && samePicture(layer, late.picture));
  if (isNeedless && isUntouched(content, at)) return withoutCopy(content, at);
  const copy = { ...at.copy, ...pictureOf(late.picture), paintedBy: late.paintedBy ?? null };
  return withLayersOf(content, at.drawing, replaced(at.drawing.layers, copy));
}

/** A delete takes the copies that hold what its author saw on the deleted layers. */
export function withoutCopiesSeenBy(content: ShotContent, op: Op): ShotContent {
  const seen = new Map(
    stepsOf(op).flatMap((step) =>
      step.type !== 'setBitmap' && 'saw' in step ? Object.entries(step.saw) : [],
    ),
  );
  if (seen.size === 0) return content;
  const isSeenCopy = (layer: LayerNode, _: number, layers: readonly LayerNode[]) => {
    const picture = layer.conflictOf === null ? undefined : seen.get(layer.conflictOf);
    if (!picture || seen.has(layer.id) || !samePicture(layer, picture)) return false;
    return !layers.some((each) => each.id === layer.conflictOf && samePicture(each, picture));
  };
  let rest = content;
  for (const { id, layers } of oneOfEachCel(drawingsIn(content.sequences))) {
    for (const copy of layers.filter(isSeenCopy)) {
      const at = { ...findDrawing(rest, id)!, copy };
      if (isUntouched(rest, at)) rest = withoutCopy(rest, at);
    }
  }
  return rest;
}
