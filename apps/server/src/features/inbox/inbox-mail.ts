import { describeEntry, entryAddress, provenEmail, type InboxEntry } from '@pegbar/model';
import { DAY_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Mail } from '../../platform/mail/mailer.ts';
import type { Services } from '../../services.ts';
import { entriesOf, inboxSettingsOf } from './inbox-rows.ts';

const ENTRIES_IN_MAIL = 20;

type Needs = Pick<Services, 'database' | 'mailer' | 'clock' | 'publicUrl'>;

function lineOf(entry: InboxEntry): string {
  const what = `${describeEntry(entry)}, in “${entry.filmTitle}”`;
  return entry.excerpt ? `${what}: ${entry.excerpt}` : `${what}.`;
}

function wordsFor(
  entries: readonly InboxEntry[],
  url: string,
): Pick<Mail, 'subject' | 'paragraphs' | 'link'> {
  const only = entries.length === 1 ? entries[0] : undefined;
  const others = entries.length - ENTRIES_IN_MAIL;
  return {
    subject: only ? describeEntry(only) : `${entries.length} updates in your Pegbar inbox`,
    paragraphs: [
      ...entries.slice(0, ENTRIES_IN_MAIL).map(lineOf),
      ...(others > 0 ? [`Your inbox has ${others} more.`] : []),
      `You can turn these mails off at ${url}/account`,
    ],
    link: only
      ? { label: 'Open the shot', url: url + entryAddress(only) }
      : { label: 'Open your inbox', url: `${url}/inbox` },
  };
}

/** Once one entry is due, all that wait go with it. */
async function mailBatch(db: Queries, { mailer, clock, publicUrl }: Needs, userId: string): Promise<void> {
  const entries = await entriesOf(db, userId).where('entry.mailAt', 'is not', null).execute();
  if (entries.length === 0) return;
  await db
    .updateTable('inboxEntries')
    .set({ mailAt: null })
    .where('userId', '=', userId)
    .where('mailAt', 'is not', null)
    .execute();
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const to = provenEmail(user.email);
  if (!to || !(await inboxSettingsOf(db, userId)).email) return;
  await mailer.send(db, { to, ...wordsFor(entries, publicUrl()), expiresAt: timestamp(clock() + DAY_MS) });
}

/** A batch is taken and queued in one write, so two processes cannot both send it. */
export async function mailDueEntries(needs: Needs): Promise<void> {
  const { database, clock } = needs;
  const due = await database.read((db) =>
    db
      .selectFrom('inboxEntries')
      .select('userId')
      .distinct()
      .where('mailAt', '<=', timestamp(clock()))
      .execute(),
  );
  for (const { userId } of due) await database.write((db) => mailBatch(db, needs, userId));
}
