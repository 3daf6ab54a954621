import type { FilmPart, HeldLock, ShotUpdate } from '@pegbar/model';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';

// Call these inside `database.write`. Sockets hear of a change only once it is durable.

export function announceFilmChange(db: Queries, filmId: string, part: FilmPart): void {
  publishAfterCommit(db, `film:${filmId}`, JSON.stringify({ type: 'changed', part }));
}

export function announceShotUpdate(db: Queries, update: ShotUpdate): void {
  publishAfterCommit(db, `shot:${update.shot.id}`, JSON.stringify({ type: 'update', ...update }));
}

export function announceShotDeleted(db: Queries, shotId: string): void {
  publishAfterCommit(db, `shot:${shotId}`, JSON.stringify({ type: 'deleted' }));
}

export function announceLock(db: Queries, shotId: string, lock: HeldLock | null): void {
  publishAfterCommit(db, `shot:${shotId}`, JSON.stringify({ type: 'lock', lock }));
}

/** The user's open sockets check their token and their membership again. */
export function announceAccessChange(db: Queries, userId: string): void {
  publishAfterCommit(db, `user:${userId}`, '');
}
