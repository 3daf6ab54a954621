import { FormatError } from '@pegbar/formats';
import { writeZip } from '@pegbar/formats/archive';
import { layersIn } from '@pegbar/model';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createJobs } from '../../platform/jobs.ts';
import { readLayered } from './read-layered.ts';

test('a layered file is read, refused or cancelled on a thread', async () => {
  const [scratch, jobs] = [await mkdtemp(join(tmpdir(), 'pegbar-layered-')), createJobs({ threads: 1 })];
  onTestFinished(() => jobs.close().then(() => rm(scratch, { recursive: true })));
  const [path, cancelling] = [join(scratch, 'dot.ora'), new AbortController()];
  const dot = await sharp({ create: { width: 1, height: 1, channels: 4, background: 'red' } })
    .png()
    .toBuffer();
  const xml = '<image w="2" h="2"><stack><layer src="dot.png"/></stack></image>';
  await writeZip(path, [
    { path: 'stack.xml', content: xml },
    { path: 'dot.png', content: dot },
  ]);
  const read = (kind: 'psd' | 'ora') =>
    readLayered(path, kind, 'Dot', { scratch, jobs, signal: cancelling.signal });

  const [document] = (await read('ora')).documents;
  const png = await document!.readFile(layersIn(document!.content.sequences)[0]!.bitmapKey!);
  expect([document!.name, ...(await sharp(png).raw().toBuffer())]).toEqual(['Dot', 255, 0, 0, 255]);
  await expect(read('psd')).rejects.toBeInstanceOf(FormatError);

  const cancelled = read('ora');
  cancelling.abort();
  await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });
});
