import {
  celOf,
  descendantsOf,
  drawingsIn,
  layersIn,
  pieceIndexAt,
  pieceKey,
  SAMPLES_IN_PIECE,
  type ShotContent,
  type Sound,
} from '@pegbar/model';
import { crc32 } from 'node:zlib';
import type { ShotDocument } from '../shot-document.ts';

const ONE_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);
const HEAD_BYTES = 33;

/** One pixel, with a comment that makes the file its own. */
export function markedPng(mark: string): Buffer {
  const chunk = Buffer.from(`\0\0\0\0tEXtComment\0${mark}\0\0\0\0`);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([ONE_PIXEL.subarray(0, HEAD_BYTES), chunk, ONE_PIXEL.subarray(HEAD_BYTES)]);
}

function markedPiece(mark: string, samples: number): Buffer {
  const wav = Buffer.alloc(44 + 2 * samples, mark);
  wav.write('RIFF\0\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x80\xbb\0\0\0\x77\x01\0\x02\0\x10\0data', 'latin1');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(2 * samples, 40);
  return wav;
}

const piecesOf = ({ key, samples }: Sound) =>
  Array.from({ length: pieceIndexAt(samples - 1) + 1 }, (_, i) => ({
    key: pieceKey(key, i),
    samples: Math.min(SAMPLES_IN_PIECE, samples - i * SAMPLES_IN_PIECE),
  }));

/** A document that has a different file for each key in it. */
export function documentOf(content: ShotContent, fields: Partial<ShotDocument> = {}): ShotDocument {
  const pieces = [...content.soundClips, fields.soundtrack].flatMap((each) =>
    each ? piecesOf(each.sound) : [],
  );
  function readFile(key: string): Promise<Uint8Array> {
    const piece = pieces.find((each) => each.key === key);
    return Promise.resolve(piece ? markedPiece(key, piece.samples) : markedPng(key));
  }
  return { name: 'Shot', width: 1280, height: 720, fps: 24, content, readFile, ...fields };
}

/** All of a document, with places for ids and checksums for keys, so that two can be compared. */
export async function essenceOf(shot: ShotDocument): Promise<unknown> {
  const { content, soundtrack } = shot;
  const sums = new Map<string, unknown>();
  const sumOf = async (key: string) => crc32(await shot.readFile(key));
  for (const { bitmapKey } of layersIn(content.sequences))
    if (bitmapKey) sums.set(bitmapKey, await sumOf(bitmapKey));
  for (const { sound } of [...content.soundClips, ...(soundtrack ? [soundtrack] : [])]) {
    sums.set(sound.key, await Promise.all(piecesOf(sound).map(({ key }) => sumOf(key))));
  }
  const cels = drawingsIn(content.sequences).map(celOf);
  const sequences = content.sequences.map((sequence) => ({
    ...sequence,
    drawings: sequence.drawings.map((drawing) => {
      const layers = descendantsOf(drawing.layers, null);
      const placeOf = (id: string | null) => id && layers.findIndex((layer) => layer.id === id);
      const linked = layers.map((layer) => ({
        ...layer,
        parentGroupId: placeOf(layer.parentGroupId),
        maskOf: placeOf(layer.maskOf),
        conflictOf: placeOf(layer.conflictOf),
      }));
      return { ...drawing, celId: cels.indexOf(celOf(drawing)), layers: linked };
    }),
  }));
  const whole = { ...shot, content: { ...content, cutFrames: content.cutFrames ?? null, sequences } };
  return JSON.parse(JSON.stringify(whole), (field, value) => {
    if (['id', 'order', 'filmId'].includes(field)) return undefined;
    return value && ['key', 'bitmapKey'].includes(field) ? sums.get(value) : value;
  });
}
