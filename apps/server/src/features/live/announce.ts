import {
  bitmapRevisionOf,
  drawingsOfCels,
  findLayer,
  SOCKET_MESSAGE_BYTES,
  type Claim,
  type ClaimsAnswer,
  type FilmPart,
  type HeldLock,
  type Shot,
  type ShotContent,
  type ShotUpdate,
} from '@pegbar/model';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';
import { filmTopic, shotTopic, userTopic, type RoomMessage } from './topics.ts';

// Call these inside `database.write`. Sockets hear of a change only once it is durable.

function announce(db: Queries, topic: string, message: RoomMessage): void {
  publishAfterCommit(db, topic, JSON.stringify(message));
}

export function announceFilmChange(db: Queries, filmId: string, part: FilmPart): void {
  announce(db, filmTopic(filmId), { type: 'changed', part });
}

/** Tells the film of one shot's new record, which spares every device a fetch of the whole list. */
export function announceShotRevised(db: Queries, shot: Shot): void {
  announce(db, filmTopic(shot.filmId), { type: 'shot', shot });
}

/** Given the content `before` the update, it also names the layers that have new pixels. */
export function announceShotUpdate(db: Queries, update: ShotUpdate, before?: ShotContent): void {
  const topic = shotTopic(update.shot.id);
  const text = JSON.stringify({ type: 'update', ...update } satisfies RoomMessage);
  if (Buffer.byteLength(text) > SOCKET_MESSAGE_BYTES) {
    return announce(db, topic, { type: 'revised', revision: update.shot.revision });
  }
  publishAfterCommit(db, topic, text);
  if (!before) return;
  const { put } = update.changes.layers;
  const cels = drawingsOfCels(before.sequences, new Set(put.map(({ drawingId }) => drawingId)));
  for (const layer of put) {
    const drawing = cels.get(layer.drawingId);
    const oldKey = (drawing && findLayer(drawing, layer.id))?.bitmapKey ?? null;
    if (layer.bitmapKey === oldKey) continue;
    announce(db, topic, { type: 'layerSaved', layerId: layer.id, revision: bitmapRevisionOf(layer) });
  }
}

/** With null, any of the shot's notes may have changed. */
export function announceNoteChange(
  db: Queries,
  shot: Pick<Shot, 'id' | 'filmId'>,
  noteId: string | null,
): void {
  announce(db, shotTopic(shot.id), { type: 'noted', noteId });
  announceFilmChange(db, shot.filmId, 'notes');
}

export function announceShotDeleted(db: Queries, shotId: string): void {
  announce(db, shotTopic(shotId), { type: 'deleted' });
}

export function announceLock(db: Queries, shotId: string, lock: HeldLock | null): void {
  announce(db, shotTopic(shotId), { type: 'lock', lock });
}

export function announceClaims(
  db: Queries,
  shotId: string,
  claims: readonly Claim[],
  answers: ClaimsAnswer['answers'],
): void {
  announce(db, shotTopic(shotId), { type: 'claims', claims, answers });
}

/** The user's open sockets check their token and their membership again. */
export function announceAccessChange(db: Queries, userId: string): void {
  publishAfterCommit(db, userTopic(userId), '');
}
