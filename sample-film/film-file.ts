import type { BlendMode, Key, PortableProduction } from '@pegbar/model';
import { zipSync, type Zippable } from 'fflate';
import { createHash } from 'node:crypto';
import type { Spot } from './art/geometry.ts';
import { PALETTE } from './art/palette.ts';
import type { Picture } from './art/sheet.ts';
import { wavPiecesOf } from './sound/wav.ts';

export const SAMPLE_FILM = new URL('../apps/server/src/features/imports/sample-film.pegbar', import.meta.url);

// The records of docs/file-formats.md, with pictures and samples in place of the names of their files.

export interface Layer extends Picture {
  readonly name: string;
  readonly visible?: boolean;
  readonly clipped?: boolean;
  readonly blendMode?: BlendMode;
  readonly opacity?: number;
}

export interface Drawing {
  readonly holdFrames: number;
  readonly mark?: 'key' | undefined;
  readonly cel?: string;
  readonly layers: readonly Layer[];
}

export type Keys = readonly Partial<Key>[];

export interface Sequence {
  readonly name: string;
  readonly drawings: readonly Drawing[];
  readonly loop?: boolean;
  readonly guide?: boolean;
  readonly opacity?: number;
  readonly parallax?: number;
  readonly keys?: Keys;
}

export interface Shot {
  readonly name: string;
  readonly production: Omit<PortableProduction, 'dueDate'>;
  readonly camera?: Keys;
  readonly sequences: readonly Sequence[];
  readonly soundtrackUse: { readonly offsetFrames: number };
  readonly notes?: readonly { frame: number; author: string; text: string; drawOver: Picture }[];
}

/** The same file, scaled about its origin and then moved. */
export function placed({ png, transform }: Picture, [x, y]: Spot, scale = 1): Picture {
  const [a = 1, , , d = 1, e = 0, f = 0] = transform.map((value) => value * scale);
  return { png, transform: [a, 0, 0, d, e + x, f + y] };
}

const nameOf = (bytes: NodeJS.ArrayBufferView) => createHash('sha1').update(bytes).digest('hex').slice(0, 8);

/** The bytes of a `.pegbar` file. Files are named by their content, so each is stored once. */
export function packFilm(
  facts: { title: string; width: number; height: number },
  sound: Float32Array,
  shots: readonly Shot[],
): Uint8Array {
  const files: Zippable = {};
  function stored(_key: string, value: unknown): unknown {
    if (value instanceof Float32Array) {
      const folder = `sounds/${nameOf(value)}`;
      for (const [i, wav] of wavPiecesOf(value).entries()) files[`${folder}/${i}.wav`] = wav;
      return { folder, samples: value.length };
    }
    if (!(value instanceof Object && 'png' in value)) return value;
    const { png, ...rest } = value as Picture;
    const file = `pictures/${nameOf(png)}.png`;
    files[file] = png;
    return { ...rest, file };
  }
  function write(path: string, record: object): string {
    files[path] = Buffer.from(JSON.stringify({ version: 1, ...record }, stored));
    return path;
  }
  write('film.json', {
    ...facts,
    palette: Object.entries(PALETTE).map(([name, hex]) => ({ name, hex })),
    soundtrack: { name: 'Soundtrack', sound },
    shots: shots.map((shot, i) => write(`shots/${i + 1}.json`, shot)),
  });
  // A fixed date, so that the same drawings give the same file.
  return zipSync(files, { level: 9, mtime: '2000-01-01T00:00' });
}
