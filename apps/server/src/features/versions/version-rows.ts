import type { Version } from '@pegbar/model';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/http/problem.ts';

export type VersionRow = Tables['versions'];

export function authorIdsOf({ authorIds }: { authorIds: string }): string[] {
  return JSON.parse(authorIds) as string[];
}

/** Newest first. */
export function versionsOfShot(db: Queries, shotId: string) {
  return db.selectFrom('versions').selectAll().where('shotId', '=', shotId).orderBy('number', 'desc');
}

export function newestVersion(db: Queries, shotId: string): Promise<VersionRow | undefined> {
  return versionsOfShot(db, shotId).limit(1).executeTakeFirst();
}

/** Access is checked for the shot, so another shot's version does not exist. */
export async function requireVersion(db: Queries, shotId: string, id: string): Promise<VersionRow> {
  const row = await versionsOfShot(db, shotId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('version');
  return row;
}

export async function updateVersion(
  db: Queries,
  row: VersionRow,
  fields: Partial<VersionRow>,
): Promise<VersionRow> {
  await db.updateTable('versions').set(fields).where('id', '=', row.id).execute();
  return { ...row, ...fields };
}

/** The records as the API shows them, with their authors' present names. */
export async function shownVersions(db: Queries, rows: readonly VersionRow[]): Promise<Version[]> {
  const names = new Map<string, string>();
  for (const ids of inChunks([...new Set(rows.flatMap(authorIdsOf))])) {
    const users = await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
    for (const { id, displayName } of users) names.set(id, displayName);
  }
  return rows.map(({ authorIds, lateOutboxId: _outbox, ...version }) => ({
    ...version,
    authors: authorIdsOf({ authorIds }).map((userId) => ({ userId, name: names.get(userId) ?? null })),
  }));
}

export async function shownVersion(db: Queries, row: VersionRow): Promise<Version> {
  return (await shownVersions(db, [row]))[0]!;
}
