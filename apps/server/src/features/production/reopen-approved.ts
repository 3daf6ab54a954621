import { isUnchanged, type ShotChanges } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import type { ShotRow } from '../shots/shot-rows.ts';

/**
 * An approval is of the artwork as it stood, so a change takes the shot back to In progress, however late it comes.
 * Call it just before the changes are saved, whose revision then carries the status too.
 */
export async function reopenIfApproved(db: Queries, row: ShotRow, changes: ShotChanges): Promise<ShotRow> {
  // Lining up the film's soundtrack touches every shot, and no artwork.
  if (row.status !== 'approved' || isUnchanged({ ...changes, soundtrackUse: undefined })) return row;
  await db.updateTable('shots').set({ status: 'inProgress' }).where('id', '=', row.id).execute();
  return { ...row, status: 'inProgress' };
}
