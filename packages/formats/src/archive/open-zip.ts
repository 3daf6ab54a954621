import { LIMITS, safeFileName } from '@pegbar/model';
import { isUtf8 } from 'node:buffer';
import { mkdir, mkdtemp, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';
import type { Entry } from 'yauzl';
import { FormatError } from '../shot-document.ts';
import {
  insidePath,
  isLitter,
  MOST_FILES,
  quoted,
  requireImportableSize,
  sizeLabel,
  treeOf,
  type FileTree,
  type TreeFile,
} from './file-tree.ts';

const UNIX_KIND = { mask: 0o170000, link: 0o120000 };
const FOLDER_NAME = /[/\\]$/;
const UNICODE_NAME_FIELD = 0x7075;
const JAPANESE_WORD = /[\p{sc=Hiragana}\u30a1-\u30fc]|\p{sc=Han}{2}/u;

/** A zip is opened again for each file, so that a tree needs no closing. */
async function open(path: string) {
  const { openPromise } = await import('yauzl');
  return openPromise(path, { lazyEntries: true, autoClose: false, decodeStrings: false });
}

/** macOS writes UTF-8 without saying so, and Windows its own code page: in Japan, where timesheets are made, Shift JIS. */
async function nameOf({ fileNameRaw, extraFields, generalPurposeBitFlag }: Entry): Promise<string> {
  if (!extraFields.some(({ id }) => id === UNICODE_NAME_FIELD)) {
    if (isUtf8(fileNameRaw)) return fileNameRaw.toString();
    const japanese = new TextDecoder('shift_jis').decode(fileNameRaw);
    if (JAPANESE_WORD.test(japanese) && !japanese.includes('\ufffd')) return japanese;
  }
  const { getFileNameLowLevel } = await import('yauzl');
  return getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
}

/** yauzl stops at the first byte beyond the stated size, so an entry cannot be larger than it claims. */
async function* unpack(zipPath: string, entry: Entry, name: string): AsyncGenerator<Buffer> {
  const damaged = `${quoted(name)} in that archive is damaged.`;
  let checksum = 0;
  const zip = await open(zipPath);
  try {
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (cause) {
    throw new FormatError(damaged, { cause });
  } finally {
    zip.close();
  }
  if (checksum !== entry.crc32) throw new FormatError(damaged);
}

function zippedFile(zipPath: string, entry: Entry, name: string): TreeFile {
  if (((entry.externalFileAttributes >>> 16) & UNIX_KIND.mask) === UNIX_KIND.link) {
    throw new FormatError(`${quoted(name)} is a link, which Pegbar does not follow.`);
  }
  if (entry.isEncrypted()) throw new FormatError('That archive has a password. Zip it again without one.');
  if (!entry.canDecodeFileData()) {
    throw new FormatError(
      'That archive is packed in a way that Pegbar cannot read. Zip it again with Deflate.',
    );
  }
  return {
    isLink: false,
    size: () => Promise.resolve(entry.uncompressedSize),
    async read() {
      const chunks: Buffer[] = [];
      for await (const chunk of unpack(zipPath, entry, name)) chunks.push(chunk);
      return Buffer.concat(chunks);
    },
    async onDisk(scratch) {
      const path = join(await mkdtemp(join(scratch, 'unzipped-')), safeFileName(basename(name)));
      await writeFile(path, unpack(zipPath, entry, name));
      return path;
    },
  };
}

async function listZip(path: string): Promise<FileTree> {
  const zip = await open(path);
  try {
    if (zip.entryCount > MOST_FILES) throw new FormatError(`An archive holds at most ${MOST_FILES} files.`);
    const files = new Map<string, TreeFile>();
    let unpackedBytes = 0;
    for await (const entry of zip.eachEntry()) {
      unpackedBytes += entry.uncompressedSize;
      if (unpackedBytes > LIMITS.unpackedBytes) {
        throw new FormatError(`An archive holds at most ${sizeLabel(LIMITS.unpackedBytes)} once unpacked.`);
      }
      const stated = await nameOf(entry);
      if (FOLDER_NAME.test(stated)) continue;
      const name = insidePath(stated);
      if (!isLitter(name)) files.set(name, zippedFile(path, entry, name));
    }
    return treeOf(files);
  } finally {
    zip.close();
  }
}

/** Reads only the zip's list of files, and refuses by that whatever is too large or points elsewhere. */
export async function openZip(path: string): Promise<FileTree> {
  requireImportableSize(basename(path), (await stat(path)).size);
  return listZip(path).catch((cause: unknown) => {
    if (cause instanceof FormatError) throw cause;
    throw new FormatError('That file is damaged, cut short, or not a zip archive.', { cause });
  });
}

/** For our own server's exports, which may be of any size. Still, no file lands outside the folder. */
export async function unpackZip(zipPath: string, folder: string, signal: AbortSignal): Promise<void> {
  const zip = await open(zipPath);
  try {
    for await (const entry of zip.eachEntry()) {
      const name = await nameOf(entry);
      if (FOLDER_NAME.test(name)) continue;
      const path = join(folder, insidePath(name));
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, unpack(zipPath, entry, name), { signal });
    }
  } finally {
    zip.close();
  }
}
