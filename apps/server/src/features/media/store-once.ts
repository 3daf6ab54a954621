import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { EngineUnavailable } from '../../platform/errors.ts';
import type { FileStore } from '../../platform/file-store.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { lastRemovalOf } from './removals.ts';

export const PNG_TYPES = ['image/png', 'application/octet-stream'];

export const storedFileSchema = z.object({ key: z.string(), sizeBytes: z.int(), sha256: z.string() });
export type StoredFile = z.infer<typeof storedFileSchema>;

const PAUSES_MS = [0, 50, 200, 750];

/** The same bytes may be sent again. For others, `advice` says what to do instead. */
export async function storeOnce(
  files: FileStore,
  key: string,
  bytes: Buffer<ArrayBuffer>,
  advice: string,
): Promise<StoredFile> {
  const [outcome, digest] = await Promise.all([
    files.putOnce(key, bytes),
    crypto.subtle.digest('SHA-256', bytes),
  ]);
  if (outcome === 'conflict') throw new HttpProblem(409, `That key holds another picture. ${advice}`);
  return { key, sizeBytes: bytes.length, sha256: Buffer.from(digest).toString('hex') };
}

/** For new files, after `error` kept them from being recorded. What stays behind, the collector finds. */
export async function removeUnrecorded(
  files: FileStore,
  stored: readonly StoredFile[],
  error: unknown,
): Promise<void> {
  // Only the answer to the commit may have been lost.
  if (error instanceof EngineUnavailable) return;
  for (const { key } of stored) await files.remove(key).catch(() => undefined);
}

/** For a key that may have been used before. `record` runs only if no removal of the older file can take this one. */
export async function storeAndRecord(
  { database, files, clock }: Pick<Services, 'database' | 'files' | 'clock'>,
  { key, bytes, advice }: { key: string; bytes: Buffer<ArrayBuffer>; advice: string },
  record: (db: Queries, file: StoredFile, at: string) => Promise<void>,
): Promise<StoredFile> {
  for (const pauseMs of PAUSES_MS) {
    if (pauseMs > 0) await sleep(pauseMs);
    const before = await database.read((db) => lastRemovalOf(db, key, timestamp(clock())));
    if (before.underWay) continue;
    const file = await storeOnce(files, key, bytes, advice);
    const isRecorded = await database.write(async (db) => {
      const at = timestamp(clock());
      if ((await lastRemovalOf(db, key, at)).claimId !== before.claimId) return false;
      await record(db, file, at);
      return true;
    });
    if (isRecorded) return file;
  }
  throw new HttpProblem(503, 'An older copy of that file is being removed. Try again in a moment.');
}
