import { v5 as uuidFromName } from 'uuid';
import {
  findDrawing,
  findLayer,
  replaced,
  withDrawing,
  withSequence,
  type DrawingLocation,
  type LayerNode,
  type ShotContent,
} from '../content.ts';
import { nameWithSuffix } from '../fields.ts';
import { childrenOf } from '../layer-tree.ts';
import { newDrawing, newLayer, newSequence } from '../new-records.ts';
import { orderAt, placeLast, withInserted, type Ordered } from '../order.ts';
import { pictureOf, samePicture } from '../picture.ts';
import { applyOp, namesOnlyOwnFiles } from './apply-op.ts';
import { isIdInUse } from './checks.ts';
import type { Op } from './op.ts';
import { Refusal } from './refusal.ts';
import { picturesWrittenBy, type WrittenPicture } from './written-pictures.ts';

export interface Merged {
  readonly content: ShotContent;
  /** Set when the op did not apply as written. */
  readonly refusal?: Refusal;
  /** Whether its pixels went to a conflict copy or to "Recovered". */
  readonly rescued: boolean;
}

/**
 * Applies an op that may be late. One that no longer fits is skipped, so it cannot jam its outbox,
 * but its pixels are always kept, and no limit applies to them.
 */
export function mergeOp(content: ShotContent, op: Op): Merged {
  const outcome = applyOp(content, op);
  if (!(outcome instanceof Refusal)) return { content: outcome.content, rescued: false };
  const kept = namesOnlyOwnFiles(content, op) ? picturesWrittenBy(op).reduce(rescue, content) : content;
  return { content: kept, refusal: outcome, rescued: kept !== content };
}

const RESCUE_NAMESPACE = 'b7a1c3de-52f0-4c8e-9a46-7d0e61f3a2b9';

/** Derived from its cause, so that the device and the server give a rescued record the same id. */
function rescueId(content: ShotContent, cause: string): string {
  const id = uuidFromName(cause, RESCUE_NAMESPACE);
  return isIdInUse(content, new Set([id])) ? rescueId(content, id) : id;
}

function lastOrder(siblings: readonly Ordered[]): string {
  return orderAt(siblings, placeLast(siblings));
}

function rescue(content: ShotContent, late: WrittenPicture): ShotContent {
  const home = findDrawing(content, late.drawingId);
  const picture = pictureOf(late.picture);
  const earlier = findEarlierCopy(content, home, late);
  if (earlier) {
    const layers = replaced(earlier.drawing.layers, { ...earlier.copy, ...picture });
    return withDrawing(content, earlier.sequence, { ...earlier.drawing, layers });
  }
  const bringsPixels = picture.bitmapKey !== null && picture.bitmapKey !== late.saw?.bitmapKey;
  if (!bringsPixels) return content;

  const original = home && findLayer(home.drawing, late.layerId);
  const copy = newLayer({
    id: rescueId(content, `layer ${late.layerId} ${picture.bitmapKey}`),
    name: original ? nameWithSuffix(original.name, '(conflict copy)') : 'Recovered',
    visible: !original,
    conflictOf: late.layerId,
    ...picture,
  });
  if (!original) return withRecovered(content, { ...copy, order: lastOrder([]) });
  // On top of the drawing, where it cannot become the base of a clipped layer.
  const { sequence, drawing } = home;
  const order = lastOrder(childrenOf(drawing.layers, null));
  return withDrawing(content, sequence, {
    ...drawing,
    layers: withInserted(drawing.layers, { ...copy, order }),
  });
}

/** Later saves follow the first into its copy, so a run of them makes one copy. */
function findEarlierCopy(
  content: ShotContent,
  home: DrawingLocation | undefined,
  { layerId, saw }: WrittenPicture,
) {
  if (!saw) return undefined;
  const recovered = content.sequences
    .filter((sequence) => sequence.recovered)
    .flatMap((sequence) => sequence.drawings.map((drawing) => ({ sequence, drawing })));
  for (const location of home ? [home, ...recovered] : recovered) {
    const copy = location.drawing.layers.find(
      (layer) => layer.conflictOf === layerId && layer.kind !== 'group' && samePicture(layer, saw),
    );
    if (copy) return { ...location, copy };
  }
  return undefined;
}

function withRecovered(content: ShotContent, layer: LayerNode): ShotContent {
  const existing = content.sequences.find(({ recovered }) => recovered);
  const drawings = existing?.drawings ?? [];
  const id = rescueId(content, `drawing ${layer.id}`);
  const drawing = { ...newDrawing({ id }), layers: [layer], order: lastOrder(drawings) };
  if (existing) return withSequence(content, { ...existing, drawings: [...drawings, drawing] });
  const sequence = {
    ...newSequence({
      id: rescueId(content, `sequence ${layer.id}`),
      name: 'Recovered',
      hidden: true,
      recovered: true,
    }),
    drawings: [drawing],
    order: lastOrder(content.sequences),
  };
  return { ...content, sequences: [...content.sequences, sequence] };
}
