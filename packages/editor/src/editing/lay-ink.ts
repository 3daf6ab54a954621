import {
  findDrawing,
  findLayer,
  LIMITS,
  newLayer,
  pictureOf,
  together,
  type Op,
  type Picture,
} from '@pegbar/model';
import { applyInk, applyInkInTiles, BitmapTooLargeError, suitsTiles, type Ink } from '@pegbar/paint';
import { placeAbove } from '../layers/place-above.ts';
import { inkInside } from '../selection/selection.ts';
import type { Editing } from './editing.ts';
import { targetAtCursor, type PaintTarget } from './paint-target.ts';
import { pixelEdit } from './pixel-edit.ts';
import { unusedName } from './unused-name.ts';

/** Where ink became part of a layer. */
export interface Landing {
  readonly drawingId: string;
  readonly layerId: string;
  /** What the layer showed before. */
  readonly under: Picture;
}

/** Ink that is shown on its layer until it is either made part of it or dropped. */
export interface WetInk {
  /** Call when the ink has changed. */
  redraw(): void;
  /** Shows other ink in its place. `commit` still lays the first. */
  showInstead(ink: Ink | undefined): void;
  /** `onDone` is called once the ink is no longer needed; with nothing if it changed no pixel. */
  commit(onDone: (landed: Landing | undefined) => void): void;
  discard(): void;
}

/** The target as it is now, which may differ from what it was when the pen landed. */
function latest({ previews }: Editing, target: PaintTarget): PaintTarget | undefined {
  const drawing = findDrawing(previews.content, target.drawingId)?.drawing;
  const layer = drawing && findLayer(drawing, target.layer.id);
  return layer && { ...target, layer };
}

function inkedLayer({ graphics, images }: Editing, layer: Picture, ink: Ink) {
  const image = layer.bitmapKey === null ? undefined : images.rasterOf(layer.bitmapKey);
  const base = image && { image, transform: layer.transform };
  return base && suitsTiles(base, ink)
    ? applyInkInTiles(graphics, base, ink)
    : applyInk(graphics, images.bitmapOf(layer), ink);
}

function dry(editing: Editing, { drawingId, layer, setup, at }: PaintTarget, ink: Ink): Landing | undefined {
  const { history } = editing;
  const painted = inkedLayer(editing, layer, ink);
  if (!painted) return undefined;
  const { journal, repaint } = pixelEdit(editing);
  const step = repaint(drawingId, layer, painted.bitmap, painted.changed);
  const isDone = history.commit(setup ? together([setup, step]) : step, { journal, at, isWetInk: true });
  return isDone ? { drawingId, layerId: layer.id, under: pictureOf(layer) } : undefined;
}

function refuse({ notify }: Editing, reason: string): undefined {
  notify(reason);
}

function dryOnNewLayer(editing: Editing, { drawingId, layer: below, at }: PaintTarget, ink: Ink) {
  const { previews, cursor, newId } = editing;
  const { drawing } = findDrawing(previews.content, drawingId)!;
  const { parentGroupId, place } = placeAbove(drawing, below);
  const layer = {
    ...newLayer({ id: newId(), name: unusedName('Layer', drawing.layers), parentGroupId }),
    order: place.order!,
  };
  const setup: Op = { type: 'addLayer', drawingId, place, layer };
  const landed = dry(editing, { drawingId, layer, setup, at: { ...at, layerId: layer.id } }, ink);
  if (landed) cursor.selectLayer(layer.id);
  return landed;
}

/** For ink that its own layer cannot take: paint goes on a new layer above, so that it is not lost. */
function dryAbove(editing: Editing, target: PaintTarget, ink: Ink, trouble: string) {
  const because = `“${target.layer.name}” ${trouble}`;
  if (ink.mode !== 'paint') return refuse(editing, `${because}, so it cannot be changed.`);
  const landed = dryOnNewLayer(editing, target, ink);
  if (landed) editing.notify(`${because}, so this went on a new layer above it.`);
  return landed;
}

/** Someone else deleted the layer under the pen. Paint goes beside what is there now, and spoils none of it. */
function dryWithoutLayer(editing: Editing, { layer }: PaintTarget, ink: Ink) {
  const because = `“${layer.name}” has been deleted`;
  if (ink.mode !== 'paint') return refuse(editing, `${because}, so it cannot be changed.`);
  const found = targetAtCursor(editing);
  if (typeof found === 'string') return refuse(editing, found);
  const landed = found.setup ? dry(editing, found, ink) : dryOnNewLayer(editing, found, ink);
  if (landed) editing.notify(`${because}, so this went on a new layer.`);
  return landed;
}

function dryWhereItCan(editing: Editing, found: PaintTarget, ink: Ink): Landing | undefined {
  const claim = editing.claims.holderOf(found.layer.id);
  if (claim) return dryAbove(editing, found, ink, `is being painted by ${claim.name}`);
  const { bitmapKey } = found.layer;
  if (bitmapKey === null) return dry(editing, found, ink);
  if (!editing.images.rasterOf(bitmapKey)) return dryAbove(editing, found, ink, 'has not loaded yet');
  if (ink.mode === 'paint' && editing.images.isNearlyFull(bitmapKey))
    return dryAbove(editing, found, ink, `is close to a layer’s limit of ${LIMITS.bitmapBytes / 2 ** 20} MB`);
  try {
    return dry(editing, found, ink);
  } catch (error) {
    if (!(error instanceof BitmapTooLargeError)) throw error;
    const side = LIMITS.bitmapSidePx.toLocaleString('en');
    return dryAbove(editing, found, ink, `would pass a layer’s limit of ${side} px a side`);
  }
}

/** With a lasso selection, only the part inside it counts. */
export function layInk(editing: Editing, target: PaintTarget, wholeInk: Ink): WetInk {
  const { graphics, previews, queue, selection, claims } = editing;
  const endClaim = claims.beginStroke({ drawingId: target.drawingId, layerId: target.layer.id });
  editing.history.expectEdit();
  const { outline } = selection.getState();
  const ink = inkInside(graphics.skia, outline, wholeInk);
  const preview = previews.show({
    op: target.setup,
    ink: { drawingId: target.drawingId, layerId: target.layer.id, ink },
  });
  return {
    redraw: () => preview.update(),
    showInstead: (other) => preview.swapInk(other ? inkInside(graphics.skia, outline, other) : ink),
    discard() {
      preview.remove();
      endClaim();
    },
    commit(onDone) {
      const needs = () => [latest(editing, target)?.layer.bitmapKey ?? []].flat();
      // The ink stays on show meanwhile. Only a stroke that is quicker than the network waits at all.
      const isDecided = () => claims.isDecided(target.layer.id);
      queue.add(
        () => {
          const current = latest(editing, target);
          preview.remove();
          let landed: Landing | undefined;
          try {
            landed = current ? dryWhereItCan(editing, current, ink) : dryWithoutLayer(editing, target, ink);
          } finally {
            endClaim();
            onDone(landed);
          }
        },
        needs,
        isDecided,
      );
    },
  };
}
