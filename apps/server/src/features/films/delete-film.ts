import type { Queries } from '../../platform/database/database.ts';
import { withdrawMail } from '../../platform/mail/mail-queue.ts';
import { withdrawFilm } from '../inbox/withdraw.ts';
import { announceAccessChange, announceShotDeleted } from '../live/announce.ts';
import { discardFilm } from '../media/discard.ts';
import { mailTopicOf, pendingInvitations } from '../team/invitation-rows.ts';
import { listTeam } from '../team/members.ts';

/** Nobody can reach the film once this commits. `finishRemovals` then clears its shots and files. */
export async function deleteFilm(db: Queries, filmId: string): Promise<void> {
  const shots = await db.selectFrom('shots').select('id').where('filmId', '=', filmId).execute();
  for (const shot of shots) announceShotDeleted(db, shot.id);
  for (const { userId } of await listTeam(db, filmId)) announceAccessChange(db, userId);
  await withdrawMail(db, (await pendingInvitations(db, { filmId })).map(mailTopicOf));
  await db.deleteFrom('invitations').where('filmId', '=', filmId).execute();
  await withdrawFilm(db, filmId);
  await discardFilm(db, filmId);
}
