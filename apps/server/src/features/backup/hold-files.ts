import { randomUUID } from 'node:crypto';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Database } from '../../platform/database/database.ts';
import { isStorageFull } from '../../platform/errors.ts';
import { holdEveryFile } from '../media/removals.ts';

const HOLD_MS = 15 * MINUTE_MS;

/**
 * While `work` runs, no server removes a file from the disk. The hold is renewed, so that of a killed process lapses.
 * Work must still notice a missing file: a full disk, just when a backup is wanted most, has no room for a hold.
 */
export async function holdingFiles<Result>(database: Database, work: () => Promise<Result>): Promise<Result> {
  const id = randomUUID();
  const holdFor = (ms: number) => database.write((db) => holdEveryFile(db, id, timestamp(Date.now() + ms)));

  await holdFor(HOLD_MS).catch((error: unknown) => {
    if (!isStorageFull(error)) throw error;
  });
  const renewing = setInterval(() => void holdFor(HOLD_MS).catch(() => undefined), MINUTE_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewing);
    await holdFor(0).catch(() => undefined);
  }
}
