import { together, type Transform } from '@pegbar/model';
import { applyInk } from '@pegbar/paint';
import { compose, imageFromPixels, readPixels, type Pixels, type Point } from '@pegbar/render';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import { inkOfSteps, stepsOfSelected } from '../editing/flatten.ts';
import { layInk } from '../editing/lay-ink.ts';
import { paintTarget } from '../editing/paint-target.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import { bitmapPiece, rectOfImage } from '../move/pieces.ts';
import type { Mover } from '../move/mover.ts';
import { between, placementOf, sharply } from '../screen/staging.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import { keysOfSelected, layersToClear, loadedLayers, type SelectedLayers } from './selected-layers.ts';
import { eraserOf, partInside } from './selection.ts';

interface Copied {
  readonly pixels: Pixels;
  readonly transform: Transform;
  readonly sequenceId: string | undefined;
  /** Where that sequence lay in the frame. */
  readonly placement: Transform;
}

/** What was last copied, from any shot. It lasts until the app closes. */
export type Clipboard = StoreApi<{ readonly copied: Copied | undefined }>;

/** In its own sequence it lands on the same pixels, wherever those are by now. In another, where it was seen. */
function pastedTransform(editing: Editing, { transform, sequenceId, placement }: Copied): Transform {
  if (sequenceId === editing.cursor.current.sequence?.id) return transform;
  return compose(sharply(between(placement, placementOf(editing))), transform);
}

export function createClipboard(): Clipboard {
  return createStore(() => ({ copied: undefined }));
}

export function clipboardCommands(editing: Editing, clipboard: Clipboard, mover: Mover, toolMode: ToolMode) {
  const { graphics, images, queue, history, selection, notify } = editing;

  function withLayers(run: (layers: SelectedLayers) => void): void {
    const task = () => {
      const layers = loadedLayers(editing);
      if (typeof layers === 'string') notify(layers);
      else run(layers);
    };
    mover.letGo();
    queue.add(task, () => keysOfSelected(editing));
  }

  function copy({ drawing, selected }: SelectedLayers): boolean {
    const artwork = inkOfSteps(editing, stepsOfSelected(drawing.layers, selected));
    const [piece, ...others] = mover.floating?.inks ?? [];
    const isLonePiece = piece?.mode === 'paint' && others.length === 0;
    const ink = isLonePiece ? piece : partInside(graphics, selection.getState().outline, artwork);
    const bitmap = applyInk(graphics, undefined, ink)?.bitmap;
    if (!bitmap) {
      notify('There is nothing to copy there.');
      return false;
    }
    const { image, transform } = bitmap;
    const from = { sequenceId: editing.cursor.current.sequence?.id, placement: placementOf(editing) };
    clipboard.setState({ copied: { pixels: readPixels(image, rectOfImage(image)), transform, ...from } });
    image.dispose();
    return true;
  }

  function clear(layers: SelectedLayers): void {
    if (mover.floating) return mover.floating.remove();
    const { outline } = selection.getState();
    const { journal, repaint } = pixelEdit(editing);
    const steps = layersToClear(layers).flatMap((layer) => {
      if (!outline) return repaint(layers.drawing.id, layer, undefined);
      const erased = applyInk(graphics, images.bitmapOf(layer), eraserOf(graphics, outline));
      return erased ? repaint(layers.drawing.id, layer, erased.bitmap, erased.changed) : [];
    });
    if (steps.length > 0) history.commit(together(steps), { journal });
  }

  function paste(): void {
    const { copied } = clipboard.getState();
    if (!copied) return;
    const target = paintTarget(editing);
    if (typeof target === 'string') return notify(target);
    selection.setState({ outline: undefined });
    const piece = bitmapPiece(graphics, {
      image: imageFromPixels(graphics.skia, copied.pixels),
      transform: pastedTransform(editing, copied),
    });
    layInk(editing, target, piece.inkAt()).commit((landed) => {
      if (!landed) return piece.dispose();
      toolMode.choose('move');
      mover.float(landed, piece);
    });
  }

  return {
    state: clipboard,
    /** Where in the drawing area the clipboard's menu is open. */
    menu: createStore<{ at: Point | undefined }>(() => ({ at: undefined })),
    copy: () => withLayers(copy),
    cut: () => withLayers((layers) => copy(layers) && clear(layers)),
    clear: () => withLayers(clear),
    paste: () => {
      mover.letGo();
      queue.add(paste);
    },
    deselect: () => selection.setState({ outline: undefined }),
  };
}
