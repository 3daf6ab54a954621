// `npm run prove peers -- [--seed N]`: our files, opened by other programs. It needs Krita, xvfb-run and ImageMagick.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { provePictures } from './exported-pictures.ts';
import { proveLayeredFile } from './layered-files.ts';

const PROOFS: Record<string, (seed: number, folder: string) => Promise<object>> = {
  'Exports in ImageMagick and ffmpeg': provePictures,
  'PSD in Krita': (seed, folder) => proveLayeredFile('psd', seed, folder),
  'OpenRaster in Krita': (seed, folder) => proveLayeredFile('ora', seed, folder),
};

const { seed } = parseArgs({ options: { seed: { type: 'string', default: '0' } } }).values;
if (!/^\d+$/.test(seed)) throw new Error('Give a whole number as --seed.');

for (const [name, prove] of Object.entries(PROOFS)) {
  // After a finding the folder stays, so that its files can be looked at.
  const folder = await mkdtemp(join(tmpdir(), 'pegbar-peers-'));
  console.log(`${name}: no findings`, await prove(Number(seed), folder));
  await rm(folder, { recursive: true });
}
