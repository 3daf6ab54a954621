import { celOf, drawingsIn } from '../cels.ts';
import {
  type DrawingNode,
  type LayerNode,
  type SequenceNode,
  type ShotContent,
  type SoundClipNode,
} from '../content.ts';
import { childrenOf, withDependents } from '../layer-tree.ts';
import { drawingCopier, repeatOf, unlinkStep } from '../new-records.ts';
import { applyOp } from '../ops/apply-op.ts';
import { picturesLeavingWith, picturesSeenIn } from '../ops/checks.ts';
import { keysOf } from '../ops/key-steps.ts';
import { together, type NewDrawing, type NewSequence, type Op, type Step, type StepOf } from '../ops/op.ts';
import { Refusal } from '../ops/refusal.ts';
import { placeAfter, type Ordered, type Place } from '../order.ts';
import { NO_PICTURE, pictureOf } from '../picture.ts';
import { BLEND_MODES } from '../records/shot.ts';
import {
  randomDrawing,
  randomHold,
  randomKey,
  randomLayer,
  randomName,
  randomPicture,
  randomSequence,
  randomSoundClip,
} from './random-records.ts';
import type { Random } from './random.ts';

/** An author, and what they have selected. */
interface Author {
  readonly random: Random;
  /** Whether to get the next detail wrong. */
  readonly slips: () => boolean;
  readonly content: ShotContent;
  readonly sequence: SequenceNode;
  readonly drawing: DrawingNode;
  readonly layer: LayerNode;
  readonly clip: SoundClipNode;
}

const idOf = ({ random, slips }: Author, { id }: Ordered) => (slips() ? random.id() : id);

const layerAddress = (author: Author) => ({
  drawingId: idOf(author, author.drawing),
  layerId: idOf(author, author.layer),
});

const seenIn = ({ slips }: Author, layers: readonly LayerNode[]) => (slips() ? {} : picturesSeenIn(layers));

const seenLeaving = ({ slips, content }: Author, drawings: readonly DrawingNode[]) =>
  slips() ? {} : picturesLeavingWith(content, drawings);

function someDrawing({ random, content }: Author): DrawingNode | undefined {
  return random.pick(drawingsIn(content.sequences));
}

function newOrRepeated(a: Author): NewDrawing {
  const source = a.random.chance(0.4) && someDrawing(a);
  return source
    ? repeatOf(source, { id: a.random.id(), holdFrames: randomHold(a.random) })
    : randomDrawing(a.random, a.content.filmId);
}

function newOrDuplicated({ random, content }: Author): NewSequence {
  const made = randomSequence(random, content.filmId);
  const original = random.chance(0.2) && random.pick(content.sequences);
  return original ? { ...made, drawings: original.drawings.map(drawingCopier(() => random.id())) } : made;
}

function placeAmong({ random, slips }: Author, all: readonly Ordered[], moving?: Ordered): Place {
  // A neighbour that is gone or is the record itself, with a key that may be taken.
  if (slips())
    return { after: random.pick([random.id(), moving?.id ?? null]), order: random.pick(all)?.order };
  const siblings = all.filter((each) => each !== moving);
  const after = random.pick([null, ...siblings.map(({ id }) => id)]);
  return random.chance(0.5) ? placeAfter(siblings, after) : { after };
}

function someGroupId({ random, slips, drawing }: Author, moving?: LayerNode): string | null {
  const parents = drawing.layers.filter((each) => (each.kind === 'group' && each !== moving) || slips());
  return random.pick([null, ...parents.map(({ id }) => id)]);
}

function maskToggle({ random, slips, drawing, layer }: Author): string | null {
  if (slips()) return random.pick(drawing.layers)!.id;
  const siblings = childrenOf(drawing.layers, layer.parentGroupId);
  return layer.maskOf ? null : (siblings[siblings.indexOf(layer) - 1]?.id ?? null);
}

function someOf<Settings extends object>({ random }: Author, settings: Settings): Partial<Settings> {
  return Object.fromEntries(Object.entries(settings).filter(() => random.chance(0.5))) as Partial<Settings>;
}

const someMixing = (author: Author) =>
  someOf(author, {
    offsetFrames: author.random.integer(-100, 100),
    muted: author.random.chance(0.5),
    level: 2 * author.random.fraction(),
  });

