import { intersectionOf, unionOf, type Rect } from '../geometry.ts';
import { isPlainCover, type DrawStep, type FadeStep, type FlattenStep } from './draw-step.ts';
import { EVERYWHERE, type Group, type Operator, type StepCanvas } from './step-canvas.ts';

function boundsOfAll(canvas: StepCanvas, steps: readonly DrawStep[]): Rect | undefined {
  let all: Rect | undefined;
  for (const step of steps) {
    const bounds = boundsOf(canvas, step);
    if (bounds) all = unionOf(all, bounds);
  }
  return all;
}

/** Where a step can show. A mask or base that is not at hand leaves nowhere. */
function boundsOf(canvas: StepCanvas, step: DrawStep): Rect | undefined {
  if (step.type === 'bitmap') return canvas.boundsOf(step);
  if (step.type === 'live') return canvas.drawLive ? EVERYWHERE : undefined;
  if (step.type === 'clip') return boundsOfAll(canvas, step.base);
  const content = boundsOfAll(canvas, step.steps);
  const revealed = step.mask ? boundsOf(canvas, step.mask) : EVERYWHERE;
  return content && revealed && intersectionOf(content, revealed);
}

function inGroup(canvas: StepCanvas, group: Group, draw: () => void): void {
  canvas.beginGroup(group);
  try {
    draw();
  } finally {
    canvas.endGroup();
  }
}

function drawMasked(canvas: StepCanvas, { steps, mask }: FlattenStep | FadeStep, group: Group): void {
  inGroup(canvas, group, () => {
    for (const step of steps) drawStep(canvas, step, group.onSolidBackdrop);
    if (!mask) return;
    // A group of its own, to cut away what lies beyond the mask's bitmap too. It has no bounds,
    // because a GPU may round the same turned edge twice in two ways, which would leave specks.
    inGroup(canvas, { operator: 'destination-in', opacity: 1, bounds: EVERYWHERE }, () =>
      drawStep(canvas, mask),
    );
  });
}

/**
 * The aim is backdrop x (1 - k) + blended x k, but a stack of groups cannot hold both while it scales one.
 * So the steps are drawn on the backdrop's colours for the share of each pixel that it covers, and on nothing
 * for the rest. The two agree wherever the backdrop is solid or empty. Where it is partly transparent they
 * agree too, except under `add`, or an overlay, darken or lighten that lies on another of these steps.
 */
function drawFade(canvas: StepCanvas, step: FadeStep, bounds: Rect, backdropIsSolid: boolean): void {
  const { opacity } = step;
  drawMasked(canvas, step, { operator: 'source-atop', opacity, bounds, onSolidBackdrop: true });
  if (!backdropIsSolid) drawMasked(canvas, step, { operator: 'destination-over', opacity, bounds });
}

/** Recolours what the current group holds. Its alpha stays, so a soft edge is never thickened. */
function drawClipped(canvas: StepCanvas, steps: readonly DrawStep[]): void {
  if (steps.every(isPlainCover)) {
    for (const step of steps) drawStep(canvas, step, false, 'source-atop');
    return;
  }
  inGroup(canvas, { operator: 'source-atop', opacity: 1, bounds: EVERYWHERE, onSolidBackdrop: true }, () => {
    for (const step of steps) drawStep(canvas, step, true);
  });
}

function drawStep(canvas: StepCanvas, step: DrawStep, backdropIsSolid = false, operator?: Operator): void {
  const bounds = boundsOf(canvas, step);
  if (!bounds) return;
  if (step.type === 'fade') return drawFade(canvas, step, bounds, backdropIsSolid);
  const group = { operator: operator ?? step.blend, opacity: step.opacity, bounds };
  switch (step.type) {
    case 'bitmap':
      return canvas.drawBitmap(step, group);
    case 'live': {
      const draw = () => canvas.drawLive?.(step);
      const isPlain = group.operator === 'normal' && group.opacity === 1;
      return isPlain && canvas.liveOnlyAdds?.(step.layerId) ? draw() : inGroup(canvas, group, draw);
    }
    case 'flatten':
      return drawMasked(canvas, step, group);
    case 'clip':
      return inGroup(canvas, group, () => {
        drawSteps(canvas, step.base);
        drawClipped(canvas, step.steps);
      });
  }
}

/** The one compositor. */
export function drawSteps(canvas: StepCanvas, steps: readonly DrawStep[]): void {
  for (const step of steps) drawStep(canvas, step);
}
