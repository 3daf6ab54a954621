import { toolSettingsRecordSchema, type ToolSettingsRecord } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';

export async function findToolSettings(db: Queries, userId: string): Promise<ToolSettingsRecord | null> {
  const row = await db
    .selectFrom('toolSettings')
    .select('record')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? toolSettingsRecordSchema.parse(JSON.parse(row.record)) : null;
}

/** Gives the settings that stand afterwards: these, unless the stored ones were changed later. */
export async function offerToolSettings(
  db: Queries,
  userId: string,
  offered: ToolSettingsRecord,
): Promise<ToolSettingsRecord> {
  const stored = await findToolSettings(db, userId);
  if (stored && Date.parse(stored.changedAt) > Date.parse(offered.changedAt)) return stored;
  const record = JSON.stringify(offered);
  await db
    .insertInto('toolSettings')
    .values({ userId, record })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ record }))
    .execute();
  return offered;
}