function someTrack(author: Author): string | null {
  const { content, random, sequence } = author;
  return content.sequences.length > 0 && random.chance(0.6) ? idOf(author, sequence) : null;
}

function someKey({ content, random, slips }: Author) {
  const keys = [null, ...content.sequences.map(({ id }) => id)].flatMap((sequenceId) =>
    keysOf(content, sequenceId).map(({ frame }) => ({ sequenceId, frame })),
  );
  return { ...random.pick(keys)!, ...(slips() && { frame: 99 }) };
}

const MAKERS: { [Type in Step['type']]: (author: Author) => Omit<StepOf<Type>, 'type'> } = {
  addSequence: (a) => ({
    place: placeAmong(a, a.content.sequences),
    sequence: newOrDuplicated(a),
  }),
  updateSequence: (a) => ({
    sequenceId: idOf(a, a.sequence),
    set: someOf(a, {
      name: randomName(a.random),
      hidden: !a.sequence.hidden,
      loop: !a.sequence.loop,
      opacity: 1 - a.sequence.opacity / 2,
      locked: !a.sequence.locked,
      guide: !a.sequence.guide,
    }),
  }),
  moveSequence: (a) => ({
    sequenceId: idOf(a, a.sequence),
    place: placeAmong(a, a.content.sequences, a.sequence),
  }),
  deleteSequence: (a) => ({ sequenceId: idOf(a, a.sequence), saw: seenLeaving(a, a.sequence.drawings) }),

  setKey: (a) => ({ sequenceId: someTrack(a), key: randomKey(a.random) }),
  updateKey: (a) => ({ ...someKey(a), set: someOf(a, randomKey(a.random)) }),
  deleteKey: someKey,
  updateMotion: (a) => ({
    sequenceId: idOf(a, a.sequence),
    set: someOf(a, { parallax: a.random.pick([0, 0.5, 1]), pivot: { x: a.random.pick([0, 40]), y: 0 } }),
  }),

  addDrawing: (a) => ({
    sequenceId: idOf(a, a.sequence),
    place: placeAmong(a, a.sequence.drawings),
    drawing: { ...newOrRepeated(a), ...(a.slips() && { id: a.sequence.id }) },
  }),
  setHold: (a) => ({ drawingId: idOf(a, a.drawing), holdFrames: randomHold(a.random) }),
  updateDrawing: (a) => ({
    drawingId: idOf(a, a.drawing),
    set: { hidden: !a.drawing.hidden, mark: a.drawing.mark ? null : 'key' },
  }),
  setCel: (a) => {
    const drawingId = idOf(a, a.drawing);
    if (a.random.chance(0.5)) return { ...unlinkStep(a.drawing, () => a.random.id()), drawingId };
    return {
      drawingId,
      celId: celOf(someDrawing(a)!),
      layers: [],
      isRepeat: true,
      saw: seenLeaving(a, [a.drawing]),
    };
  },
  moveDrawing: (a) => {
    const target = a.random.pick([a.sequence, ...a.content.sequences]);
    const place = placeAmong(a, target.drawings, a.drawing);
    return { drawingId: idOf(a, a.drawing), sequenceId: idOf(a, target), place };
  },
  deleteDrawing: (a) => ({ drawingId: idOf(a, a.drawing), saw: seenLeaving(a, [a.drawing]) }),

  addLayer: (a) => {
    const layer = randomLayer(a.random, a.content.filmId, a.random.pick(['paint', 'group', 'image']));
    const parentGroupId = someGroupId(a);
    return {
      drawingId: idOf(a, a.drawing),
      place: placeAmong(a, childrenOf(a.drawing.layers, parentGroupId)),
      layer: { ...layer, parentGroupId, ...(a.slips() && { id: a.drawing.id }) },
    };
  },
  updateLayer: (a) => ({
    ...layerAddress(a),
    set: someOf(a, {
      name: randomName(a.random),
      opacity: a.random.fraction(),
      blendMode: a.random.pick(BLEND_MODES),
      passThrough: !a.layer.passThrough,
      visible: !a.layer.visible,
      clipped: !a.layer.clipped,
      alphaLocked: !a.layer.alphaLocked,
      maskOf: maskToggle(a),
    }),
  }),
  moveLayer: (a) => {
    const parentGroupId = someGroupId(a, a.layer);
    const place = placeAmong(a, childrenOf(a.drawing.layers, parentGroupId), a.layer);
    return { ...layerAddress(a), parentGroupId, place };
  },
  deleteLayer: (a) => ({ ...layerAddress(a), saw: seenIn(a, withDependents(a.drawing.layers, a.layer)) }),
  setBitmap: (a) => {
    const paint = () =>
      randomPicture(a.random, a.slips() ? a.random.id() : a.content.filmId, a.layer.id, a.layer);
    return {
      ...layerAddress(a),
      saw: a.slips() ? paint() : pictureOf(a.layer),
      picture: a.random.chance(0.1) ? NO_PICTURE : paint(),
    };
  },

  addSoundClip: (a) => ({
    place: placeAmong(a, a.content.soundClips),
    clip: randomSoundClip(a.random, a.slips() ? a.random.id() : a.content.filmId),
  }),
  updateSoundClip: (a) => ({
    clipId: idOf(a, a.clip),
    set: {
      ...someMixing(a),
      ...someOf(a, {
        name: randomName(a.random),
        inFrame: a.random.integer(1, 30),
        outFrame: a.random.integer(20, 48),
      }),
    },
  }),
  deleteSoundClip: (a) => ({ clipId: idOf(a, a.clip) }),
  updateSoundtrackUse: (a) => ({ set: someMixing(a) }),
};

