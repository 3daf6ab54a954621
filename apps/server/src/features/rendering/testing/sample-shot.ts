import type { ShotDocument } from '@pegbar/formats';
import {
  emptyContent,
  formatBitmapKey,
  framesInSound,
  newDrawing,
  newLayer,
  newSequence,
  pieceKey,
  SAMPLE_RATE,
  SAMPLES_IN_PIECE,
  soundKey,
  withOrders,
  type DrawingFields,
  type LayerNode,
  type SoundClipFields,
} from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { makeWav } from '../../../testing/sound-files.ts';

// A shot whose every pixel is known without the compositor. On the left, "Back" shows three solid drawings and then
// ends. On the right, "Loop" repeats two that fade from solid at the top to clear at the bottom. "Guide" is all black.

type Rgb = readonly [number, number, number];

const BLUE: Rgb = [58, 123, 213];
const RED: Rgb = [220, 40, 30];
const GREEN: Rgb = [20, 180, 70];
const AMBER: Rgb = [250, 170, 10];
const VIOLET: Rgb = [110, 20, 160];
const BACK = [BLUE, BLUE, BLUE, RED, GREEN, GREEN, GREEN, GREEN];
const LOOP = [AMBER, VIOLET, VIOLET];
export const SAMPLE_FRAMES = 11;
const FILM_ID = randomUUID();
const CLEAR = [0, 0, 0, 0];

function pixelsOf({ width, height }: Size, left: Rgb | undefined, right: Rgb | undefined): Buffer {
  const pixels = Buffer.alloc(4 * width * height);
  const middle = 4 * Math.ceil(width / 2);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(4 * width * y, 4 * width * (y + 1));
    const alpha = Math.round(255 * (1 - y / height));
    row.fill(Uint8Array.from(left ? [...left, 255] : CLEAR), 0, middle);
    row.fill(Uint8Array.from(right ? [...right, alpha] : CLEAR), middle);
  }
  return pixels;
}

/** Straight-alpha RGBA, without the guide. */
export function sampleFrame(size: Size, frame: number, only?: 'Back' | 'Loop'): Buffer {
  const [left, right] = [BACK[frame - 1], LOOP[(frame - 1) % LOOP.length]];
  return pixelsOf(size, only === 'Loop' ? undefined : left, only === 'Back' ? undefined : right);
}

/** A rising tone, so that no stretch of it is like another. */
export const sampleSound = (sample: number) => 0.4 * Math.sin(sample / 40 + (sample / 2_000) ** 2);

export interface SampleShot extends ShotDocument {
  readonly files: Map<string, Uint8Array>;
  /** The keys that have been read, in order. */
  readonly reads: string[];
}

function sequence(name: string, drawings: (DrawingFields & { layers: LayerNode[] })[], fields = {}) {
  return { ...newSequence({ id: randomUUID(), name, ...fields }), drawings: withOrders(drawings) };
}

export async function sampleShot(size: Size, fields: Partial<ShotDocument> = {}): Promise<SampleShot> {
  const [files, reads] = [new Map<string, Uint8Array>(), [] as string[]];
  async function drawn(name: string, holdFrames: number, left?: Rgb, right?: Rgb) {
    const bitmapKey = formatBitmapKey({ filmId: FILM_ID, layerId: randomUUID(), revision: 1 });
    files.set(
      bitmapKey,
      await sharp(pixelsOf(size, left, right), { raw: { ...size, channels: 4 } })
        .png()
        .toBuffer(),
    );
    const layers = withOrders([newLayer({ id: randomUUID(), name, bitmapKey })]);
    return { ...newDrawing({ id: randomUUID(), holdFrames }), layers };
  }
  const sequences = withOrders([
    sequence('Back', [
      await drawn('Blue', 3, BLUE),
      await drawn('Red', 1, RED),
      await drawn('Green', 4, GREEN),
    ]),
    sequence(
      'Loop',
      [await drawn('Amber', 1, undefined, AMBER), await drawn('Violet', 2, undefined, VIOLET)],
      { loop: true },
    ),
    sequence('Guide', [await drawn('Black', 2, [0, 0, 0])], { guide: true }),
  ]);
  function readFile(key: string) {
    reads.push(key);
    return Promise.resolve(files.get(key)!);
  }
  return {
    name: 'Sample',
    ...size,
    fps: 24,
    content: { ...emptyContent(FILM_ID), sequences, cutFrames: SAMPLE_FRAMES },
    readFile,
    files,
    reads,
    ...fields,
  };
}

/** Six seconds of `sampleSound`, which is two pieces, stored with the shot. */
export function addSampleSound({ files }: SampleShot) {
  const sound = { key: soundKey(FILM_ID, randomUUID()), samples: 6 * SAMPLE_RATE };
  for (const [index, seconds] of [5, 1].entries()) {
    const valueAt = (sample: number) => sampleSound(index * SAMPLES_IN_PIECE + sample);
    files.set(pieceKey(sound.key, index), makeWav({ seconds, valueAt }));
  }
  return sound;
}

export function withSampleClip(document: SampleShot, fields: Partial<SoundClipFields> = {}): SampleShot {
  const sound = addSampleSound(document);
  const whole = {
    offsetFrames: 0,
    inFrame: 1,
    outFrame: framesInSound(sound, document.fps),
    muted: false,
    level: 1,
  };
  const clip = { id: randomUUID(), name: 'Tone', order: 'a0', sound, ...whole, ...fields };
  return {
    ...document,
    content: { ...document.content, soundClips: [...document.content.soundClips, clip] },
  };
}
