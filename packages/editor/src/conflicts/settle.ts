import {
  applyOp,
  findDrawing,
  LIMITS,
  nameWithSuffix,
  pictureOf,
  Refusal,
  together,
  type LayerNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { baseOf, deleteStep, levelOf } from '../layers/tree.ts';
import type { Editor } from '../open-editor.ts';
import { conflictsIn, type Conflict, type Side } from './find-conflicts.ts';

/**
 * What is kept. A lone copy is dropped by `layer`, and shown by `both`.
 * "Recovered" is shown by `both`, and otherwise stays as it is.
 */
export type Choice = Side | 'both';

type Rival = Extract<Conflict, { kind: 'rival' }>;

/** The copy goes as close above its layer as it can without becoming the base of what is clipped to that. */
function stepsToKeepBoth({ drawing, layer, copy }: Rival): Step[] {
  const at = { drawingId: drawing.id, layerId: copy.id };
  const name = nameWithSuffix(layer.name, 'copy');
  // A second mask has no place, and as plain pixels it would cover the picture.
  if (layer.maskOf !== null || copy.maskOf !== null)
    return [{ type: 'updateLayer', ...at, set: { conflictOf: null, name } }];
  const { parentGroupId, clipped } = layer;
  const others = drawing.layers.filter((each) => each !== copy);
  const run = levelOf(others, parentGroupId).filter((each) => baseOf(others, each) === layer);
  const below = clipped ? layer : (run.at(-1) ?? layer);
  return [
    { type: 'updateLayer', ...at, set: { conflictOf: null, name, visible: true, clipped } },
    { type: 'moveLayer', ...at, parentGroupId, place: { after: below.id } },
  ];
}

function stepsForRecovered({ sequence }: Conflict, choice: Choice): Step[] {
  if (choice === 'both') return [{ type: 'updateSequence', sequenceId: sequence.id, set: { hidden: false } }];
  return sequence.drawings
    .flatMap(({ id: drawingId, layers }) =>
      layers
        .filter(({ conflictOf }) => conflictOf !== null)
        .map(({ id }): Step => ({ type: 'updateLayer', drawingId, layerId: id, set: { conflictOf: null } })),
    )
    .slice(0, LIMITS.stepsInBatch);
}

function stepsToSettle(conflict: Conflict, choice: Choice): Step[] {
  if (conflict.kind === 'recovered') return stepsForRecovered(conflict, choice);
  const { drawing, copy } = conflict;
  const drawingId = drawing.id;
  if (choice === 'layer') return [deleteStep(drawing, copy)];
  if (conflict.kind === 'lone')
    return [{ type: 'updateLayer', drawingId, layerId: copy.id, set: { conflictOf: null, visible: true } }];
  if (choice === 'both') return stepsToKeepBoth(conflict);
  const { layer } = conflict;
  const pictures = { saw: pictureOf(layer), picture: pictureOf(copy), paintedBy: copy.paintedBy };
  return [{ type: 'setBitmap', drawingId, layerId: layer.id, ...pictures }, deleteStep(drawing, copy)];
}

/** The drawing as a choice would leave it. */
export function layersAfter(content: ShotContent, conflict: Conflict, choice: Choice): readonly LayerNode[] {
  const outcome = applyOp(content, together(stepsToSettle(conflict, choice)));
  const after = outcome instanceof Refusal ? content : outcome.content;
  return findDrawing(after, conflict.drawing.id)?.drawing.layers ?? [];
}

export function goToConflict(
  { cursor, playback }: Pick<Editor, 'cursor' | 'playback'>,
  conflict: Conflict,
): void {
  playback.pause();
  cursor.showDrawing(conflict.drawing.id);
  if (conflict.kind === 'rival') cursor.selectLayer(conflict.layer.id);
}

/** One undo step. Strokes that are queued before it land first, and it acts on what they leave. */
export function settleConflict(
  editor: Pick<Editor, 'cursor' | 'playback' | 'queue' | 'history' | 'replica' | 'mover'>,
  { copy }: Conflict,
  choice: Choice,
): void {
  editor.mover.letGo();
  editor.queue.add(() => {
    const { content } = editor.replica.state.getState();
    const conflict = conflictsIn(content).find((each) => each.copy.id === copy.id);
    if (!conflict) return;
    if (conflict.kind !== 'recovered' || choice === 'both') goToConflict(editor, conflict);
    editor.history.commit(together(stepsToSettle(conflict, choice)));
  });
}
