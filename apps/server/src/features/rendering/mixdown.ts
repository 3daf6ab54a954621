import {
  isAudible,
  mixFrames,
  piecesWithin,
  readPiece,
  SAMPLE_RATE,
  samplesInFrames,
  tracksOf,
  WAV_HEADER_BYTES,
  type Piece,
  type SoundTrack,
  type Stereo,
} from '@pegbar/model';
import { writeFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { framesIn, lengthOf } from './cuts.ts';
import type { Cut } from './export-job.ts';

const FRAMES_IN_BLOCK = 24;
const FULL_SCALE = 2 ** 15;
const CHANNELS = 2;
const BYTES_IN_SAMPLE = 2 * CHANNELS;

/** How ffmpeg reads what `mixdown` gives. */
export const MIXDOWN_INPUT = [
  '-f',
  's16le',
  '-ar',
  String(SAMPLE_RATE),
  '-ac',
  String(CHANNELS),
  '-i',
  'pipe:0',
];

export function tracksHeardIn(cut: Cut): SoundTrack[] {
  const { content, soundtrack = null, fps } = cut.document;
  return tracksOf(content, { soundtrack, placeFrames: 0 }, fps).filter(
    (track) => isAudible(track) && piecesWithin(track, cut, fps).length > 0,
  );
}

export const hasSound = (cut: Cut) => tracksHeardIn(cut).length > 0;

function interleaved([left, right]: Stereo, samples: number): Uint8Array {
  const values = new Int16Array(samples * CHANNELS);
  const valueOf = (level = 0) =>
    Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, Math.round(level * FULL_SCALE)));
  for (let i = 0; i < samples; i++) {
    const at = Math.min(i, left.length - 1);
    values[2 * i] = valueOf(left[at]);
    values[2 * i + 1] = valueOf(right[at]);
  }
  return new Uint8Array(values.buffer);
}

/** The cuts' sound, end to end and exactly as long as their frames, as 16-bit stereo. */
export async function* mixdown(cuts: readonly Cut[]): AsyncGenerator<Uint8Array> {
  let [framesDone, pieces] = [0, new Map<string, Piece>()];
  for (const cut of cuts) {
    const [{ document }, tracks] = [cut, tracksHeardIn(cut)];
    const { fps } = document;
    for (let first = cut.first; first <= cut.last; first += FRAMES_IN_BLOCK) {
      const block = { first, last: Math.min(cut.last, first + FRAMES_IN_BLOCK - 1) };
      const needed = new Map<string, Piece>();
      for (const key of tracks.flatMap((track) => piecesWithin(track, block, fps))) {
        needed.set(key, needed.get(key) ?? pieces.get(key) ?? readPiece(await document.readFile(key)));
      }
      pieces = needed;
      const frames = Array.from({ length: lengthOf(block) }, (_, i) => first + i);
      // At a rate that does not divide the samples, a block is a sample longer or shorter, so that no error adds up.
      const samples = samplesInFrames(framesDone + frames.length, fps) - samplesInFrames(framesDone, fps);
      framesDone += frames.length;
      yield interleaved(mixFrames({ tracks, pieceOf: (key) => needed.get(key), fps }, frames), samples);
      await setImmediate();
    }
  }
}

function wavHeader(samples: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples * BYTES_IN_SAMPLE, 4);
  header.write('WAVEfmt \x10\0\0\0\x01\0', 8, 'latin1');
  header.writeUInt16LE(CHANNELS, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_IN_SAMPLE, 28);
  header.writeUInt16LE(BYTES_IN_SAMPLE, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples * BYTES_IN_SAMPLE, 40);
  return header;
}

export function writeWav(path: string, cut: Cut, signal: AbortSignal): Promise<void> {
  async function* wav() {
    yield wavHeader(samplesInFrames(framesIn([cut]), cut.document.fps));
    yield* mixdown([cut]);
  }
  return writeFile(path, wav(), { signal });
}
