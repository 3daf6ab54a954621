import { randomBytes, randomUUID } from 'node:crypto';
import type { Database, Queries } from './database/database.ts';

/** What the first run generates. It lives in the database, so every process on that database agrees on it. */
export interface Installation {
  /** Signs tokens, and keys the hashes of sign-in links and codes. */
  readonly secret: string;
  /** Tells devices that the data was replaced, as by restoring a backup. */
  readonly epoch: string;
}

export function loadInstallation(database: Database): Promise<Installation> {
  return database.write(async (db) => {
    await db
      .insertInto('installation')
      .values({ id: 1, secret: randomBytes(32).toString('base64url'), epoch: randomUUID() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return db.selectFrom('installation').select(['secret', 'epoch']).executeTakeFirstOrThrow();
  });
}

export async function startNewEpoch(db: Queries): Promise<void> {
  await db.updateTable('installation').set({ epoch: randomUUID() }).execute();
}
