import { LIMITS } from '../limits.ts';
import { newDrawing, newLayer, newSequence } from '../new-records.ts';
import type { NewDrawing, NewSequence } from '../ops/op.ts';
import { nextBitmapKey, NO_PICTURE, type Picture } from '../picture.ts';
import { EASINGS, type Key } from '../records/motion.ts';
import type { LayerFields } from '../records/shot.ts';
import { soundClipFieldsSchema, type SoundClipFields } from '../records/sound.ts';
import { soundKey } from '../sound-files.ts';
import type { Random } from './random.ts';

export function randomName(random: Random): string {
  return random.pick([
    'Line',
    'Colour',
    'Rough 2',
    '背景',
    'ظل',
    '<b>"Shade"</b>',
    '🎬'.repeat(LIMITS.nameCharacters),
  ]);
}

export function randomHold(random: Random): number {
  return random.pick([1, 2, 2, 3, 12, LIMITS.holdFrames]);
}

/** It names a file that does not exist. */
export function randomPicture(
  random: Random,
  filmId: string,
  layerId: string,
  previous = NO_PICTURE,
): Picture {
  return {
    bitmapKey: nextBitmapKey(filmId, layerId, previous, random.fraction()),
    transform: [1, 0, 0, 1, random.integer(-50, 1200), random.integer(-50, 700)],
  };
}

export function randomLayer(random: Random, filmId: string, kind: LayerFields['kind']): LayerFields {
  const id = random.id();
  const picture = kind !== 'group' && random.chance(0.5) ? randomPicture(random, filmId, id) : NO_PICTURE;
  return newLayer({ id, kind, name: randomName(random), clipped: random.chance(0.15), ...picture });
}

function randomLayers(random: Random, filmId: string, parentGroupId: string | null): LayerFields[] {
  return random
    .list(1, 2, () => {
      const kind = random.pick(['paint', 'paint', 'image', 'group'] as const);
      const layer = { ...randomLayer(random, filmId, kind), parentGroupId };
      const contents = kind === 'group' ? randomLayers(random, filmId, layer.id) : [];
      const mask = { ...randomLayer(random, filmId, 'paint'), parentGroupId, maskOf: layer.id };
      return [layer, ...contents, ...(random.chance(0.3) ? [mask] : [])];
    })
    .flat();
}

export function randomDrawing(random: Random, filmId: string): NewDrawing {
  return newDrawing({ id: random.id(), holdFrames: randomHold(random) }, randomLayers(random, filmId, null));
}

export function randomKey(random: Random): Key {
  return {
    frame: random.integer(1, 12),
    x: random.integer(-400, 400) / 4,
    y: random.integer(-100, 100),
    scale: random.pick([0.5, 1, 1.25]),
    rotation: random.pick([0, 30, -400]),
    opacity: random.fraction(),
    easing: random.pick(EASINGS),
  };
}

/** It names a sound that does not exist. */
export function randomSoundClip(random: Random, filmId: string): SoundClipFields {
  const sound = { key: soundKey(filmId, random.id()), samples: 96_000 };
  return soundClipFieldsSchema.parse({ id: random.id(), name: randomName(random), sound, outFrame: 48 });
}

export function randomSequence(random: Random, filmId: string): NewSequence {
  const drawings = random.list(1, 2, () => randomDrawing(random, filmId));
  return newSequence({ id: random.id(), name: randomName(random), loop: random.chance(0.2) }, drawings);
}
