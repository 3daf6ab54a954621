import { findDrawing, findLayer, type ShotContent } from '../content.ts';
import type { Painter } from '../records/shot.ts';
import { stepsOf, type Op, type Step } from './op.ts';

function signed(content: ShotContent, step: Step, painter: Painter): Step {
  if (step.type === 'addLayer' && step.layer.bitmapKey !== null && step.layer.paintedBy === null)
    return { ...step, layer: { ...step.layer, paintedBy: painter } };
  if (step.type !== 'setBitmap') return step;
  const home = findDrawing(content, step.drawingId);
  const layer = home && findLayer(home.drawing, step.layerId);
  return {
    ...step,
    // An undo names the painter of the picture that it brings back.
    paintedBy: step.paintedBy === undefined ? painter : step.paintedBy,
    ...(layer && {
      note: { name: layer.name, opacity: layer.opacity, blendMode: layer.blendMode, order: layer.order },
    }),
  };
}

/** Adds what a late merge would need to know of an op's pixels: whose they are, and what their layer was like. */
export function withPaintSigned(content: ShotContent, op: Op, painter: Painter): Op {
  const steps = stepsOf(op).map((step) => signed(content, step, painter));
  return op.type === 'together' ? { ...op, steps } : steps[0]!;
}
