import {
  byOrder,
  celOf,
  drawingsIn,
  hasDistinctOrders,
  isSoundOfFilm,
  layersIn,
  layerTreeFlaw,
  LIMITS,
  parseBitmapKey,
  type DrawingNode,
  type Ordered,
  type ShotContent,
} from '@pegbar/model';
import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { missingAmong } from '../media/file-rows.ts';

// Checks a whole shot that a device sends. Counts are left out, because rescued work may pass any limit.

type SentContent = Pick<ShotContent, 'sequences' | 'soundClips'>;

function orderFlaw(siblings: readonly Ordered[], things: string): string | undefined {
  return hasDistinctOrders(siblings.toSorted(byOrder)) ? undefined : `Two ${things} have the same order key.`;
}

function drawingFlaw({ layers }: DrawingNode): string | undefined {
  // No rescue adds a group, and the check of the tree takes a pass for each.
  if (layers.filter(({ kind }) => kind === 'group').length > LIMITS.layersInDrawing) {
    return `A drawing holds at most ${LIMITS.layersInDrawing} groups.`;
  }
  return layerTreeFlaw(layers.toSorted(byOrder));
}

/** A cel is stored once, so what only its later drawings held would be dropped. */
function linkFlaw(drawings: readonly DrawingNode[]): string | undefined {
  const cels = new Map(drawings.map((drawing) => [celOf(drawing), drawing.layers]));
  return drawings.every((drawing) => isDeepStrictEqual(drawing.layers, cels.get(celOf(drawing))))
    ? undefined
    : 'Linked drawings must have the same layers.';
}

export function requireSoundContent({ sequences, soundClips }: SentContent): void {
  function refuse(field: string, flaw: string | false | undefined): void {
    if (flaw) throw fieldProblem(422, field, flaw);
  }
  const records = [
    ...soundClips,
    ...sequences,
    ...sequences.flatMap((each) => each.drawings),
    ...layersIn(sequences),
  ];
  refuse('sequences', new Set(records.map(({ id }) => id)).size < records.length && 'An id is used twice.');
  refuse('sequences', orderFlaw(sequences, 'sequences'));
  refuse('sequences', linkFlaw(drawingsIn(sequences)));
  for (const [s, { drawings }] of sequences.entries()) {
    refuse(`sequences.${s}.drawings`, orderFlaw(drawings, 'drawings'));
    for (const [d, each] of drawings.entries())
      refuse(`sequences.${s}.drawings.${d}.layers`, drawingFlaw(each));
  }
  refuse('soundClips', orderFlaw(soundClips, 'sounds'));
  for (const [c, { inFrame, outFrame }] of soundClips.entries()) {
    refuse(`soundClips.${c}`, outFrame < inFrame && 'A sound must keep at least one frame.');
  }
}

/** A sound need not be there: its device has none to send, and a missing one is only silent. */
export async function requireFilesOf(db: Queries, filmId: string, content: SentContent): Promise<void> {
  const keys = [...new Set(layersIn(content.sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []))];
  // Refused before any look-up, so the answer cannot tell which files another film has.
  if (keys.some((key) => parseBitmapKey(key)?.filmId !== filmId)) {
    throw fieldProblem(400, 'sequences', 'A layer can only show files of its own film.');
  }
  if (!content.soundClips.every(({ sound }) => isSoundOfFilm(sound, filmId))) {
    throw fieldProblem(400, 'soundClips', 'A shot can only play sounds of its own film.');
  }
  const missingFiles = await missingAmong(db, keys);
  if (missingFiles.length > 0) {
    throw new HttpProblem(409, 'Upload the files that this shot names, then send it again.', {
      missingFiles,
    });
  }
}
