import { mentionsIn } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { notify } from '../inbox/notify.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';
import { listTeam } from '../team/members.ts';

interface Said {
  readonly noteId: string;
  readonly frame: number;
  readonly text: string;
  /** The text before an edit. Those whom it mentioned have been told. */
  readonly earlierText?: string;
  /** For a reply: who has written in the thread. */
  readonly thread?: readonly string[];
}

/** Tells those who are mentioned, and the rest of the thread. */
export async function notifyPeople(db: Queries, shot: ShotRow, said: Said, edit: Edit): Promise<void> {
  const { earlierText = '', thread = [], ...notice } = said;
  const team = said.text.includes('@') ? await listTeam(db, shot.filmId) : [];
  const namedIn = (text: string) => mentionsIn(text, team).flatMap(({ userIds }) => userIds);
  const told = namedIn(earlierText);
  const mentioned = namedIn(said.text).filter((id) => !told.includes(id));
  await notify(db, shot, { ...notice, kind: 'mention', to: mentioned }, edit);
  await notify(
    db,
    shot,
    { ...notice, kind: 'reply', to: thread.filter((id) => !mentioned.includes(id)) },
    edit,
  );
}
