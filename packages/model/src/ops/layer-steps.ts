import {
  findLayer,
  replaced,
  withLayersOf,
  type DrawingLocation,
  type LayerNode,
  type ShotContent,
} from '../content.ts';
import { childrenOf, maskFor, withDependents } from '../layer-tree.ts';
import { orderAt, placeOf, withInserted, type Place } from '../order.ts';
import { pictureOf, samePicture } from '../picture.ts';
import {
  picturesSeenIn,
  requireDrawing,
  requireNewIds,
  requireRoomFor,
  requireSeen,
  requireSoundTree,
  updated,
  type Outcome,
} from './checks.ts';
import { together, type StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

type Layers = readonly LayerNode[];

function requireLayer(content: ShotContent, { drawingId, layerId }: { drawingId: string; layerId: string }) {
  const location = requireDrawing(content, drawingId);
  const layer = findLayer(location.drawing, layerId);
  if (!layer) throw new Refusal('missing', 'That layer is not in the drawing.');
  return { location, layers: location.drawing.layers, layer };
}

/** Every layer step ends here, so none can leave a broken tree. */
function withLayers(content: ShotContent, { drawing }: DrawingLocation, layers: Layers): ShotContent {
  requireSoundTree(layers);
  return withLayersOf(content, drawing, layers);
}

function withPlaced(layers: Layers, layer: Omit<LayerNode, 'order'>, place: Place): Layers {
  const siblings = childrenOf(layers, layer.parentGroupId);
  let order = orderAt(siblings, place);
  // Nothing comes between a layer and its mask.
  const above = siblings.find((each) => each.order > order);
  if (above?.maskOf) order = orderAt(siblings, { after: above.id });
  return withInserted(layers, { ...layer, order });
}

function placeInGroup(layers: Layers, layer: LayerNode): Place {
  return placeOf(childrenOf(layers, layer.parentGroupId), layer);
}

export function addLayer(content: ShotContent, step: StepOf<'addLayer'>): Outcome {
  const { drawingId, layer } = step;
  const location = requireDrawing(content, drawingId);
  if (layer.conflictOf === null) requireRoomFor([...location.drawing.layers, layer]);
  requireNewIds(content, [layer.id]);
  const layers = withPlaced(location.drawing.layers, layer, step.place);
  const saw = picturesSeenIn(layers.filter(({ id }) => id === layer.id));
  return {
    content: withLayers(content, location, layers),
    inverse: { type: 'deleteLayer', drawingId, layerId: layer.id, saw },
  };
}

export function updateLayer(content: ShotContent, step: StepOf<'updateLayer'>): Outcome {
  const { location, layers, layer } = requireLayer(content, step);
  const { node, previous } = updated(layer, step.set);
  return {
    content: withLayers(content, location, replaced(layers, node)),
    inverse: { ...step, set: previous },
  };
}

export function moveLayer(content: ShotContent, step: StepOf<'moveLayer'>): Outcome {
  const { location, layers, layer } = requireLayer(content, step);
  const { parentGroupId, place } = step;
  const mask = maskFor(layers, layer);
  if (layer.maskOf !== null) throw new Refusal('invalid', 'A mask moves with the layer that it masks.');
  if (place.after === layer.id || place.after === mask?.id) {
    throw new Refusal('invalid', 'A layer cannot follow itself.');
  }
  const others = layers.filter((each) => each !== layer && each !== mask);
  let moved = withPlaced(others, { ...layer, parentGroupId }, place);
  if (mask) moved = withPlaced(moved, { ...mask, parentGroupId }, { after: layer.id, order: step.maskOrder });
  return {
    content: withLayers(content, location, moved),
    inverse: {
      ...step,
      parentGroupId: layer.parentGroupId,
      place: placeInGroup(layers, layer),
      maskOrder: mask?.order,
    },
  };
}

export function deleteLayer(content: ShotContent, step: StepOf<'deleteLayer'>): Outcome {
  const { location, layers, layer } = requireLayer(content, step);
  const { drawingId } = step;
  const deleted = withDependents(layers, layer);
  requireSeen(deleted, step.saw);
  const kept = layers.filter((each) => !deleted.includes(each));
  return {
    content: withLayers(content, location, kept),
    inverse: together(
      deleted.map((each) => ({
        type: 'addLayer',
        drawingId,
        place: placeInGroup(layers, each),
        layer: each,
      })),
    ),
  };
}

export function setBitmap(content: ShotContent, step: StepOf<'setBitmap'>): Outcome {
  const { location, layers, layer } = requireLayer(content, step);
  if (!samePicture(layer, step.saw))
    throw new Refusal('repainted', 'Someone has painted on that layer since.');
  const painted = { ...layer, ...pictureOf(step.picture), paintedBy: step.paintedBy ?? null };
  return {
    content: withLayers(content, location, replaced(layers, painted)),
    inverse: { ...step, saw: step.picture, picture: step.saw, paintedBy: layer.paintedBy },
  };
}
