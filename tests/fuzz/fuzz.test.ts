import { FormatError, type ShotDocument } from '@pegbar/formats';
import { readBrushes } from '@pegbar/formats/brush-tips';
import { readPalette } from '@pegbar/formats/palettes';
import { brushSchema, layersIn, nameSchema, pieceKey, sequenceNodeSchema } from '@pegbar/model';
import { brokenInvariants, Random } from '@pegbar/model/testing';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { pngFlaw } from '../../apps/server/src/features/media/png-check.ts';
import { readInput } from '../../apps/server/src/features/reading/read-input.ts';
import { ffmpegAt } from '../../apps/server/src/platform/ffmpeg.ts';
import { costOf } from '../limits/cost.ts';
import { mutated } from './mutate.ts';
import { BRUSHES, PALETTES, PNGS, shotFiles } from './samples.ts';

const { PEGBAR_SEEDS, PEGBAR_FIRST_SEED = '1' } = process.env;
/** Only the proof measures: a test must not depend on the machine's speed. */
const IS_PROOF = PEGBAR_SEEDS !== undefined;
const SEEDS = Array.from({ length: Number(PEGBAR_SEEDS ?? 8) }, (_, i) => Number(PEGBAR_FIRST_SEED) + i);
const MOST = { cpuMs: 3_000, grownMb: 512 };
/** What a refusal would say if it only passed on a crash. */
const CRASH_WORDS = /Cannot read|is not a function|out of range|\[object|NaN/;

const root = await mkdtemp(join(tmpdir(), 'pegbar-fuzz-'));
afterAll(() => rm(root, { recursive: true, force: true }));

async function checkShot(shot: ShotDocument): Promise<void> {
  const { sequences, soundClips } = shot.content;
  expect(brokenInvariants(shot.content)).toEqual([]);
  nameSchema.parse(shot.name);
  for (const sequence of sequences) sequenceNodeSchema.parse(sequence);
  for (const key of new Set(layersIn(sequences).flatMap(({ bitmapKey }) => bitmapKey ?? [])))
    await shot.readFile(key);
  for (const { sound } of soundClips) await shot.readFile(pieceKey(sound.key, 0));
}

/** Each throws a `FormatError`, or gives something that the rest of Pegbar accepts. */
const READERS = {
  async shot(path: string) {
    const scratch = join(dirname(dirname(path)), 'scratch');
    await mkdir(scratch);
    const { signal } = new AbortController();
    const { documents } = await readInput([path], { scratch, ffmpeg: ffmpegAt('ffmpeg'), signal });
    for (const shot of documents) await checkShot(shot);
  },
  async palette(path: string) {
    for (const { hex, alpha } of (await readPalette(path)).swatches) {
      expect(hex).toMatch(/^#[0-9A-F]{6}$/);
      expect(alpha >= 0 && alpha <= 1).toBe(true);
    }
  },
  async brushes(path: string) {
    for (const { name, settings } of (await readBrushes(path)).brushes) {
      nameSchema.parse(name);
      brushSchema.omit({ tipKey: true }).parse(settings);
    }
  },
  /** What the check lets into a shot, a decoder must be able to draw. */
  async png(path: string) {
    const png = await readFile(path);
    const flaw = await pngFlaw(png);
    if (flaw) throw new FormatError(flaw);
    await sharp(png, { failOn: 'error' }).raw().toBuffer();
  },
};

const SAMPLES = { shot: await shotFiles(root), palette: PALETTES, brushes: BRUSHES, png: PNGS };
const CASES = Object.entries(SAMPLES).flatMap(([kind, files]) =>
  Object.entries(files).map(([name, whole]) => ({
    kind,
    name,
    whole,
    read: READERS[kind as keyof typeof READERS],
  })),
);

test.for(CASES)(
  '$kind: a faulty $name is read or refused',
  { timeout: 900_000 },
  async ({ name, whole, read }) => {
    async function readApart(file: Buffer): Promise<void> {
      const folder = await mkdtemp(join(root, 'case-'));
      await mkdir(join(folder, 'in'));
      await writeFile(join(folder, 'in', name), file);
      await read(join(folder, 'in', name)).finally(() => rm(folder, { recursive: true }));
    }
    await readApart(whole);

    const problems: string[] = [];
    let refused = 0;
    for (const seed of SEEDS) {
      const file = mutated(whole, new Random(seed));
      const { cpuMs, grownMb } = await costOf(() =>
        readApart(file).catch((error: unknown) => {
          if (error instanceof FormatError && !CRASH_WORDS.test(error.message)) refused++;
          else problems.push(`Seed ${seed}: ${String(error).replace(/\s+/g, ' ').slice(0, 300)}`);
        }),
      );
      if (IS_PROOF && (cpuMs > MOST.cpuMs || grownMb > MOST.grownMb))
        problems.push(`Seed ${seed} took ${cpuMs} ms and ${grownMb} MB.`);
    }
    if (IS_PROOF) console.log(`${name}: ${refused} of ${SEEDS.length} refused`);
    expect(problems).toEqual([]);
  },
);
