import {
  layerTreeFlaw,
  LIMITS,
  nameFromText,
  withMotion,
  withOrders,
  type LayerNode,
  type ShotContent,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { quoted } from '../archive/index.ts';
import { MOST_LAYERS, TOO_MANY_LAYERS } from '../holds/index.ts';
import { FormatError } from '../shot-document.ts';
import type { ConvertImage, NamedFiles } from './named-files.ts';
import type { StoredDrawing, StoredLayer, StoredShot } from './schema.ts';

function requireAtMost(limit: number, { length }: readonly unknown[], holder: string, things: string): void {
  if (length > limit) throw new FormatError(`A ${holder} holds at most ${limit} ${things}.`);
}

/** As in the editor, rescued work does not count. */
function requireWithinLimits({ sequences }: StoredShot): void {
  const counted = sequences.filter(({ recovered }) => !recovered);
  requireAtMost(LIMITS.sequencesInShot, counted, 'shot', 'sequences');
  requireAtMost(LIMITS.sequencesInShot + 1, sequences, 'shot', 'sequences, with “Recovered”');
  requireAtMost(
    LIMITS.drawingsInShot,
    counted.flatMap(({ drawings }) => drawings),
    'shot',
    'drawings',
  );
  for (const { layers } of sequences.flatMap(({ drawings }) => drawings)) {
    const own = layers.filter(({ conflictOf, kind }) => conflictOf === undefined || kind === 'group');
    requireAtMost(LIMITS.layersInDrawing, own, 'drawing', 'layers');
  }
}

function layersOf(stored: readonly StoredLayer[], files: NamedFiles, convert?: ConvertImage): LayerNode[] {
  const ids = new Map<string, string>();
  function idFor(label: string | undefined): string | null {
    if (label === undefined) return null;
    if (!ids.has(label)) ids.set(label, randomUUID());
    return ids.get(label)!;
  }
  const layers = stored.map(({ file, ...layer }, i) => {
    const id = idFor(layer.id) ?? randomUUID();
    return {
      ...layer,
      id,
      name: nameFromText(layer.name ?? '') ?? `Layer ${i + 1}`,
      parentGroupId: idFor(layer.parentGroupId),
      maskOf: idFor(layer.maskOf),
      conflictOf: idFor(layer.conflictOf),
      bitmapKey: file ? files.bitmapKey(file, id, convert) : null,
    };
  });
  return withOrders(layers);
}

function flawOf(layers: readonly LayerNode[]): string | undefined {
  const isDistinct = new Set(layers.map(({ id }) => id)).size === layers.length;
  return isDistinct ? layerTreeFlaw(layers) : 'Two layers have the same id.';
}

/** Reads a shot's drawings in turn. Of those that are linked, the first gives the layers. */
function drawingReader(files: NamedFiles, convert?: ConvertImage) {
  const cels = new Map<
    string | undefined,
    { celId: string; stored: readonly StoredLayer[]; layers: LayerNode[] }
  >();
  let impliedLayers = 0;
  return ({ cel, layers: stored, ...fields }: StoredDrawing, where: string) => {
    const [id, first] = [randomUUID(), cels.get(cel)];
    if (first) {
      if (stored.length > 0 && !isDeepStrictEqual(stored, first.stored))
        throw new FormatError(`${where} has other layers than an earlier drawing of its cel.`);
      // Else a small file could stand for any amount of work.
      impliedLayers += first.layers.length - stored.length;
      if (impliedLayers > MOST_LAYERS) throw new FormatError(TOO_MANY_LAYERS);
      return { ...fields, id, celId: first.celId, layers: first.layers };
    }
    const layers = layersOf(stored, files, convert);
    const flaw = flawOf(layers);
    if (flaw) throw new FormatError(`${where} has a mistake: ${flaw}`);
    if (cel !== undefined) cels.set(cel, { celId: id, stored, layers });
    return { ...fields, id, layers };
  };
}

export function contentOf(shot: StoredShot, files: NamedFiles, convert?: ConvertImage): ShotContent {
  requireWithinLimits(shot);
  const readDrawing = drawingReader(files, convert);
  const sequences = shot.sequences.map((sequence, s) => {
    const name = nameFromText(sequence.name ?? '') ?? `Sequence ${s + 1}`;
    const drawings = sequence.drawings.map((drawing, d) =>
      readDrawing(drawing, `Drawing ${d + 1} of ${quoted(name)}`),
    );
    return { ...withMotion(sequence, {}), id: randomUUID(), name, drawings: withOrders(drawings) };
  });
  const clips = shot.soundClips.map((clip) => ({
    ...clip,
    id: randomUUID(),
    sound: files.sound(clip.sound),
  }));
  return {
    filmId: files.filmId,
    cutFrames: shot.cutFrames,
    sequences: withOrders(sequences),
    ...(shot.camera.length > 0 && { camera: shot.camera }),
    soundClips: withOrders(clips),
    soundtrackUse: shot.soundtrackUse,
  };
}
