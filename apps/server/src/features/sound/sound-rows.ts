import { isSoundOfFilm, type Sound } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem } from '../../platform/http/problem.ts';
import { missingAmong } from '../media/file-rows.ts';
import { keysOfSound } from '../media/references.ts';

export async function requireSound(db: Queries, filmId: string, sound: Sound, field: string): Promise<void> {
  if (!isSoundOfFilm(sound, filmId) || (await missingAmong(db, keysOfSound(sound))).length > 0) {
    throw fieldProblem(422, field, 'The film has no such sound. Import it first.');
  }
}
