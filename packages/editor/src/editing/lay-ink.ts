import { childrenOf, findDrawing, findLayer, newLayer, placeAfter, together, type Op } from '@pegbar/model';
import { applyInk, type Ink } from '@pegbar/paint';
import type { Editing } from './editing.ts';
import { paintTarget, type PaintTarget } from './paint-target.ts';
import { pixelEdit } from './pixel-edit.ts';
import { unusedName } from './unused-name.ts';

/** Ink that is shown on its layer until it is either made part of it or dropped. */
export interface WetInk {
  /** Call when the ink has changed. */
  redraw(): void;
  /** `onDone` is called once the ink is no longer needed. */
  commit(onDone: () => void): void;
  discard(): void;
}

/** The target as it is now, which may differ from what it was when the pen landed. */
function latest({ previews }: Editing, target: PaintTarget): PaintTarget | undefined {
  const drawing = findDrawing(previews.content, target.drawingId)?.drawing;
  const layer = drawing && findLayer(drawing, target.layer.id);
  return layer && { ...target, layer };
}

/** A new layer above the target, for ink whose own layer's pixels cannot be had. */
function layerAbove({ previews, newId }: Editing, { drawingId, layer: below, at }: PaintTarget): PaintTarget {
  const { layers } = findDrawing(previews.content, drawingId)!.drawing;
  const place = placeAfter(childrenOf(layers, below.parentGroupId), below.id);
  const fields = newLayer({
    id: newId(),
    name: unusedName('Layer', layers),
    parentGroupId: below.parentGroupId,
  });
  const layer = { ...fields, order: place.order! };
  const setup: Op = { type: 'addLayer', drawingId, place, layer };
  return { drawingId, layer, setup, at: { ...at, layerId: layer.id } };
}

function dry(editing: Editing, { drawingId, layer, setup, at }: PaintTarget, ink: Ink): void {
  const { graphics, images, history } = editing;
  const painted = applyInk(graphics, images.bitmapOf(layer), ink);
  if (!painted) return;
  const { journal, repaint } = pixelEdit(editing);
  const step = repaint(drawingId, layer, painted.bitmap, painted.changed);
  history.commit(setup ? together([setup, step]) : step, { journal, at });
}

function dryWhereItCan(editing: Editing, target: PaintTarget | undefined, ink: Ink): void {
  const { images, cursor, notify } = editing;
  // Someone else deleted the layer under the pen: the ink goes to what is there now.
  const found = target ?? paintTarget(editing);
  if (typeof found === 'string') return notify(found);
  if (found.layer.bitmapKey === null || images.bitmapOf(found.layer)) {
    return dry(editing, found, ink);
  }
  if (ink.mode !== 'paint')
    return notify(`“${found.layer.name}” has not loaded yet, so it cannot be changed.`);
  const above = layerAbove(editing, found);
  dry(editing, above, ink);
  cursor.selectLayer(above.layer.id);
  notify(`“${found.layer.name}” has not loaded yet, so this went on a new layer above it.`);
}

export function layInk(editing: Editing, target: PaintTarget, ink: Ink): WetInk {
  const { previews, queue, notify } = editing;
  const preview = previews.show({
    op: target.setup,
    ink: { drawingId: target.drawingId, layerId: target.layer.id, ink },
  });
  return {
    redraw: () => preview.update(),
    discard: () => preview.remove(),
    commit(onDone) {
      const needs = () => [latest(editing, target)?.layer.bitmapKey ?? []].flat();
      queue.add(() => {
        const current = latest(editing, target);
        preview.remove();
        try {
          dryWhereItCan(editing, current, ink);
        } catch (error) {
          notify(error instanceof Error ? error.message : String(error));
        } finally {
          onDone();
        }
      }, needs);
    },
  };
}
