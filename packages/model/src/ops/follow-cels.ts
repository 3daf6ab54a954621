import { celOf, drawingsIn } from '../cels.ts';
import { findDrawing, type ShotContent } from '../content.ts';
import { applyOp } from './apply-op.ts';
import { layerAt } from './conflict-copies.ts';
import { stepsOf, together, type Op, type Step } from './op.ts';
import { Refusal } from './refusal.ts';

type LayerStep = Extract<Step, { layerId: string } | { type: 'addLayer' }>;

const isLayerStep = (step: Step): step is LayerStep => 'layerId' in step || step.type === 'addLayer';

function isAstray(content: ShotContent, step: LayerStep): boolean {
  return step.type === 'addLayer' ? !findDrawing(content, step.drawingId) : !layerAt(content, step);
}

/** The ids that tell which cel a step was meant for. */
function cluesIn(step: LayerStep): (string | null)[] {
  return step.type === 'addLayer'
    ? [step.place.after, step.layer.parentGroupId, step.drawingId]
    : [step.layerId];
}

/**
 * Late work on layers belongs to their cel. If the drawing that it names has been deleted or unlinked, it goes to
 * one that still shows them.
 */
export function followingCels(content: ShotContent, op: Op): Op {
  const astray = stepsOf(op).filter(
    (step): step is LayerStep => isLayerStep(step) && isAstray(content, step),
  );
  // The op may itself add what its later steps name.
  if (astray.length === 0 || !(applyOp(content, op) instanceof Refusal)) return op;

  const homes = new Map<string | null, string>();
  for (const drawing of drawingsIn(content.sequences))
    for (const id of [celOf(drawing), ...drawing.layers.map((layer) => layer.id)]) homes.set(id, drawing.id);
  // All the steps for one drawing go the same way, or a merge of layers could fall into two cels.
  const moves = new Map<string, string>();
  for (const step of astray) {
    const home = cluesIn(step).find((id) => homes.has(id));
    if (home) moves.set(step.drawingId, homes.get(home)!);
  }
  return together(
    stepsOf(op).map((step) =>
      isLayerStep(step) ? { ...step, drawingId: moves.get(step.drawingId) ?? step.drawingId } : step,
    ),
  );
}
