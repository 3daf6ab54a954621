import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { layersIn, type LayerNode } from '@pegbar/model';
import { brokenInvariants } from '@pegbar/model/testing';
import { expect, onTestFinished } from 'vitest';
import { FormatError } from '../../shot-document.ts';
import { decodeBitmap } from '../bitmap.ts';
import type { LayeredImport } from '../stack-document.ts';

type Reader = (path: string, scratch: string) => Promise<LayeredImport>;

/** A folder that lasts as long as the test. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'pegbar-layered-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

function saved(file: Uint8Array): string {
  const path = join(scratchFolder(), 'Cut 1.file');
  writeFileSync(path, file);
  return path;
}

export async function imported(read: Reader, file: Uint8Array) {
  const { document, losses } = await read(saved(file), scratchFolder());
  expect(brokenInvariants(document.content)).toEqual([]);
  const layers = layersIn(document.content.sequences);
  const layer = (name: string) => layers.find((each) => each.name === name)!;
  const bitmapOf = async ({ bitmapKey, transform }: LayerNode) =>
    decodeBitmap(await document.readFile(bitmapKey!), transform[4], transform[5]);

  /** At a place on the canvas. */
  async function pixel(name: string, x: number, y: number): Promise<number[]> {
    const bitmap = await bitmapOf(layer(name));
    const [u, v] = [x - bitmap.x, y - bitmap.y];
    if (u < 0 || v < 0 || u >= bitmap.width || v >= bitmap.height) return [0, 0, 0, 0];
    const at = (v * bitmap.width + u) * 4;
    return [...bitmap.data.subarray(at, at + 4)];
  }

  return {
    document,
    layers,
    layer,
    pixel,
    bitmap: (name: string) => bitmapOf(layer(name)),
    /** Along the canvas's top row. */
    alphas: (name: string) =>
      Promise.all(Array.from({ length: document.width }, async (_, x) => (await pixel(name, x, 0))[3])),
    losses: losses.map(({ where, message }) => `${where}: ${message}`),
  };
}

/** The message that a file is refused with, before anything of it is written. */
export async function refusal(read: Reader, file: Uint8Array): Promise<string> {
  const scratch = scratchFolder();
  const error: unknown = await read(saved(file), scratch).catch((thrown: unknown) => thrown);
  expect(error).toBeInstanceOf(FormatError);
  expect(readdirSync(scratch)).toEqual([]);
  return (error as FormatError).message;
}
