import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { insidePath } from './file-tree.ts';

export interface OutputFile {
  /** With `/` between folders. */
  readonly path: string;
  /** A function is called only in its turn, so one file is in memory at a time. Only text is deflated. */
  readonly content: string | Uint8Array | (() => Promise<Uint8Array>) | { readonly copyOf: string };
}

export interface WriteOptions {
  readonly signal?: AbortSignal | undefined;
  readonly onProgress?: ((done: number, total: number) => void) | undefined;
}

async function* bytesOf({ content }: OutputFile): AsyncGenerator<Uint8Array> {
  if (typeof content === 'function') yield await content();
  else if (typeof content === 'string') yield Buffer.from(content);
  else if ('copyOf' in content) yield* createReadStream(content.copyOf) as AsyncIterable<Buffer>;
  else yield content;
}

/** Writes the files in their order. If it fails, no zip is left. */
export async function writeZip(
  outPath: string,
  files: readonly OutputFile[],
  { signal, onProgress }: WriteOptions = {},
): Promise<void> {
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => void output.destroy(error);
  zip.on('error', fail);
  for (const [i, file] of files.entries()) {
    const [path, { content }] = [insidePath(file.path), file];
    if (content instanceof Uint8Array) {
      // With its size up front and no extra field, as the first file of an OpenRaster must be.
      zip.addBuffer(Buffer.from(content), path, { compress: false, forceDosTimestamp: true });
      continue;
    }
    zip.addReadStreamLazy(path, { compress: typeof content === 'string' }, (give) => {
      if (output.destroyed) return;
      onProgress?.(i, files.length);
      give(null, Readable.from(bytesOf(file)).on('error', fail));
    });
  }
  zip.end();
  const written = createWriteStream(outPath);
  const closed = new Promise<void>((resolve) => written.once('close', resolve));
  try {
    await pipeline(output, written, signal ? { signal } : {});
  } catch (error) {
    // Until then, the file may still be about to appear.
    await closed;
    await rm(outPath, { force: true }).catch(() => undefined);
    throw error;
  }
  onProgress?.(files.length, files.length);
}

export async function writeFolder(
  outPath: string,
  files: readonly OutputFile[],
  { signal, onProgress }: WriteOptions = {},
): Promise<void> {
  for (const [i, file] of files.entries()) {
    signal?.throwIfAborted();
    const path = join(outPath, insidePath(file.path));
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytesOf(file));
    onProgress?.(i + 1, files.length);
  }
}