// Some appear more than once, so that a shot tends to grow and to be painted on.
const NEED_SEQUENCE = [
  'updateSequence',
  'moveSequence',
  'deleteSequence',
  'addDrawing',
  'addDrawing',
] as const;
const NEED_DRAWING = [
  'setHold',
  'updateDrawing',
  'setCel',
  'moveDrawing',
  'deleteDrawing',
  'addLayer',
  'addLayer',
] as const;
const NEED_LAYER = [
  'updateLayer',
  'updateLayer',
  'moveLayer',
  'moveLayer',
  'moveLayer',
  'deleteLayer',
  'deleteLayer',
  'setBitmap',
  'setBitmap',
  'setBitmap',
  'setBitmap',
] as const;
const FOR_SOUND = ['addSoundClip', 'updateSoundtrackUse'] as const;
const NEED_CLIP = ['updateSoundClip', 'updateSoundClip', 'deleteSoundClip'] as const;

const NEED_KEY = ['updateKey', 'updateKey', 'deleteKey'] as const;

function typesForMotion({ camera, sequences }: ShotContent): Step['type'][] {
  const hasKey = camera !== undefined || sequences.some(({ keys }) => keys);
  return [
    'setKey',
    'setKey',
    ...(sequences[0] ? (['updateMotion'] as const) : []),
    ...(hasKey ? NEED_KEY : []),
  ];
}

function randomStep(content: ShotContent, random: Random, slipChance: number): Step {
  const sequence = random.pick(content.sequences);
  const drawing = random.pick(sequence?.drawings ?? []);
  const layer = random.pick(drawing?.layers ?? []);
  const clip = random.pick(content.soundClips);
  const type = random.chance(0.2)
    ? random.pick<Step['type']>([...FOR_SOUND, ...(clip ? NEED_CLIP : []), ...typesForMotion(content)])
    : random.pick<Step['type']>([
        'addSequence',
        ...(sequence ? NEED_SEQUENCE : []),
        ...(drawing ? NEED_DRAWING : []),
        ...(layer ? NEED_LAYER : []),
      ]);
  // A maker is only picked if what it reads is there.
  const author = {
    random,
    slips: () => random.chance(slipChance),
    content,
    sequence,
    drawing,
    layer,
    clip,
  } as Author;
  return { type, ...MAKERS[type](author) } as Step;
}

/**
 * Something that a person looking at `content` might do. It always fits `opSchema`, and usually applies.
 * `slipChance` is that of each detail being stale or wrong. Even at 0, a layer op may ask for a tree that cannot be.
 */
export function randomOp(content: ShotContent, random: Random, slipChance = 0.05): Op {
  if (random.chance(0.85)) return randomStep(content, random, slipChance);
  let current = content;
  const steps = random.list(2, 4, () => {
    const step = randomStep(current, random, slipChance);
    const outcome = applyOp(current, step);
    if (!(outcome instanceof Refusal)) current = outcome.content;
    return step;
  });
  return together(steps);
}
