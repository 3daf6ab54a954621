import { FormatError, type Loss, type ShotDocument } from '@pegbar/formats';
import { quoted, sizeLabel } from '@pegbar/formats/archive';
import type { FilmFacts, Reading } from '@pegbar/formats/shot-folder';
import {
  drawOverKeysOf,
  formatBitmapKey,
  formatDrawOverKey,
  layersIn,
  LIMITS,
  peaksKey,
  pieceIndexAt,
  pieceKey,
  readPiece,
  SHOT_DEFAULTS,
  soundKey,
  withDrawOvers,
  type PortableNote,
  type ShotContent,
  type Sound,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pngFlaw } from '../media/png-check.ts';
import { peaksOf } from '../sound/store-sound.ts';
import { retimed } from './retime.ts';

export type StagedShot = Omit<ShotDocument, 'readFile' | 'fps'>;

/** Shots that name files by a film's own keys. The files are checked, and wait in scratch space. */
export interface Staged {
  readonly shots: readonly StagedShot[];
  readonly files: readonly { readonly key: string; readonly path: string }[];
  readonly losses: readonly Loss[];
  readonly film: FilmFacts | undefined;
}

interface StageOptions {
  readonly filmId: string;
  readonly scratch: string;
  readonly onProgress: (done: number, total: number) => void;
}

function withKeys(content: ShotContent, filmId: string, keys: ReadonlyMap<string, string>): ShotContent {
  const sequences = content.sequences.map((sequence) => ({
    ...sequence,
    drawings: sequence.drawings.map((drawing) => ({
      ...drawing,
      layers: drawing.layers.map((layer) => ({
        ...layer,
        bitmapKey: layer.bitmapKey && keys.get(layer.bitmapKey)!,
      })),
    })),
  }));
  const soundClips = content.soundClips.map((clip) => ({
    ...clip,
    sound: { ...clip.sound, key: keys.get(clip.sound.key)! },
  }));
  return { ...content, filmId, sequences, soundClips };
}

function retimedNote(note: PortableNote, ratio: number): PortableNote {
  return { ...note, frame: Math.min(Math.round((note.frame - 1) * ratio) + 1, LIMITS.noteFrame) };
}

/** Reads every file that the shots name, once however many name it, so that a damaged one is found before any is kept. */
export async function stageShots(
  { documents, losses, film }: Reading,
  { filmId, scratch, onProgress }: StageOptions,
): Promise<Staged> {
  const folder = await mkdtemp(join(scratch, 'staged-'));
  const keys = new Map<string, string>();
  // Apart, since a layer and a note may name one file, and each needs a key of its own kind.
  const drawOverKeys = new Map<string, string>();
  const files: Staged['files'][number][] = [];
  const sheets = film?.modelSheets ?? [];
  const total =
    sheets.length +
    new Set(
      documents.flatMap(({ content, notes }) => [
        ...layersIn(content.sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []),
        ...drawOverKeysOf(notes),
      ]),
    ).size;
  const newBitmapKey = () => formatBitmapKey({ filmId, layerId: randomUUID(), revision: 1 });
  let [allBytes, done] = [0, 0];

  async function keep(key: string, bytes: Uint8Array): Promise<void> {
    if ((allBytes += bytes.length) > LIMITS.unpackedBytes) {
      throw new FormatError(`An import holds at most ${sizeLabel(LIMITS.unpackedBytes)} once unpacked.`);
    }
    const path = join(folder, String(files.length));
    files.push({ key, path });
    await writeFile(path, bytes);
  }

  async function stageBitmap(
    document: ShotDocument,
    key: string,
    what: string,
    ownKey: string,
  ): Promise<void> {
    const png = Buffer.from(await document.readFile(key));
    const flaw =
      png.length > LIMITS.bitmapBytes
        ? `A layer is at most ${sizeLabel(LIMITS.bitmapBytes)}.`
        : await pngFlaw(png);
    if (flaw) throw new FormatError(`${what} cannot be kept. ${flaw}`);
    await keep(ownKey, png);
    onProgress(Math.min(++done, total), total);
  }

  async function stageSound(document: ShotDocument, { key, samples }: Sound): Promise<void> {
    const own = soundKey(filmId, randomUUID());
    keys.set(key, own);
    const peaks: Uint8Array[] = [];
    for (let index = 0; index <= pieceIndexAt(samples - 1); index++) {
      const wav = await document.readFile(pieceKey(key, index));
      peaks.push(peaksOf(readPiece(wav)));
      await keep(pieceKey(own, index), wav);
    }
    await keep(peaksKey(own), Buffer.concat(peaks));
  }

  const [shots, notices]: [StagedShot[], Loss[]] = [[], []];
  for (const document of documents) {
    const { name, width, height, fps, content, soundtrack } = document;
    for (const layer of layersIn(content.sequences)) {
      if (!layer.bitmapKey || keys.has(layer.bitmapKey)) continue;
      keys.set(layer.bitmapKey, newBitmapKey());
      await stageBitmap(
        document,
        layer.bitmapKey,
        `The layer ${quoted(layer.name)} of ${quoted(name)}`,
        keys.get(layer.bitmapKey)!,
      );
    }
    for (const key of drawOverKeysOf(document.notes)) {
      if (drawOverKeys.has(key)) continue;
      drawOverKeys.set(key, formatDrawOverKey(filmId, randomUUID()));
      await stageBitmap(document, key, `A draw-over of ${quoted(name)}`, drawOverKeys.get(key)!);
    }
    const notes = withDrawOvers(document.notes, (each) => ({ ...each, key: drawOverKeys.get(each.key)! }));
    for (const { sound } of [...content.soundClips, ...(soundtrack ? [soundtrack] : [])]) {
      if (!keys.has(sound.key)) await stageSound(document, sound);
    }
    const own = withKeys(content, filmId, keys);
    const isRetimed = fps !== SHOT_DEFAULTS.fps;
    if (isRetimed)
      notices.push({
        where: name,
        message: `Its ${fps} frames a second are retimed to ${SHOT_DEFAULTS.fps}.`,
      });
    const lose = ({ where, message }: Loss) => void notices.push({ where: `${name}, ${where}`, message });
    shots.push({
      name,
      width,
      height,
      production: document.production,
      notes: isRetimed ? notes?.map((note) => retimedNote(note, SHOT_DEFAULTS.fps / fps)) : notes,
      content: isRetimed ? retimed(own, SHOT_DEFAULTS.fps / fps, lose) : own,
      soundtrack: soundtrack && {
        ...soundtrack,
        sound: { ...soundtrack.sound, key: keys.get(soundtrack.sound.key)! },
      },
    });
  }
  const modelSheets = sheets.map(({ name }) => ({ name, bitmapKey: newBitmapKey() }));
  for (const [i, { name, bitmapKey }] of sheets.entries())
    await stageBitmap(documents[0]!, bitmapKey, `The model sheet ${quoted(name)}`, modelSheets[i]!.bitmapKey);
  return { shots, files, film: film && { ...film, modelSheets }, losses: [...losses, ...notices] };
}
