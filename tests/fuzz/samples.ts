import { writeZip } from '@pegbar/formats/archive';
import { pegbarFiles } from '@pegbar/formats/shot-folder';
import { timesheetOf } from '@pegbar/formats/timesheet';
import { Random, randomContent } from '@pegbar/model/testing';
import { randomLayers } from '@pegbar/render/testing';
import { zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { makePng } from '../../apps/server/src/testing/png.ts';
import { makeWav } from '../../apps/server/src/testing/sound-files.ts';
import { documentOf } from '../../packages/formats/src/testing/stored-shots.ts';
import { pictureOf, writeAs, type Format } from '../layered/documents.ts';

const words = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer).swap16();
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer).swap32();
const wide = (text: string) => Buffer.from(`${text}\0`, 'utf16le').swap16();
const joined = (...parts: (string | Buffer)[]) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const sized = (kind: number, body: Buffer) => joined(words(kind, 0, body.length), body);
const RED = words(0, 0xffff, 0, 0, 0);

export const PALETTES = {
  'a.gpl': joined('GIMP Palette\nName: Sky\nChannels: RGBA\n58 123 213 255 Noon\n0 0 0 128 Glass\n'),
  'a.hex': joined('3a7bd5 Sky\n#ABC\n#ff000080\n'),
  'a.ase': joined(
    'ASEF',
    words(1, 0, 0, 2),
    ...['RGB ', 'LAB '].map((model) =>
      sized(1, joined(words(4), wide('Red'), model, longs(0x3f000000, 0x3f800000, 0), words(2))),
    ),
  ),
  'a.aco': joined(
    words(1, 1),
    RED,
    words(2, 2),
    RED,
    words(0, 4),
    wide('Red'),
    words(7, 5_000, 9, 9, 0, 0, 2),
    wide('L'),
  ),
  'a.swatches': Buffer.from(
    zipSync({
      'Swatches.json': joined('{"swatches":[null,{"hue":0.5,"saturation":1,"brightness":1,"alpha":1}]}'),
    }),
  ),
};

export const BRUSHES = {
  'grey.gbr': joined(longs(33, 2, 2, 2, 1), 'GIMP', longs(35), 'Leaf\0', Buffer.alloc(4, 200)),
  'colour.gbr': joined(longs(33, 2, 2, 2, 4), 'GIMP', longs(35), 'Leaf\0', Buffer.alloc(16, 200)),
  'a.abr': joined(
    words(1, 2),
    sized(1, words(0, 0, 10, 30, 50, 45, 0)),
    sized(2, joined(words(0, 0, 60), Buffer.alloc(9), longs(0, 0, 1, 2), words(8), Buffer.of(0, 7, 255))),
  ),
};

export const PNGS = {
  'plain.png': makePng(),
  'interlaced.png': await sharp(makePng({ width: 9, height: 9 }))
    .png({ progressive: true })
    .toBuffer(),
  'paletted.png': await sharp(makePng({ width: 9, height: 9 }))
    .png({ palette: true })
    .toBuffer(),
};

/** Files of every kind that becomes a shot, written by our own writers in `folder`. */
export async function shotFiles(folder: string): Promise<Record<string, Buffer>> {
  const shotOf = (seed: number) => {
    const made = randomContent(new Random(seed), 30);
    const soundClips = made.soundClips.map((clip) => ({ ...clip, sound: { ...clip.sound, samples: 480 } }));
    return documentOf({ ...made, soundClips }, { width: 16, height: 16 });
  };
  async function written(name: string, write: (path: string) => Promise<unknown>): Promise<Buffer> {
    await write(join(folder, name));
    return readFile(join(folder, name));
  }
  const layered = (format: Format) =>
    written(`a.${format}`, (path) =>
      writeAs(format, pictureOf(randomLayers(4), { width: 16, height: 16 }), path),
    );
  const film = { title: 'Film', width: 16, height: 16, palette: [{ name: 'Sky', hex: '#3A7BD5', alpha: 1 }] };
  const byHand = {
    width: 16,
    height: 16,
    camera: [{ frame: 1 }, { frame: 9, x: 4, scale: 2 }],
    sequences: [
      { name: 'Bird', keys: [{ frame: 2, rotation: 9 }], drawings: [{ layers: [{ file: 'a.png' }] }] },
    ],
  };
  const drawn = documentOf(shotOf(2635).content);
  const sheet = joined(timesheetOf(drawn, { firstFrame: 1, lastFrame: 12, withGuides: true }).text);
  return {
    'shot.pegbar': await written('shot.pegbar', (path) => writeZip(path, pegbarFiles([shotOf(2635)]))),
    'film.pegbar': await written('film.pegbar', (path) =>
      writeZip(path, pegbarFiles([shotOf(7), shotOf(8)], film)),
    ),
    'folder.zip': Buffer.from(zipSync({ 'shot.json': joined(JSON.stringify(byHand)), 'a.png': makePng() })),
    'cut.zip': Buffer.from(
      zipSync({ 'cut.xdts': sheet, 'cut.wav': makeWav({ seconds: 0.01, valueAt: () => 0.1 }) }),
    ),
    'sheet.xdts': sheet,
    'a.psd': await layered('psd'),
    'a.ora': await layered('ora'),
    'a.png': makePng(),
  };
}
