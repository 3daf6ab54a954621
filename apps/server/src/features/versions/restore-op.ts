import {
  celOf,
  drawingReturner,
  drawingsIn,
  keysOf,
  layersIn,
  LIMITS,
  motionOf,
  NO_MOTION,
  pictureOf,
  picturesSeenIn,
  placeOf,
  stepsToKeys,
  together,
  withMotion,
  type DrawingNode,
  type LayerNode,
  type Op,
  type Ordered,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import { isDeepStrictEqual } from 'node:util';

/** Each step walks the shot, so a sequence that would need more is put back whole. */
const MOST_STEPS_IN_SEQUENCE = 200;
/** What a batch has left once every sequence and sound has been replaced. */
const STEPS_TO_SHARE = LIMITS.stepsInBatch - 2 * (LIMITS.sequencesInShot + LIMITS.soundClipsInShot) - 1;

const byId = <Node extends Ordered>(nodes: readonly Node[]) => new Map(nodes.map((node) => [node.id, node]));
const withoutPicture = ({ bitmapKey: _key, transform: _transform, paintedBy: _by, ...layer }: LayerNode) =>
  layer;
const isDeletion = ({ type }: Step) => type.startsWith('delete');

function differOnlyInPictures({ layers }: DrawingNode, other: DrawingNode): boolean {
  return (
    layers === other.layers || isDeepStrictEqual(layers.map(withoutPicture), other.layers.map(withoutPicture))
  );
}

/** The ids that must be put after their wanted neighbour. Two keys can stand for one place, so the order is checked first. */
function misplaced(present: ReadonlyMap<string, Ordered>, wanted: readonly Ordered[]): Set<string> {
  const staying = wanted.filter(({ id }) => present.has(id));
  const keys = staying.map(({ id }) => present.get(id)!.order);
  const isInOrder = keys.every((key, i) => i === 0 || keys[i - 1]! < key);
  return new Set(isInOrder ? [] : staying.filter(({ order }, i) => order !== keys[i]).map(({ id }) => id));
}

/** Those of the wanted settings that are not so already, if there are any. */
function differing<Settings extends object>(now: NoInfer<Settings>, wanted: Settings) {
  const entries = Object.entries(wanted).filter(
    ([field, value]) => !isDeepStrictEqual(now[field as keyof Settings], value),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Settings>) : undefined;
}

function* drawingSteps(now: DrawingNode, wanted: DrawingNode): Generator<Step> {
  const { id: drawingId, holdFrames, layers, celId: _cel, order: _order, ...settings } = wanted;
  const set = differing(now, settings);
  if (set) yield { type: 'updateDrawing', drawingId, set };
  if (holdFrames !== now.holdFrames) yield { type: 'setHold', drawingId, holdFrames };
  for (const [i, layer] of layers.entries()) {
    const [present, { id: layerId, paintedBy }] = [now.layers[i]!, layer];
    if (isDeepStrictEqual(present, layer)) continue;
    yield {
      type: 'setBitmap',
      drawingId,
      layerId,
      saw: pictureOf(present),
      picture: pictureOf(layer),
      paintedBy,
    };
  }
}

function* sequenceSteps(now: SequenceNode, wanted: SequenceNode): Generator<Step> {
  const {
    id: sequenceId,
    drawings,
    order: _order,
    recovered: _recovered,
    ...settings
  } = withMotion(wanted, NO_MOTION);
  const set = differing(now, settings);
  if (set) yield { type: 'updateSequence', sequenceId, set };
  const { keys, ...motion } = motionOf(wanted);
  const moved = differing(motionOf(now), motion);
  if (moved) yield { type: 'updateMotion', sequenceId, set: moved };
  yield* stepsToKeys(motionOf(now).keys, keys, sequenceId);

  const [targets, staying] = [byId(drawings), new Map<string, DrawingNode>()];
  for (const drawing of now.drawings) {
    const target = targets.get(drawing.id);
    if (target && celOf(target) === celOf(drawing) && differOnlyInPictures(drawing, target))
      staying.set(drawing.id, drawing);
    else yield { type: 'deleteDrawing', drawingId: drawing.id, saw: picturesSeenIn(drawing.layers) };
  }
  const moving = misplaced(staying, drawings);
  for (const [i, drawing] of drawings.entries()) {
    const present = staying.get(drawing.id);
    const place = { after: drawings[i - 1]?.id ?? null, order: drawing.order };
    if (moving.has(drawing.id)) yield { type: 'moveDrawing', drawingId: drawing.id, sequenceId, place };
    if (present) yield* drawingSteps(present, drawing);
    else yield { type: 'addDrawing', sequenceId, place, drawing };
  }
}

function deletion(sequence: SequenceNode): Step {
  return { type: 'deleteSequence', sequenceId: sequence.id, saw: picturesSeenIn(layersIn([sequence])) };
}

function* pictureSteps(now: ShotContent, { sequences }: ShotContent, room: number): Generator<Step> {
  const [present, targets] = [byId(now.sequences), byId(sequences)];
  const mostSteps = Math.min(MOST_STEPS_IN_SEQUENCE, room / sequences.length);
  const moving = misplaced(present, sequences);
  yield* now.sequences.filter(({ id }) => !targets.has(id)).map(deletion);
  for (const sequence of sequences) {
    const twin = present.get(sequence.id);
    const place = placeOf(sequences, sequence);
    const steps = twin && [...sequenceSteps(twin, sequence)];
    if (twin && steps && steps.length <= mostSteps) {
      if (moving.has(sequence.id)) yield { type: 'moveSequence', sequenceId: sequence.id, place };
      yield* steps;
    } else {
      if (twin) yield deletion(twin);
      yield { type: 'addSequence', place, sequence };
    }
  }
}

function* soundSteps(now: ShotContent, { soundClips, soundtrackUse }: ShotContent): Generator<Step> {
  if (!isDeepStrictEqual(now.soundClips, soundClips)) {
    for (const { id } of now.soundClips) yield { type: 'deleteSoundClip', clipId: id };
    for (const clip of soundClips) yield { type: 'addSoundClip', place: placeOf(soundClips, clip), clip };
  }
  // A version from before the film had a soundtrack does not take away the shot's place in it.
  const offsetFrames = soundtrackUse.offsetFrames ?? now.soundtrackUse.offsetFrames;
  const set = differing(now.soundtrackUse, { ...soundtrackUse, offsetFrames });
  if (set) yield { type: 'updateSoundtrackUse', set };
}

/** Linked drawings share their layers, so each is repainted once, and each cel is brought back once. */
function onceForEachCel(now: ShotContent, deletions: readonly Step[], steps: readonly Step[]): Step[] {
  const deleted = new Set(
    deletions.flatMap((step) =>
      step.type === 'deleteDrawing' ? step.drawingId : step.type === 'deleteSequence' ? step.sequenceId : [],
    ),
  );
  const isStaying = ({ id }: Ordered) => !deleted.has(id);
  const returning = drawingReturner(drawingsIn(now.sequences.filter(isStaying)).filter(isStaying).map(celOf));
  const repainted = new Set<string>();
  return steps.flatMap((step): Step | [] => {
    if (step.type === 'addDrawing') return { ...step, drawing: returning(step.drawing) };
    if (step.type === 'addSequence')
      return { ...step, sequence: { ...step.sequence, drawings: step.sequence.drawings.map(returning) } };
    if (step.type !== 'setBitmap') return step;
    if (repainted.has(step.layerId)) return [];
    repainted.add(step.layerId);
    return step;
  });
}

/**
 * The op that turns a shot into an earlier state of itself. Records keep their ids, and what is right already is
 * left alone, so that late work still finds its place.
 */
export function restoreOp(now: ShotContent, wanted: ShotContent): Op {
  const camera = stepsToKeys(keysOf(now, null), keysOf(wanted, null), null);
  const steps = [
    ...pictureSteps(now, wanted, STEPS_TO_SHARE - camera.length),
    ...camera,
    ...soundSteps(now, wanted),
  ];
  // Deletions go first: they free the ids, and the room under each limit.
  const [deletions, others] = [steps.filter(isDeletion), steps.filter((step) => !isDeletion(step))];
  return together([...deletions, ...onceForEachCel(now, deletions, others)]);
}
