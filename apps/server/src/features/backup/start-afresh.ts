import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { startNewEpoch } from '../../platform/installation.ts';
import { newLink } from '../team/invitation-links.ts';

/** What may have been spent, sent or released since the backup was made. */
const PASSING: readonly (keyof Tables)[] = [
  'signInMails',
  'tickets',
  'queuedMails',
  'shotLocks',
  'layerClaims',
  'fileRemovals',
  // Their results are not in a backup. Upkeep lets go of what they held.
  'exports',
];

/** A backup cannot know who has signed out since, or which link was used or withdrawn. */
async function endSignIns(db: Queries): Promise<void> {
  await db.deleteFrom('sessions').execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  for (const { id } of await db
    .selectFrom('invitations')
    .select('id')
    .where('status', '=', 'pending')
    .execute()) {
    await db.updateTable('invitations').set(newLink({ installation })).where('id', '=', id).execute();
  }
}

/** Readies a restored database for a world that has gone on without it. */
export async function startAfresh(db: Queries, keepSignIns: boolean): Promise<void> {
  await startNewEpoch(db);
  for (const table of PASSING) await db.deleteFrom(table).execute();
  // They may have been mailed since.
  await db.updateTable('inboxEntries').set({ mailAt: null }).where('mailAt', 'is not', null).execute();
  // The backup's own hold on the files.
  await db.deleteFrom('fileReferences').where('expiresAt', 'is not', null).execute();
  if (!keepSignIns) await endSignIns(db);
}
