import { exportRequestSchema, type ExportJob, type ExportRequest } from '@pegbar/model';
import { DAY_MS } from '../../platform/clock.ts';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/http/problem.ts';

export type ExportRow = Tables['exports'];

/** How long an export waits for its turn, and how long its result is kept. */
export const KEPT_MS = DAY_MS;
export const UNFINISHED = ['copying', 'queued', 'running'] as const;

/** Something has joined the queue. */
export const QUEUE_TOPIC = 'exports';
/** The export was cancelled. */
export const exportTopic = (id: string) => `export:${id}`;

export const requestOf = (row: ExportRow): ExportRequest =>
  exportRequestSchema.parse(JSON.parse(row.request));

/** The record as the API shows it. The answer's schema leaves out the row's other fields. */
export function jobOf(row: ExportRow): ExportJob {
  return {
    ...row,
    request: requestOf(row),
    status: row.status === 'copying' ? 'queued' : row.status,
    progress: row.percent / 100,
    losses: JSON.parse(row.losses) as ExportJob['losses'],
  };
}

/** Newest first. */
export function exportsOf(db: Queries, userId: string, at: string) {
  return db
    .selectFrom('exports')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '!=', 'copying')
    .where('expiresAt', '>', at)
    .orderBy('createdAt', 'desc');
}

export async function requireExport(db: Queries, userId: string, id: string, at: string): Promise<ExportRow> {
  const row = await exportsOf(db, userId, at).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('export');
  return row;
}

/** Whoever is making it stops. Upkeep then clears away its sources and its files. */
export async function deleteExport(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('exports').where('id', '=', id).execute();
  publishAfterCommit(db, exportTopic(id), '');
}
