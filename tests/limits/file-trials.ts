import { FormatError } from '@pegbar/formats';
import { openZip } from '@pegbar/formats/archive';
import { readBrushes } from '@pegbar/formats/brush-tips';
import { readPalette } from '@pegbar/formats/palettes';
import { LIMITS, SOCKET_MESSAGE_BYTES } from '@pegbar/model';
import { zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { pngChunk } from '../../apps/server/src/features/images/png-tags.ts';
import { makePng } from '../../apps/server/src/testing/png.ts';
import { openSocket } from '../../apps/server/src/testing/socket-client.ts';
import { makeWav } from '../../apps/server/src/testing/sound-files.ts';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import { BRUSHES, PALETTES, shotFiles } from '../fuzz/samples.ts';
import { sendLarge } from './send-large.ts';
import { asking, type Attempt, type Scene, type Trial } from './trial.ts';

const CHUNK_FRAME_BYTES = 12;
const MESSAGE_TOO_BIG = 1009;

/** A whole PNG, padded by a chunk that readers pass over. */
function pngOfLength(bytes: number): Buffer<ArrayBuffer> {
  const png = makePng();
  const padding = pngChunk('paDd', Buffer.alloc(bytes - png.length - CHUNK_FRAME_BYTES));
  return Buffer.concat([png.subarray(0, -CHUNK_FRAME_BYTES), padding, png.subarray(-CHUNK_FRAME_BYTES)]);
}

/** The start of a WAV whose last chunk, which readers pass over, takes it to that length. */
function wavPaddedTo(bytes: number): Buffer {
  const wav = Buffer.concat([makeWav({ seconds: 1, valueAt: () => 0 }), Buffer.from('JUNK....')]);
  wav.writeUInt32LE(bytes - 8, 4);
  wav.writeUInt32LE(bytes - wav.length, wav.length - 4);
  return wav;
}

/** Zeros follow the content, and take no room on the disk. */
async function fileOfLength(name: string, content: Uint8Array, bytes = content.length): Promise<string> {
  const path = join(await tempFolder(), name);
  await writeFile(path, content);
  await truncate(path, bytes);
  return path;
}

const reading =
  (read: () => Promise<unknown>): Attempt =>
  () =>
    read().then(
      () => undefined,
      (error: unknown) => {
        if (error instanceof FormatError) return error.message;
        throw error;
      },
    );

/** Its directory says that it unpacks to so many bytes. */
function zipClaiming(bytes: number): Buffer {
  const parts = [2 ** 31, bytes - 2 ** 31];
  const zip = Buffer.from(zipSync({ a: Buffer.alloc(99), b: Buffer.alloc(99) }));
  let at = 0;
  for (const size of parts) {
    at = zip.indexOf('PK\x01\x02', at + 1);
    zip.writeUInt32LE(size, at + 24);
  }
  return zip;
}

const putLayer = ({ upload, shot }: Scene, png: Buffer) =>
  asking(() => upload('PUT', `/media/${shot.picture(1).bitmapKey}`, png as Buffer<ArrayBuffer>, 'image/png'));
const putTip = ({ upload, admin }: Scene, png: Buffer) =>
  asking(() =>
    upload(
      'PUT',
      `/media/users/${admin.user.id}/tips/${randomUUID()}.png`,
      png as Buffer<ArrayBuffer>,
      'image/png',
    ),
  );
const convert = ({ upload }: Scene, file: Buffer) =>
  asking(() => upload('POST', '/images/convert', file as Buffer<ArrayBuffer>));
const addSound = ({ upload, shot }: Scene, file: Blob) =>
  asking(() => upload('POST', `/films/${shot.filmId}/sounds`, file));

export const FILE_TRIALS: Trial[] = [
  {
    what: 'side of a layer',
    most: LIMITS.bitmapSidePx,
    prepare: (scene, side) => putLayer(scene, makePng({ width: side, height: side })),
  },
  {
    what: 'bytes of a layer',
    most: LIMITS.bitmapBytes,
    words: '64 MB',
    prepare: (scene, bytes) => putLayer(scene, pngOfLength(bytes)),
  },
  {
    what: 'side of a brush tip',
    most: LIMITS.tipSidePx,
    prepare: (scene, side) => putTip(scene, makePng({ width: side, height: side })),
  },
  {
    what: 'bytes of a brush tip',
    most: LIMITS.tipBytes,
    words: '8 MB',
    prepare: (scene, bytes) => putTip(scene, pngOfLength(bytes)),
  },
  {
    what: 'megapixels of an image',
    most: LIMITS.importedImageMegapixels,
    async prepare(scene, megapixels) {
      const create = { width: 20_000, height: 50 * megapixels, channels: 3, background: 'grey' } as const;
      return convert(scene, await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());
    },
  },
  {
    what: 'side of an image',
    most: LIMITS.importedImageSidePx,
    prepare: (scene, width) => convert(scene, makePng({ width })),
  },
  {
    what: 'bytes of an image',
    most: LIMITS.importedImageBytes,
    words: '128 MB',
    prepare: (scene, bytes) => convert(scene, Buffer.concat([makePng()], bytes)),
  },
  {
    what: 'minutes of a sound',
    most: LIMITS.soundMinutes,
    prepare: (scene, minutes) =>
      addSound(scene, new Blob([makeWav({ seconds: 60 * minutes, sampleRate: 8_000, valueAt: () => 0 })])),
  },
  {
    what: 'bytes of a sound',
    most: LIMITS.importedSoundBytes,
    words: '1024 MB',
    prepare: (scene, bytes) =>
      sendLarge(scene, `/films/${scene.shot.filmId}/sounds`, { start: wavPaddedTo(bytes), bytes }),
  },
  {
    what: 'bytes of an imported file',
    most: LIMITS.importedFileBytes,
    words: '1 GB',
    isCountedAsItArrives: true,
    async prepare(scene, bytes) {
      const start = (await shotFiles(await tempFolder()))['a.psd']!;
      return sendLarge(scene, `/films/${scene.shot.filmId}/shots/import`, { start, bytes, name: 'a.psd' });
    },
  },
  {
    what: 'bytes of an archive, unpacked',
    most: LIMITS.unpackedBytes,
    words: '4 GB',
    async prepare(_, bytes) {
      const path = await fileOfLength('a.zip', zipClaiming(bytes));
      return reading(() => openZip(path));
    },
  },
  {
    what: 'bytes of a palette',
    most: LIMITS.paletteFileBytes,
    words: '4 MB',
    async prepare(_, bytes) {
      const path = await fileOfLength(
        'a.gpl',
        Buffer.alloc(bytes, '\n').fill(PALETTES['a.gpl'], 0, PALETTES['a.gpl'].length),
      );
      return reading(() => readPalette(path));
    },
  },
  {
    what: 'bytes of a file of brushes',
    most: LIMITS.brushFileBytes,
    words: '256 MB',
    async prepare(_, bytes) {
      const path = await fileOfLength('a.gbr', BRUSHES['grey.gbr'], bytes);
      return reading(() => readBrushes(path));
    },
  },
  {
    what: 'bytes of a socket message',
    most: SOCKET_MESSAGE_BYTES,
    words: `closed with ${MESSAGE_TOO_BIG}`,
    async prepare({ server, admin, shot }, bytes) {
      const { socket, next, settle } = await openSocket(server, `/ws/films/${shot.filmId}`, admin.token);
      await settle();
      return () => {
        socket.send(JSON.stringify({ type: 'ping' }).padEnd(bytes));
        return next('pong').then(() => undefined, String);
      };
    },
  },
];
