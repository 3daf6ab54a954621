import { findDrawing, findLayer } from '@pegbar/model';
import { strokeAreaAround, type StrokeEngine, type StrokeStyle } from '@pegbar/paint';
import { scaleOf } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { inkedPicture } from '../editing/flatten.ts';
import { layInk, type Landing } from '../editing/lay-ink.ts';
import { paintTarget, type PaintTarget } from '../editing/paint-target.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import type { StrokeStream } from '../live/stroke-stream.ts';
import type { Mover } from '../move/mover.ts';
import { shapePiece, type Piece } from '../move/pieces.ts';
import type { Platform } from '../platform.ts';
import { liesOutsideFrame } from '../screen/staging.ts';
import type { View } from '../screen/view.ts';
import { inkInside } from '../selection/selection.ts';
import { withCatchUp } from './catch-up.ts';
import { shapeSnap, type Snapped } from './shape-snap.ts';
import { STOPPED_AT_LIMIT, strokeReach } from './stroke-reach.ts';
import type { ToolSettings } from './tool-settings.ts';
import { refusedDrag, type Tool } from './tool.ts';

/** In the screen's points. */
const TAP_SIZE = 6;
const OUT_OF_SIGHT = 'That stroke is outside the frame. Show the whole stage to see it.';

interface StrokeParts {
  readonly editing: Editing;
  readonly strokes: StrokeEngine;
  readonly settings: ToolSettings;
  readonly mover: Mover;
  readonly view: View;
  readonly stream: StrokeStream;
  readonly platform: Pick<Platform, 'clock' | 'requestFrame'>;
}

/** The brush snaps to a shape when it is held at its end, the shape tool always, and the eraser never. */
export function strokeTool(name: 'brush' | 'eraser' | 'shape', parts: StrokeParts): Tool {
  const { editing, strokes, settings, mover, view, stream, platform } = parts;

  function styleFor({ layer }: PaintTarget): StrokeStyle {
    const { brush, eraser, color } = settings.state.getState();
    const seed = Math.floor(editing.random() * 2 ** 32);
    if (name === 'eraser') return { brush: eraser, mode: 'erase', color: { hex: '#000000', alpha: 1 }, seed };
    return { brush, mode: layer.alphaLocked ? 'alphaLocked' : 'paint', color, seed };
  }

  /** A step of its own, so that one undo gives back the freehand stroke. */
  function replaceWithShape(landed: Landing, piece: Piece, { at }: PaintTarget): void {
    const { graphics, previews, history, selection } = editing;
    const layer = findLayer(findDrawing(previews.content, landed.drawingId)!.drawing, landed.layerId)!;
    const ink = inkInside(graphics.skia, selection.getState().outline, piece.inkAt());
    const { journal, repaint } = pixelEdit(editing);
    history.commit(repaint(landed.drawingId, layer, inkedPicture(editing, landed.under, ink)), {
      journal,
      at: { ...at, drawingId: landed.drawingId, layerId: landed.layerId },
      isWetInk: true,
    });
    mover.float(landed, piece);
  }

  return {
    begin(first) {
      const target = paintTarget(editing);
      if (typeof target === 'string') return refusedDrag(() => editing.notify(target));
      const style = styleFor(target);
      const stroke = strokes.begin(style, strokeAreaAround(first));
      const reach = strokeReach(first, style.brush);
      const wet = layInk(editing, target, stroke);
      const outgoing = stream.begin(target, style, editing.selection.getState().outline);
      const freehand = withCatchUp(platform, (samples) => {
        outgoing.add(samples);
        stroke.add(samples);
        wet.redraw();
      });
      freehand.add([first]);

      let piece: Piece | undefined;
      function show(snapped: Snapped | undefined): void {
        piece?.dispose();
        piece = snapped && shapePiece(strokes, style, snapped.shape, snapped.pressure);
        wet.showInstead(piece?.inkAt());
        outgoing.snap(snapped);
      }
      const snap =
        name === 'eraser' ? undefined : shapeSnap(platform.clock, first, scaleOf(view.transform), show);

      function cancel(): void {
        freehand.stop();
        snap?.cancel();
        wet.discard();
        stream.finish(outgoing);
        stroke.dispose();
        piece?.dispose();
      }

      return {
        move(all) {
          const samples = reach.within(all);
          if (samples.length > 0) freehand.add(snap?.follow(samples) ?? samples);
        },
        end(timeMs) {
          freehand.stop();
          stroke.end();
          const isUnseen = !view.showsStage && stroke.bounds && liesOutsideFrame(editing, stroke.bounds);
          // A tap beside the frame would leave a speck that nobody sees until the camera moves.
          if (isUnseen && reach.spanPx() * scaleOf(view.transform) < TAP_SIZE) return cancel();
          const snapped = snap?.end(timeMs, name === 'shape');
          if (snapped && !piece) show(snapped);
          outgoing.lift();
          if (reach.hasStopped) editing.notify(STOPPED_AT_LIMIT);
          wet.commit((landed) => {
            stroke.dispose();
            if (landed && isUnseen) editing.notify(OUT_OF_SIGHT);
            try {
              if (landed && piece) replaceWithShape(landed, piece, target);
              else piece?.dispose();
            } catch (error) {
              // A shape that was pulled past the limit leaves the freehand stroke.
              piece?.dispose();
              throw error;
            } finally {
              stream.finish(outgoing, landed);
            }
          });
        },
        cancel,
      };
    },
  };
}
