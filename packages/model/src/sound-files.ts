import { z } from 'zod';
import { UUID_PATTERN } from './fields.ts';
import { LIMITS } from './limits.ts';

// A stored sound is a row of short WAV files, its pieces: 16-bit, 48 kHz, mono or stereo. Plain samples have no
// encoder delay and need no decoder, and a shot fetches only the pieces that it plays. The files never change.

export const SAMPLE_RATE = 48_000;
/** Every piece but the last holds this many. */
export const SAMPLES_IN_PIECE = 5 * SAMPLE_RATE;
export const WAV_HEADER_BYTES = 44;
/** The peaks file has one byte, the loudest value from 0 to 255, for each run of this many: 8 to a frame. */
export const SAMPLES_IN_PEAK = 250;

const SOUND_KEY = new RegExp(`^films/${UUID_PATTERN}/sounds/${UUID_PATTERN}$`);

/** `POST /films/{id}/sounds` answers with one. `key` is the folder of its files. */
export const soundSchema = z.object({
  key: z.string().regex(SOUND_KEY, 'Use the form films/{filmId}/sounds/{soundId}.'),
  samples: z
    .int()
    .min(1)
    .max(LIMITS.soundMinutes * 60 * SAMPLE_RATE),
});
export type Sound = z.infer<typeof soundSchema>;

export const soundKey = (filmId: string, soundId: string) => `films/${filmId}/sounds/${soundId}`;
export const pieceKey = (key: string, index: number) => `${key}/${index}.wav`;
export const peaksKey = (key: string) => `${key}/peaks.bin`;

export function isSoundOfFilm({ key }: Sound, filmId: string): boolean {
  return key.startsWith(soundKey(filmId, ''));
}

export function pieceIndexAt(sample: number): number {
  return Math.floor(sample / SAMPLES_IN_PIECE);
}

/** How many samples these frames last. */
export function samplesInFrames(frames: number, fps: number): number {
  return Math.round((frames * SAMPLE_RATE) / fps);
}

/** A last frame that is partly silent counts. */
export function framesInSound({ samples }: Sound, fps: number): number {
  return Math.ceil((samples * fps) / SAMPLE_RATE);
}

export interface Piece {
  readonly channels: number;
  /** Interleaved. */
  readonly values: Int16Array;
}

/** Where a WAV file whose format chunk comes first, as ours and ffmpeg's does, says how many channels it has. */
export const WAV_CHANNELS_AT = 22;

export function readPiece(wav: Uint8Array): Piece {
  // Copied, since 16-bit values must start at an even address.
  const { buffer } = new Uint8Array(wav.subarray(WAV_HEADER_BYTES));
  return { channels: wav[WAV_CHANNELS_AT]!, values: new Int16Array(buffer) };
}
