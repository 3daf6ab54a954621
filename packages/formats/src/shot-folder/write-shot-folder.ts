import {
  celOf,
  descendantsOf,
  linkedCelsIn,
  pieceIndexAt,
  pieceKey,
  type LayerNode,
  type Sound,
} from '@pegbar/model';
import type { OutputFile } from '../archive/index.ts';
import { uniqueNamer } from '../file-names/index.ts';
import { FormatError, type ShotDocument } from '../shot-document.ts';
import { FILM_FILE, FORMAT_VERSION, SHOT_FILE, type FilmFacts, type StoredSound } from './schema.ts';

const numbered = (index: number) => String(index + 1).padStart(4, '0');
const jsonOf = (fields: object) => `${JSON.stringify({ version: FORMAT_VERSION, ...fields }, null, 1)}\n`;

/** Each file is written once, under the first path that is proposed for it. */
function mediaFiles() {
  const files: OutputFile[] = [];
  const paths = new Map<string, string>();
  let soundCount = 0;

  function bitmap(shot: ShotDocument, key: string, proposed: string): string {
    if (!paths.has(key)) {
      paths.set(key, proposed);
      files.push({ path: proposed, content: () => shot.readFile(key) });
    }
    return paths.get(key)!;
  }

  function sound(shot: ShotDocument, { key, samples }: Sound): StoredSound {
    if (!paths.has(key)) {
      const folder = `sounds/${++soundCount}`;
      paths.set(key, folder);
      for (let index = 0; index <= pieceIndexAt(samples - 1); index++) {
        files.push({ path: pieceKey(folder, index), content: () => shot.readFile(pieceKey(key, index)) });
      }
    }
    return { folder: paths.get(key)!, samples };
  }

  return { files, bitmap, sound };
}

type Media = ReturnType<typeof mediaFiles>;

function storedLayers(layers: readonly LayerNode[], fileOf: (key: string, index: number) => string) {
  const listed = descendantsOf(layers, null);
  const labels = new Map(listed.map(({ id }, i) => [id, String(i + 1)]));
  // A conflict copy may be of a layer that is gone.
  const labelOf = (id: string | null) => (id === null ? undefined : (labels.get(id) ?? id));
  return listed.map(({ order: _, bitmapKey, ...layer }, i) => ({
    ...layer,
    id: labelOf(layer.id),
    parentGroupId: labelOf(layer.parentGroupId),
    maskOf: labelOf(layer.maskOf),
    conflictOf: labelOf(layer.conflictOf),
    paintedBy: layer.paintedBy ?? undefined,
    file: bitmapKey === null ? undefined : fileOf(bitmapKey, i),
  }));
}

function storedShot(shot: ShotDocument, media: Media, folder: string) {
  const { name, width, height, fps, production, content } = shot;
  const folderFor = uniqueNamer();
  for (const taken of ['sounds', SHOT_FILE, FILM_FILE]) folderFor(taken);
  const celLabels = new Map([...linkedCelsIn(content.sequences)].map((celId, i) => [celId, String(i + 1)]));
  const sequences = content.sequences.map(({ id: _id, order: _order, drawings, ...sequence }) => {
    const start = folder + folderFor(sequence.name);
    return {
      ...sequence,
      drawings: drawings.map(({ id, celId, order: _order, layers, ...drawing }, d) => ({
        ...drawing,
        // Each lists the layers all the same, so a reader that knows nothing of links shows the right picture.
        cel: celLabels.get(celOf({ id, celId })),
        layers: storedLayers(layers, (key, i) =>
          media.bitmap(shot, key, `${start}/${numbered(d)}-${i + 1}.png`),
        ),
      })),
    };
  });
  const soundClips = content.soundClips.map(({ id: _id, order: _order, ...clip }) => ({
    ...clip,
    sound: media.sound(shot, clip.sound),
  }));
  const notesFolder = folderFor('notes');
  const notes = shot.notes?.map(({ drawOver, ...note }, i) => ({
    ...note,
    drawOver: drawOver && {
      file: media.bitmap(shot, drawOver.key, `${folder}${notesFolder}/${numbered(i)}.png`),
      transform: drawOver.transform,
    },
  }));
  const { cutFrames = null, camera, soundtrackUse } = content;
  return {
    name,
    width,
    height,
    fps,
    cutFrames,
    production,
    camera,
    sequences,
    soundClips,
    soundtrackUse,
    notes,
  };
}

/** The files of a shot folder, which zipped are a `.pegbar`: of a film, or without `film` of one shot. */
export function pegbarFiles(shots: readonly ShotDocument[], film?: FilmFacts): OutputFile[] {
  const media = mediaFiles();
  const scored = shots.find((shot) => shot.soundtrack);
  const soundtrack = scored?.soundtrack && {
    name: scored.soundtrack.name,
    sound: media.sound(scored, scored.soundtrack.sound),
  };
  if (!film) {
    if (shots.length !== 1) throw new FormatError('A shot folder holds one shot.');
    const content = jsonOf({ ...storedShot(shots[0]!, media, ''), soundtrack });
    return [{ path: SHOT_FILE, content }, ...media.files];
  }
  const shotFiles = shots.map((shot, i) => ({
    path: `shots/${numbered(i)}.json`,
    content: jsonOf(storedShot(shot, media, `shots/${numbered(i)}/`)),
  }));
  const { title, width, height } = film;
  const palette = film.palette.map(({ name, hex, alpha }) => ({ name, hex, alpha }));
  const modelSheets = film.modelSheets?.map(({ name, bitmapKey }, i) => ({
    name,
    file: media.bitmap(shots[0]!, bitmapKey, `model-sheets/${numbered(i)}.png`),
  }));
  const content = jsonOf({
    title,
    width,
    height,
    palette,
    modelSheets,
    soundtrack,
    shots: shotFiles.map(({ path }) => path),
  });
  return [{ path: FILM_FILE, content }, ...shotFiles, ...media.files];
}
