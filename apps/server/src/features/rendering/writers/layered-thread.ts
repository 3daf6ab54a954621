import { FormatError, type Loss, type ShotDocument } from '@pegbar/formats';
import type { LayerNode } from '@pegbar/model';
import { bitmapKeysIn, type DrawStep, type Size } from '@pegbar/render';
import { parentPort, workerData } from 'node:worker_threads';
import { Easel } from '../painting/easel.ts';
import { DamagedFile, LayerFile, readSetAside } from '../painting/layer-file.ts';
import type { LayerPng } from '../painting/picture.ts';

export interface LayeredWork {
  readonly format: 'psd' | 'ora';
  readonly shot: Omit<ShotDocument, 'readFile'>;
  readonly layers: readonly LayerNode[];
  readonly files: ReadonlyMap<string, LayerPng>;
  readonly outPath: string;
}

export type LayeredOutcome =
  { readonly losses: Loss[] } | { readonly damagedKey: string } | { readonly refusal: string };

const { format, shot, layers, files, outPath } = workerData as LayeredWork;
const stopping = new AbortController();
const easel = new Easel();
let drawing: Promise<unknown> = Promise.resolve();

async function flatten(steps: readonly DrawStep[], { width, height }: Size): Promise<Uint8Array> {
  const picture = { steps, size: { width, height }, transparent: true, encoding: 'rgba' } as const;
  const needed = new Map(bitmapKeysIn(steps).map((key) => [key, files.get(key)!]));
  const painted = drawing.then(() => easel.paint({ picture, files: needed }).finally(() => easel.clear()));
  drawing = painted;
  const outcome = await painted;
  if ('bytes' in outcome) return outcome.bytes;
  throw 'error' in outcome ? outcome.error : new DamagedFile(outcome.damagedKey);
}

function readFile(key: string): Promise<Uint8Array> {
  const png = files.get(key)!;
  return Promise.resolve(typeof png === 'string' ? readSetAside(png) : png);
}

async function write(): Promise<LayeredOutcome> {
  const writeFormat =
    format === 'psd'
      ? (await import('@pegbar/formats/psd')).writePsd
      : (await import('@pegbar/formats/openraster')).writeOpenRaster;
  const document = { ...shot, readFile };
  try {
    // Hidden layers are written too, and they are never drawn.
    for (const [key, bytes] of files) new LayerFile(key, bytes).release();
    return { losses: await writeFormat(document, { layers }, { flatten, outPath, signal: stopping.signal }) };
  } catch (error) {
    if (error instanceof DamagedFile) return { damagedKey: error.key };
    if (error instanceof FormatError) return { refusal: error.message };
    throw error;
  }
}

parentPort!.once('message', () => stopping.abort());
parentPort!.postMessage(await write());
parentPort!.close();
