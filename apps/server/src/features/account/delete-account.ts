import type { User } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Services } from '../../services.ts';
import { announceAccessChange } from '../live/announce.ts';
import { discardFilesOfUser } from '../media/discard.ts';
import { leaveAllFilms } from '../team/leave.ts';

/** What the person drew in shared films stays there. Their sessions, identities and settings go with their row. */
export async function deleteAccount(db: Queries, services: Services, { id, email }: User): Promise<void> {
  await leaveAllFilms(db, services, id);
  await discardFilesOfUser(db, id, timestamp(services.clock()));
  await db.deleteFrom('signInMails').where('email', '=', email).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
  announceAccessChange(db, id);
}
