import { FormatError, type ShotDocument } from '@pegbar/formats';
import {
  framesInSound,
  LIMITS,
  nameFromText,
  pieceKey,
  placeLast,
  soundClipFieldsSchema,
  soundKey,
  WAV_CHANNELS_AT,
  WAV_HEADER_BYTES,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { HttpProblem } from '../../platform/http/problem.ts';
import { decodeSound } from '../sound/decode-sound.ts';
import { stemOf } from './file-kinds.ts';
import type { ReadOptions } from './read-options.ts';
import { scratchFiles } from './scratch-files.ts';

/** Adds the sound in a file to a shot, from its first frame. */
export async function withSound(
  shot: ShotDocument,
  path: string,
  { scratch, ffmpeg, signal }: Pick<ReadOptions, 'scratch' | 'ffmpeg' | 'signal'>,
): Promise<ShotDocument> {
  const { filmId, soundClips } = shot.content;
  if (soundClips.length >= LIMITS.soundClipsInShot) {
    throw new FormatError(`A shot holds at most ${LIMITS.soundClipsInShot} sounds.`);
  }
  const files = scratchFiles(scratch);
  const sound = { key: soundKey(filmId, randomUUID()), samples: 0 };
  let index = 0;
  try {
    for await (const wav of decodeSound(ffmpeg, path, signal)) {
      await files.write(pieceKey(sound.key, index++), wav);
      sound.samples += (wav.length - WAV_HEADER_BYTES) / 2 / wav[WAV_CHANNELS_AT]!;
    }
  } catch (cause) {
    throw cause instanceof HttpProblem && cause.body.status === 422
      ? new FormatError(cause.message, { cause })
      : cause;
  }
  const name = nameFromText(stemOf(path)) ?? 'Sound';
  const clip = soundClipFieldsSchema.parse({
    id: randomUUID(),
    name,
    sound,
    outFrame: framesInSound(sound, shot.fps),
  });
  return {
    ...shot,
    content: {
      ...shot.content,
      soundClips: [...soundClips, { ...clip, order: placeLast(soundClips).order! }],
    },
    readFile: (key) => (files.has(key) ? files.read(key) : shot.readFile(key)),
  };
}
