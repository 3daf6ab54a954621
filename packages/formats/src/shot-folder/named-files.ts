import {
  formatBitmapKey,
  LIMITS,
  pieceIndexAt,
  pieceKey,
  SAMPLE_RATE,
  SAMPLES_IN_PIECE,
  soundKey,
  WAV_CHANNELS_AT,
  WAV_HEADER_BYTES,
  type Sound,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { insidePath, quoted, type FileTree } from '../archive/index.ts';
import { FormatError } from '../shot-document.ts';
import type { StoredSound } from './schema.ts';

const PNG_START = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1');
const MOST_PIECE_BYTES = 2 ** 20;

/** Makes a layer's file a PNG in sRGB, if it is not one. */
export type ConvertImage = (file: Buffer<ArrayBuffer>, path: string) => Promise<Buffer<ArrayBuffer>>;

/** The pixels are left to whoever decodes them, so that a file is read once. */
function checkedPng(png: Buffer, path: string): Buffer {
  if (!png.subarray(0, PNG_START.length).equals(PNG_START))
    throw new FormatError(`${quoted(path)} is not a PNG.`);
  const end = png.lastIndexOf('\0\0\0\0IEND') + 12;
  if (end < 45 || end > png.length) throw new FormatError(`${quoted(path)} is damaged or cut short.`);
  if (Math.max(png.readUInt32BE(16), png.readUInt32BE(20)) > LIMITS.bitmapSidePx) {
    throw new FormatError(
      `A layer is at most ${LIMITS.bitmapSidePx} px a side, and ${quoted(path)} is larger.`,
    );
  }
  return png.subarray(0, end);
}

function checkedPiece(wav: Buffer, samples: number, path: string): Buffer {
  const channels = wav[WAV_CHANNELS_AT];
  const isSound =
    (channels === 1 || channels === 2) &&
    wav.length === WAV_HEADER_BYTES + 2 * channels * samples &&
    wav.toString('latin1', 8, 16) === 'WAVEfmt ' &&
    wav.readUInt32LE(WAV_CHANNELS_AT + 2) === SAMPLE_RATE;
  if (!isSound) throw new FormatError(`The sound ${quoted(path)} is damaged.`);
  return wav;
}

/** Gives a key to each file that a shot folder names, once however often it is named. Reads none until asked. */
export function namedFiles(tree: FileTree) {
  const filmId = randomUUID();
  const keys = new Map<string, string>();
  const sounds = new Map<string, Sound>();
  const readers = new Map<string, () => Promise<Uint8Array>>();

  function requireFile(name: string): string {
    const path = tree.find(name);
    if (path === undefined)
      throw new FormatError(`The shot names the file ${quoted(name)}, which is missing.`);
    return path;
  }

  function bitmapKey(name: string, layerId: string, convert?: ConvertImage): string {
    const path = requireFile(name);
    if (!keys.has(path)) {
      const key = formatBitmapKey({ filmId, layerId, revision: 1 });
      keys.set(path, key);
      readers.set(key, async () => {
        const file = await tree.read(path, LIMITS.bitmapBytes);
        return checkedPng(convert ? await convert(file, path) : file, path);
      });
    }
    return keys.get(path)!;
  }

  function sound({ folder, samples }: StoredSound): Sound {
    const identity = `${samples} ${insidePath(folder)}`;
    if (!sounds.has(identity)) {
      const key = soundKey(filmId, randomUUID());
      sounds.set(identity, { key, samples });
      for (let index = 0; index <= pieceIndexAt(samples - 1); index++) {
        const path = requireFile(pieceKey(folder, index));
        const inPiece = Math.min(SAMPLES_IN_PIECE, samples - index * SAMPLES_IN_PIECE);
        readers.set(pieceKey(key, index), async () =>
          checkedPiece(await tree.read(path, MOST_PIECE_BYTES), inPiece, path),
        );
      }
    }
    return sounds.get(identity)!;
  }

  const readFile = (key: string) =>
    readers.get(key)?.() ?? Promise.reject(new Error(`No file has the key ${key}.`));
  return { filmId, bitmapKey, sound, readFile };
}

export type NamedFiles = ReturnType<typeof namedFiles>;
