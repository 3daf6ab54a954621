import { isSoundOfFilm, pieceIndexAt, pieceKey, type Sound } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem } from '../../platform/http/problem.ts';
import { missingAmong } from '../media/file-rows.ts';

/** A sound's files are recorded together, so its last piece stands for all. */
export async function requireSound(db: Queries, filmId: string, sound: Sound, field: string): Promise<void> {
  const lastPiece = pieceKey(sound.key, pieceIndexAt(sound.samples - 1));
  if (!isSoundOfFilm(sound, filmId) || (await missingAmong(db, [lastPiece])).length > 0) {
    throw fieldProblem(422, field, 'The film has no such sound. Import it first.');
  }
}
