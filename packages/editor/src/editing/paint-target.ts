import {
  ancestorsOf,
  applyOp,
  blankDrawing,
  blankSequence,
  childrenOf,
  emptyDrawingLike,
  findDrawing,
  findSequence,
  newLayer,
  placeLast,
  reasonClaimed,
  Refusal,
  together,
  type DrawingNode,
  type LayerNode,
  type Op,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { layerToWorkOn, type CursorPlace } from '../timeline/cursor.ts';
import { appendAtSteps } from '../timeline/ops/reach.ts';
import type { Editing } from './editing.ts';
import { lockedSequenceShowing, reasonLocked } from './sequence-lock.ts';
import { unusedName } from './unused-name.ts';

/** Where paint will land. */
export interface PaintTarget {
  readonly drawingId: string;
  readonly layer: LayerNode;
  /** Creates the drawing or layer, if it is not there yet. It joins the paint in one undo step. */
  readonly setup: Op | undefined;
  readonly at: CursorPlace;
}

function contentAfter(content: ShotContent, steps: readonly Step[]): ShotContent {
  const outcome = applyOp(content, together(steps));
  if (outcome instanceof Refusal) throw outcome;
  return outcome.content;
}

/** Says which of them keeps a layer from being seen, if any does. */
export function reasonHidden(
  sequence: SequenceNode,
  drawing: DrawingNode,
  layer: LayerNode,
): string | undefined {
  if (sequence.hidden) return `The sequence “${sequence.name}” is hidden.`;
  if (drawing.hidden) return 'This drawing is hidden.';
  const hidden = [layer, ...ancestorsOf(drawing.layers, layer)].find(({ visible }) => !visible);
  return hidden && `“${hidden.name}” is hidden.`;
}

function findTarget({
  cursor,
  previews,
  newId,
}: Pick<Editing, 'cursor' | 'previews' | 'newId'>): PaintTarget | string {
  const { content } = previews;
  const { frame } = cursor.current;
  const steps: Step[] = [];

  let { sequence } = cursor.current;
  if (!sequence) {
    const added = { ...blankSequence('Sequence 1', newId), drawings: [] };
    steps.push({ type: 'addSequence', place: { after: null }, sequence: added });
    sequence = findSequence(contentAfter(content, steps), added.id)!;
  }

  let { drawing } = cursor.current;
  if (!drawing) {
    const last = sequence.drawings.at(-1);
    const added = last ? emptyDrawingLike(last, newId) : blankDrawing(newId);
    steps.push(...appendAtSteps(sequence, frame, added, newId));
    drawing = findDrawing(contentAfter(content, steps), added.id)!.drawing;
  }

  let layer = layerToWorkOn(drawing, cursor.chosenLayer);
  if (!layer) {
    const place = placeLast(childrenOf(drawing.layers, null));
    layer = { ...newLayer({ id: newId(), name: unusedName('Layer', drawing.layers) }), order: place.order! };
    steps.push({ type: 'addLayer', drawingId: drawing.id, place, layer });
  }
  const locked = sequence.locked ? sequence : lockedSequenceShowing(content, drawing);
  if (locked) return reasonLocked(locked);
  const hidden = reasonHidden(sequence, drawing, layer);
  if (hidden) return `${hidden} Show it to paint on it.`;
  if (layer.kind === 'group') return 'A group holds no paint. Choose a layer inside it.';
  return {
    drawingId: drawing.id,
    layer,
    setup: steps.length > 0 ? together(steps) : undefined,
    at: { frame, sequenceId: sequence.id, drawingId: drawing.id, layerId: layer.id },
  };
}

/** The layer under the cursor, or the reason why it cannot be painted on. */
export function paintTarget(
  editing: Pick<Editing, 'cursor' | 'previews' | 'newId' | 'history' | 'claims'>,
): PaintTarget | string {
  const target = editing.history.reasonReadOnly ?? targetAtCursor(editing);
  if (typeof target === 'string') return target;
  const claim = editing.claims.holderOf(target.layer.id);
  return claim ? `${reasonClaimed(claim, target.layer.name)} Add a layer above it to paint here.` : target;
}

/** The same for ink that is wet already, which does not ask who holds the shot. */
export function targetAtCursor(
  editing: Pick<Editing, 'cursor' | 'previews' | 'newId'>,
): PaintTarget | string {
  try {
    return findTarget(editing);
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
