import type { ShotContent } from '../content.ts';
import type { Painter } from '../records/shot.ts';
import { applyOp } from './apply-op.ts';
import { layerAt } from './conflict-copies.ts';
import type { Op, Step } from './op.ts';
import { Refusal } from './refusal.ts';

function signed(content: ShotContent, step: Step, painter: Painter): Step {
  if (step.type === 'addLayer' && step.layer.bitmapKey !== null && step.layer.paintedBy === null)
    return { ...step, layer: { ...step.layer, paintedBy: painter } };
  if (step.type !== 'setBitmap') return step;
  const layer = layerAt(content, step);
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
  if (op.type !== 'together') return signed(content, op, painter);
  if (!op.steps.some(({ type }) => type === 'setBitmap' || type === 'addLayer')) return op;
  // Its other steps may add the layer, or bake its opacity into these pixels.
  const outcome = applyOp(content, op);
  const after = outcome instanceof Refusal ? content : outcome.content;
  return { ...op, steps: op.steps.map((step) => signed(after, step, painter)) };
}
