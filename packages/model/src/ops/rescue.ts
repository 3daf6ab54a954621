import { v5 as uuidFromName } from 'uuid';
import { drawingOfCel } from '../cels.ts';
import {
  findDrawing,
  withLayersOf,
  withSequence,
  type DrawingLocation,
  type SequenceNode,
  type ShotContent,
} from '../content.ts';
import { nameWithSuffix } from '../fields.ts';
import { childrenOf } from '../layer-tree.ts';
import { newDrawing, newLayer, newSequence } from '../new-records.ts';
import { orderAt, placeLast, withInserted, type Ordered } from '../order.ts';
import { pictureOf } from '../picture.ts';
import type { LayerFields } from '../records/shot.ts';
import { isIdInUse } from './checks.ts';
import { copyHolding, layerAt, withCopyRepainted } from './conflict-copies.ts';
import type { WrittenPicture } from './written-pictures.ts';

const RESCUE_NAMESPACE = 'b7a1c3de-52f0-4c8e-9a46-7d0e61f3a2b9';

/** Derived from its cause, so that the device and the server give a rescued record the same id. */
const idFor = (cause: string) => uuidFromName(cause, RESCUE_NAMESPACE);

function unusedIdFor(content: ShotContent, cause: string): string {
  const id = idFor(cause);
  return isIdInUse(content, new Set([id])) ? unusedIdFor(content, id) : id;
}

function lastOrder(siblings: readonly Ordered[]): string {
  return orderAt(siblings, placeLast(siblings));
}

/** On top of the drawing, where it is the base of no clipped layer and parts no mask from its layer. */
function withHiddenCopy(content: ShotContent, { drawing }: DrawingLocation, copy: LayerFields) {
  const name = nameWithSuffix(copy.name, '(conflict copy)');
  const order = lastOrder(childrenOf(drawing.layers, null));
  const layers = withInserted(drawing.layers, { ...copy, name, visible: false, order });
  return withLayersOf(content, drawing, layers);
}

function recoveredSequence(content: ShotContent, cause: string): SequenceNode {
  const id = unusedIdFor(content, `sequence ${cause}`);
  const fields = newSequence({ id, name: 'Recovered', hidden: true, recovered: true });
  return { ...fields, drawings: [], order: lastOrder(content.sequences) };
}

/** The layers of one drawing stay together. Another version of one of them starts another drawing. */
function recoveredDrawing(content: ShotContent, sequence: SequenceNode, cause: string, layerId: string) {
  for (let id = idFor(cause); ; id = idFor(id)) {
    const drawing = sequence.drawings.find((each) => each.id === id);
    if (drawing?.layers.every(({ conflictOf }) => conflictOf !== layerId)) return drawing;
    if (!drawing && !isIdInUse(content, new Set([id])) && !drawingOfCel(content.sequences, id))
      return { ...newDrawing({ id }), layers: [], order: lastOrder(sequence.drawings) };
  }
}

function withRecovered(content: ShotContent, late: WrittenPicture, copy: LayerFields): ShotContent {
  const sequence =
    content.sequences.find(({ recovered }) => recovered) ?? recoveredSequence(content, copy.id);
  const drawing = recoveredDrawing(content, sequence, `drawing ${late.drawingId}`, late.layerId);
  // Its old neighbour is unknown here, so its old order key decides.
  const level = childrenOf(drawing.layers, null);
  let order = orderAt(level, { after: late.layerId, order: late.note?.order });
  if (level.find((each) => each.order > order)?.maskOf) order = lastOrder(level);
  const layers = withInserted(drawing.layers, { ...copy, order });
  if (sequence.drawings.includes(drawing)) return withLayersOf(content, drawing, layers);
  const drawings = withInserted(sequence.drawings, { ...drawing, layers });
  return content.sequences.includes(sequence)
    ? withSequence(content, { ...sequence, drawings })
    : { ...content, sequences: [...content.sequences, { ...sequence, drawings }] };
}

/**
 * Keeps a picture that could not be put on its layer. No limit applies.
 * `replacesLayers`: it merges layers that are still there, so it stays beside them even though its own layer is new.
 */
export function rescue(content: ShotContent, late: WrittenPicture, replacesLayers = false): ShotContent {
  const earlier = late.saw && copyHolding(content, late, late.saw);
  if (earlier) return withCopyRepainted(content, earlier, late);

  const { bitmapKey } = late.picture;
  const layer = layerAt(content, late);
  const isNew = bitmapKey !== null && bitmapKey !== late.saw?.bitmapKey && bitmapKey !== layer?.bitmapKey;
  if (!isNew || copyHolding(content, late, late.picture)) return content;

  const { name = 'Recovered', opacity, blendMode } = { ...late.note, ...(layer && { name: layer.name }) };
  const copy = newLayer({
    id: unusedIdFor(content, `layer ${late.layerId} ${bitmapKey}`),
    name,
    opacity: opacity ?? layer?.opacity,
    blendMode: blendMode ?? layer?.blendMode,
    conflictOf: late.layerId,
    paintedBy: late.paintedBy,
    ...pictureOf(late.picture),
  });
  const home = findDrawing(content, late.drawingId);
  return home && (layer || (replacesLayers && !late.saw))
    ? withHiddenCopy(content, home, copy)
    : withRecovered(content, late, copy);
}
