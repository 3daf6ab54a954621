import type { Queries } from '../../platform/database/database.ts';
import { withdrawMail } from '../../platform/mail/mail-queue.ts';
import { announceAccessChange, announceShotDeleted } from '../live/announce.ts';
import { mailTopicOf, pendingInvitations } from '../team/invitation-rows.ts';
import { listTeam } from '../team/members.ts';

/** Its shots, members and invitations go with it, through their foreign keys. */
export async function deleteFilm(db: Queries, filmId: string): Promise<void> {
  const shots = await db.selectFrom('shots').select('id').where('filmId', '=', filmId).execute();
  for (const shot of shots) announceShotDeleted(db, shot.id);
  for (const { userId } of await listTeam(db, filmId)) announceAccessChange(db, userId);
  await withdrawMail(db, (await pendingInvitations(db, { filmId })).map(mailTopicOf));
  await db.deleteFrom('films').where('id', '=', filmId).execute();
}
