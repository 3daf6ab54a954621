import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { entries, type ReadEntry } from 'tar';
import { codeOf, OperatorError } from '../../platform/errors.ts';
import {
  anyManifestSchema,
  ARCHIVE_END,
  BLOCK_BYTES,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  manifestSchema,
  type Manifest,
} from './archive-format.ts';

const MANIFEST_BYTES = 64 * 1024;
const CHUNK_BYTES = 256 * 1024;
const GZIP_START = Buffer.of(0x1f, 0x8b);

/** Its message ends the sentence "The backup … is damaged: ". */
export class ArchiveDamage extends Error {}
export const cutShort = () => new ArchiveDamage('it is cut short');

export interface Archive {
  readonly manifest: Manifest;
  /** Nothing after the last entry. */
  next(): Promise<ReadEntry | undefined>;
}

const isTarError = (error: unknown) => error instanceof Error && 'tarCode' in error;

async function readManifest(file: string, next: Archive['next']): Promise<Manifest> {
  let found: unknown;
  try {
    const entry = await next();
    if (entry?.path === MANIFEST_ENTRY && entry.size <= MANIFEST_BYTES)
      found = JSON.parse(await entry.text());
  } catch (error) {
    if (!isTarError(error) && !(error instanceof SyntaxError)) throw error;
  }
  const { data } = anyManifestSchema.safeParse(found);
  if (!data) throw new OperatorError(`${file} is not a Pegbar backup.`);
  if (data.pegbarBackup > FORMAT_VERSION) {
    throw new OperatorError(`${file} was made by a newer version of Pegbar; upgrade Pegbar to open it.`);
  }
  const manifest = manifestSchema.safeParse(found).data;
  if (!manifest) throw new ArchiveDamage('its manifest is incomplete');
  return manifest;
}

/** Finds a copy that broke off before hours go into unpacking it. A pipe or a gzip file shows that only at its end. */
export async function requireWholeEnd(file: string): Promise<void> {
  const stats = await stat(file);
  if (!stats.isFile()) return;
  const handle = await open(file);
  const bytesAt = async (position: number, { length }: Buffer) =>
    (await handle.read(Buffer.alloc(length, 1), 0, length, Math.max(0, position))).buffer;
  try {
    if (GZIP_START.equals(await bytesAt(0, GZIP_START))) return;
    const end = await bytesAt(stats.size - ARCHIVE_END.length, ARCHIVE_END);
    if (stats.size % BLOCK_BYTES !== 0 || !ARCHIVE_END.equals(end)) throw cutShort();
  } finally {
    await handle.close();
  }
}

export async function readArchive<Result>(
  file: string,
  use: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const input = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  const reader = entries(input, { strict: true });
  const next = async () => (await reader.next()).value;
  try {
    return await use({ manifest: await readManifest(file, next), next });
  } catch (error) {
    if (error instanceof ArchiveDamage || isTarError(error)) {
      const how = error instanceof ArchiveDamage ? error.message : 'it is cut short, or a header is broken';
      throw new OperatorError(`The backup ${file} is damaged: ${how}.`);
    }
    if (error === input.errored) {
      throw new OperatorError(
        codeOf(error) === 'ENOENT' ? `There is no file ${file}.` : `Cannot read ${file} (${codeOf(error)}).`,
      );
    }
    throw error;
  } finally {
    input.destroy();
  }
}
