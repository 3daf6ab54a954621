import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';
import { newestVersion, updateVersion, type VersionRow } from './version-rows.ts';

// Keeping a version writes one row, however long the shot is: see `past-records.ts`.

export type ShotWork = Tables['shotWork'];
type Occasion = Pick<VersionRow, 'reason' | 'keptAt'> & Partial<Pick<VersionRow, 'name' | 'lateOutboxId'>>;

export function workOn(db: Queries, shotId: string): Promise<ShotWork | undefined> {
  return db.selectFrom('shotWork').selectAll().where('shotId', '=', shotId).executeTakeFirst();
}

/** Keeps the shot as it is now. If the newest version is just that, it serves again, unless it would lose its name. */
export async function keepVersion(db: Queries, row: ShotRow, occasion: Occasion): Promise<VersionRow> {
  const [work, newest] = [await workOn(db, row.id), await newestVersion(db, row.id)];
  if (newest && !work?.startedAt && newest.cutFrames === row.cutFrames && !(newest.name && occasion.name)) {
    return updateVersion(db, newest, occasion);
  }

  const changedAt = work?.changedAt ?? row.updatedAt;
  const version: VersionRow = {
    id: randomUUID(),
    shotId: row.id,
    number: (newest?.number ?? 0) + 1,
    name: null,
    lateOutboxId: null,
    authorIds: work?.authorIds ?? JSON.stringify([row.updatedBy]),
    startedAt: work?.startedAt ?? changedAt,
    changedAt,
    posterFrame: Math.max(1, Math.min(work?.posterFrame ?? 1, row.frameCount)),
    revision: row.revision,
    frameCount: row.frameCount,
    cutFrames: row.cutFrames,
    ...occasion,
  };
  await db.insertInto('versions').values(version).execute();
  await db.updateTable('shotWork').set({ startedAt: null }).where('shotId', '=', row.id).execute();
  return version;
}

/** Call it when an editor leaves a shot: its lock is released, handed over or lost. */
export async function keepVersionIfChanged(
  db: Queries,
  row: ShotRow,
  { at }: Pick<Edit, 'at'>,
): Promise<void> {
  if ((await workOn(db, row.id))?.startedAt) await keepVersion(db, row, { reason: 'left', keptAt: at });
}
