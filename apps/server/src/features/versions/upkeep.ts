import type { FastifyInstance } from 'fastify';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Services } from '../../services.ts';
import { currentLock } from '../locks/lock-rows.ts';
import { dropFileReferences } from '../media/references.ts';
import { notedVersionIds } from '../notes/note-rows.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { keepVersion, workOn } from './keep-version.ts';
import { asFileHolder, handDownRecords } from './past-records.ts';
import { ALL_KEPT_FOR_MS, versionsToThin } from './thinning-rule.ts';
import { WORK_IN_VERSION_MS } from './track-work.ts';
import { authorIdsOf, updateVersion, versionsOfShot } from './version-rows.ts';

export const KEEP_VERSIONS = 'keep versions';
export const THIN_VERSIONS = 'thin versions';
/** Whoever has changed nothing for this long, and holds no lock, has left: an app that crashed, or a script. */
const LEFT_AFTER_MS = MINUTE_MS;

async function reasonToKeep(db: Queries, shotId: string, nowMs: number) {
  const work = await workOn(db, shotId);
  if (!work?.startedAt) return undefined;
  const isQuiet = nowMs - Date.parse(work.changedAt) >= LEFT_AFTER_MS;
  if (isQuiet && !(await currentLock(db, shotId, timestamp(nowMs)))) return 'left';
  return nowMs - Date.parse(work.startedAt) >= WORK_IN_VERSION_MS ? 'timed' : undefined;
}

/** A version that a note was made on stays for as long as the note does. */
async function thinningOf(db: Queries, shotId: string, nowMs: number) {
  const [versions, noted] = [await versionsOfShot(db, shotId).execute(), await notedVersionIds(db, shotId)];
  return { versions, due: versionsToThin(versions, nowMs).filter(({ id }) => !noted.has(id)) };
}

/** Drops the oldest version that the rule lets go. Says whether there are more. */
async function thinOne(db: Queries, shotId: string, nowMs: number): Promise<boolean> {
  const { versions, due } = await thinningOf(db, shotId, nowMs);
  const [version, ...others] = due.reverse();
  if (!version) return false;
  const index = versions.indexOf(version);
  const [newer, older] = [versions[index - 1]!, versions[index + 1]];
  if (older) await handDownRecords(db, version, older);
  // Its work is now part of the next version's.
  const authorIds = JSON.stringify([...new Set([version, newer].flatMap(authorIdsOf))]);
  await updateVersion(db, newer, { authorIds, startedAt: version.startedAt });
  await dropFileReferences(db, asFileHolder(version), timestamp(nowMs));
  await db.deleteFrom('versions').where('id', '=', version.id).execute();
  return others.length > 0;
}

type Needs = Pick<Services, 'database' | 'chores' | 'clock'>;

/** Each step is a short write of its own, and only where a read has found something to do. */
export function startVersionUpkeep(app: FastifyInstance, { database, chores, clock }: Needs): void {
  const stopping = new AbortController();
  app.addHook('preClose', async () => stopping.abort());

  async function forEachShot(shots: readonly { shotId: string }[], step: (id: string) => Promise<void>) {
    for (const { shotId } of shots) {
      await nextTurn();
      if (!stopping.signal.aborted) await step(shotId);
    }
  }

  chores.add(KEEP_VERSIONS, MINUTE_MS / 4, async () => {
    const changed = await database.read((db) =>
      db.selectFrom('shotWork').select('shotId').where('startedAt', 'is not', null).execute(),
    );
    await forEachShot(changed, async (shotId) => {
      if (!(await database.read((db) => reasonToKeep(db, shotId, clock())))) return;
      await database.write(async (db) => {
        const reason = await reasonToKeep(db, shotId, clock());
        if (reason)
          await keepVersion(db, await requireShot(db, shotId), { reason, keptAt: timestamp(clock()) });
      });
    });
  });

  chores.add(THIN_VERSIONS, 30 * MINUTE_MS, async () => {
    const aged = await database.read((db) =>
      db
        .selectFrom('versions')
        .select('shotId')
        .distinct()
        .where('name', 'is', null)
        .where('keptAt', '<', timestamp(clock() - ALL_KEPT_FOR_MS))
        .execute(),
    );
    await forEachShot(aged, async (shotId) => {
      let hasMore = (await database.read((db) => thinningOf(db, shotId, clock()))).due.length > 0;
      while (hasMore && !stopping.signal.aborted) {
        hasMore = await database.write((db) => thinOne(db, shotId, clock()));
      }
    });
  });
}
