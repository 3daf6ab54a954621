import {
  peaksKey,
  pieceKey,
  readPiece,
  SAMPLES_IN_PEAK,
  soundKey,
  type Piece,
  type Sound,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Services } from '../../services.ts';
import { requireLivingFilm } from '../media/discard.ts';
import { recordFile } from '../media/file-rows.ts';
import { removeUnrecorded, storeOnce, type StoredFile } from '../media/store-once.ts';

export function peaksOf({ channels, values }: Piece): Uint8Array {
  const run = SAMPLES_IN_PEAK * channels;
  return Uint8Array.from({ length: Math.ceil(values.length / run) }, (_, peak) => {
    let loudest = 0;
    for (let i = peak * run, end = Math.min(i + run, values.length); i < end; i++) {
      loudest = Math.max(loudest, Math.abs(values[i]!));
    }
    return Math.round((loudest * 255) / 2 ** 15);
  });
}

/** Keeps a new sound's pieces and its peaks: all of them, or none. */
export async function storeSound(
  { files, database, clock }: Pick<Services, 'files' | 'database' | 'clock'>,
  filmId: string,
  pieces: AsyncIterable<Buffer<ArrayBuffer>>,
): Promise<Sound> {
  const key = soundKey(filmId, randomUUID());
  const stored: StoredFile[] = [];
  const keep = async (fileKey: string, bytes: Buffer<ArrayBuffer>) =>
    stored.push(await storeOnce(files, fileKey, bytes, 'Import the sound again.'));
  const peaks: Uint8Array[] = [];
  let samples = 0;
  try {
    for await (const wav of pieces) {
      await keep(pieceKey(key, peaks.length), wav);
      const piece = readPiece(wav);
      peaks.push(peaksOf(piece));
      samples += piece.values.length / piece.channels;
    }
    await keep(peaksKey(key), Buffer.concat(peaks));
    await database.write(async (db) => {
      await requireLivingFilm(db, filmId);
      for (const file of stored) await recordFile(db, file, filmId, timestamp(clock()));
    });
    return { key, samples };
  } catch (error) {
    await removeUnrecorded(files, stored, error);
    throw error;
  }
}
