import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from './file-store.ts';

// A file of any size, kept in the store as a folder of pieces. No transfer is long, and a range reads only its own.

export const PIECE_BYTES = 8 * 2 ** 20;

const keyOf = (folder: string, index: number) => `${folder}/${index}.piece`;

export class MissingPiece extends Error {}

/** Into a folder that was never used. Gives the file's size. */
export async function storePieces(
  files: FileStore,
  folder: string,
  path: string,
  signal: AbortSignal,
): Promise<number> {
  const { size } = await stat(path);
  for (let start = 0; start < size; start += PIECE_BYTES) {
    const piece = await buffer(createReadStream(path, { start, end: start + PIECE_BYTES - 1, signal }));
    await files.putOnce(keyOf(folder, start / PIECE_BYTES), piece);
  }
  return size;
}

export async function hasAllPieces(files: FileStore, folder: string, sizeBytes: number): Promise<boolean> {
  const keys = await Readable.from(files.keysIn(folder)).toArray();
  return keys.length === Math.ceil(sizeBytes / PIECE_BYTES);
}

/** Both ends are included. */
export async function* readPieces(
  files: FileStore,
  folder: string,
  { start, end }: { readonly start: number; readonly end: number },
): AsyncGenerator<Buffer> {
  for (let index = Math.floor(start / PIECE_BYTES); index * PIECE_BYTES <= end; index++) {
    const [piece, offset] = [await files.read(keyOf(folder, index)), index * PIECE_BYTES];
    if (!piece) throw new MissingPiece(`${keyOf(folder, index)} is missing.`);
    yield piece.subarray(Math.max(0, start - offset), end + 1 - offset);
  }
}
