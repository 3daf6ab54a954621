import type { EmailProof } from '@pegbar/model';
import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, timestamp, type Clock } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { AccountTables } from '../../platform/database/tables/accounts.ts';
import { fieldProblem, type HttpProblem } from '../../platform/http/problem.ts';
import { tooSoon } from '../../platform/rate-limit.ts';

export const PROOF_MINUTES = 15;
const TRIES_FOR_CODE = 5;
const WRONG_CODES_A_DAY = 20;
const MOST_UNUSED_MAILS = 5;

type MailRequest = Pick<AccountTables['signInMails'], 'email' | 'invitationHash' | 'askedFrom'>;

/** The link and the code of a sign-in mail. Either proves the address, and using one spends both. */
export function createEmailProofs(secret: string, clock: Clock) {
  const hashOf = (text: string) => createHmac('sha256', secret).update(`sign-in ${text}`).digest('hex');
  const liveMails = (db: Queries) =>
    db.selectFrom('signInMails').selectAll().where('expiresAt', '>', timestamp(clock()));

  async function forgetExpired(db: Queries): Promise<void> {
    await db.deleteFrom('signInMails').where('expiresAt', '<=', timestamp(clock())).execute();
    await db
      .deleteFrom('wrongCodes')
      .where('triedAt', '<=', timestamp(clock() - DAY_MS))
      .execute();
  }

  async function mailWithLink(db: Queries, token: string) {
    const mail = await liveMails(db).where('linkHash', '=', hashOf(token)).executeTakeFirst();
    return mail ?? fieldProblem(400, 'token', 'That link has expired or has been used. Ask for a new one.');
  }

  async function mailWithCode(db: Queries, email: string, code: string) {
    const wrongToday = await db
      .selectFrom('wrongCodes')
      .select('triedAt')
      .where('email', '=', email)
      .execute();
    if (wrongToday.length >= WRONG_CODES_A_DAY) {
      return fieldProblem(429, 'code', 'Too many wrong codes today. Use the link in the mail instead.');
    }
    const mail = await liveMails(db)
      .where('email', '=', email)
      .where('codeHash', 'is not', null)
      .executeTakeFirst();
    const hasTries = mail !== undefined && mail.wrongTries < TRIES_FOR_CODE;
    // Keyed hashes are compared, so the time that this takes says nothing of the code.
    if (hasTries && mail.codeHash === hashOf(`${email} ${code}`)) return mail;

    await db
      .insertInto('wrongCodes')
      .values({ email, triedAt: timestamp(clock()) })
      .execute();
    if (!mail) return fieldProblem(400, 'code', 'That code has expired or has been used. Ask for a new one.');
    if (!hasTries)
      return fieldProblem(429, 'code', 'Too many wrong tries. Use the link, or ask for a new code.');
    await db
      .updateTable('signInMails')
      .set({ wrongTries: mail.wrongTries + 1 })
      .where('linkHash', '=', mail.linkHash)
      .execute();
    return fieldProblem(400, 'code', 'That is not the code in the latest mail.');
  }

  /** Refuses only while the inbox holds working links of the same kind, so a stranger can lock nobody out. */
  async function requireRoomInInbox(db: Queries, { email, invitationHash, askedFrom }: MailRequest) {
    const unused = await liveMails(db)
      .where('email', '=', email)
      .where('askedFrom', '=', askedFrom)
      .where('invitationHash', invitationHash === null ? 'is' : 'is not', null)
      .orderBy('expiresAt')
      .execute();
    if (unused.length < MOST_UNUSED_MAILS) return;
    const message = `This address has just had ${MOST_UNUSED_MAILS} mails. Open the link in the latest, or wait ${PROOF_MINUTES} minutes.`;
    throw tooSoon(message, Date.parse(unused[0]!.expiresAt) - clock());
  }

  return {
    async issue(db: Queries, request: MailRequest): Promise<{ token: string; code: string }> {
      const { email } = request;
      await requireRoomInInbox(db, request);
      const token = randomBytes(32).toString('base64url');
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await forgetExpired(db);
      // One code at a time, or asking for many mails would make guessing easy. Earlier links stay good.
      await db.updateTable('signInMails').set({ codeHash: null }).where('email', '=', email).execute();
      await db
        .insertInto('signInMails')
        .values({
          ...request,
          linkHash: hashOf(token),
          codeHash: hashOf(`${email} ${code}`),
          wrongTries: 0,
          expiresAt: timestamp(clock() + PROOF_MINUTES * MINUTE_MS),
        })
        .execute();
      return { token, code };
    },

    /** Gives what the proven address asked for. A refusal is returned, since throwing it would undo the count of wrong tries. */
    async spend(db: Queries, proof: EmailProof): Promise<MailRequest | HttpProblem> {
      await forgetExpired(db);
      const mail = await ('token' in proof
        ? mailWithLink(db, proof.token)
        : mailWithCode(db, proof.email, proof.code));
      if (mail instanceof Error) return mail;
      await db.deleteFrom('signInMails').where('linkHash', '=', mail.linkHash).execute();
      return mail;
    },
  };
}
