import { claimBrokenBy, type Claim } from '../claims.ts';
import { findDrawing, findSequence, type ShotContent } from '../content.ts';
import { samePicture } from '../picture.ts';
import { applyOp, namesOnlyOwnFiles } from './apply-op.ts';
import { copyHolding, layerAt, withoutCopiesSeenBy } from './conflict-copies.ts';
import { followingCels } from './follow-cels.ts';
import { keyAt } from './key-steps.ts';
import { stepsOf, type Op, type Step, type StepOf } from './op.ts';
import { Refusal } from './refusal.ts';
import { rescue } from './rescue.ts';
import { picturesWrittenBy } from './written-pictures.ts';

export { withPaintSigned } from './sign-paint.ts';

export interface Merged {
  readonly content: ShotContent;
  /** Set when the op did not apply as written. */
  readonly refusal?: Refusal;
  /** Whether its pixels went to a conflict copy or to "Recovered". */
  readonly rescued: boolean;
}

const PARTLY_MOOT = new Refusal('missing', 'Part of it was for something that has been deleted.');

type Save = StepOf<'setBitmap'>;

const isSave = (step: Step): step is Save => step.type === 'setBitmap';
const isDelete = (step: Step) => !isSave(step) && 'saw' in step;
const isMove = ({ saw, picture }: Save) => saw.bitmapKey === picture.bitmapKey;

function contentAfter(content: ShotContent, op: Op): ShotContent | undefined {
  const outcome = applyOp(content, op);
  return outcome instanceof Refusal ? undefined : outcome.content;
}

/** Whether a step only changes or deletes a record that is gone already. */
function isMoot(content: ShotContent, step: Step): boolean {
  if (step.type === 'setBitmap' || step.type === 'addLayer' || step.type === 'addDrawing') return false;
  if ('layerId' in step) return !layerAt(content, step);
  if ('drawingId' in step) return !findDrawing(content, step.drawingId);
  if ('frame' in step) return !keyAt(content, step.sequenceId, step.frame);
  return 'sequenceId' in step && step.sequenceId !== null && !findSequence(content, step.sequenceId);
}

/** So a new drawing keeps its place, though the neighbour whose hold it also set is gone. */
function applyWhatMatters(content: ShotContent, steps: readonly Step[]): ShotContent | undefined {
  let current: ShotContent | undefined = content;
  for (const step of steps) if (current && !isMoot(current, step)) current = contentAfter(current, step);
  return current === content ? undefined : current;
}

/** Paint on several layers lands layer by layer, but layers that were moved as one never part. */
function canLandSingly(content: ShotContent, saves: readonly Save[]): boolean {
  return saves.filter(isMove).every((save) => {
    const layer = layerAt(content, save);
    return !layer || samePicture(layer, save.saw) || copyHolding(content, save, save.saw);
  });
}

function landSingly(before: ShotContent, saves: readonly Save[], refusal: Refusal): Merged {
  let [content, rescued] = [before, false];
  for (const save of saves) {
    const landed = contentAfter(content, save);
    const next = landed ?? rescue(content, save);
    rescued ||= !landed && next !== content;
    content = next;
  }
  return { content, refusal, rescued };
}

/** A merge of layers deletes some and paints another. Half of that would lose pixels, or double them. */
const replacesLayers = (op: Op) => stepsOf(op).some(isDelete) && picturesWrittenBy(op).length > 0;

function keepPixels(content: ShotContent, op: Op, refusal: Refusal): Merged {
  const isReplacement = replacesLayers(op);
  const written = picturesWrittenBy(op);
  // Undoing "Keep mine" hands a layer's picture back to its copy, so that save must not follow it there.
  const handedBack = new Set(
    stepsOf(op).flatMap((step) =>
      step.type === 'addLayer' && step.layer.conflictOf !== null ? (step.layer.bitmapKey ?? []) : [],
    ),
  );
  const kept = written
    .map((late) => (handedBack.has(late.saw?.bitmapKey ?? '') ? { ...late, saw: undefined } : late))
    .reduce((current, late) => rescue(current, late, isReplacement), content);
  return { content: kept, refusal, rescued: kept !== content };
}

function mergeFreely(before: ShotContent, op: Op): Merged {
  const steps = stepsOf(op);
  const written = picturesWrittenBy(op);
  const content = written.length === 0 ? withoutCopiesSeenBy(before, op) : before;
  const outcome = applyOp(content, op);
  if (!(outcome instanceof Refusal)) return { content: outcome.content, rescued: false };
  const refusal = outcome;
  if (!namesOnlyOwnFiles(content, op)) return { content, refusal, rescued: false };

  if (steps.every(isSave) && canLandSingly(content, steps)) return landSingly(content, steps, refusal);

  const rest =
    replacesLayers(op) || refusal.reason !== 'missing' ? undefined : applyWhatMatters(content, steps);
  return rest ? { content: rest, refusal: PARTLY_MOOT, rescued: false } : keepPixels(content, op, refusal);
}

/**
 * Applies an op that may be late. What no longer fits, or would break one of other people's `claims`, is skipped,
 * so it cannot jam its outbox. Its pixels are always kept, and no limit applies to them.
 */
export function mergeOp(before: ShotContent, late: Op, claims: readonly Claim[] = []): Merged {
  const op = followingCels(before, late);
  const merged = mergeFreely(before, op);
  const refusal = claimBrokenBy(before, merged.content, claims);
  return refusal ? keepPixels(before, op, refusal) : merged;
}
