import type { FastifyBaseLogger } from 'fastify';
import type { Chores } from '../chores.ts';
import { MINUTE_MS, type Clock } from '../clock.ts';
import { publishAfterCommit } from '../database/after-commit.ts';
import type { Queries } from '../database/database.ts';
import type { SmtpSettings } from '../settings/mail-settings.ts';
import type { Storage } from '../storage.ts';
import {
  forgetExpiredMail,
  forgetMail,
  markMailRefused,
  nextDueMail,
  postponeMail,
  queueMail,
  type QueuedMail,
} from './mail-queue.ts';
import { createMailSeal } from './mail-seal.ts';
import type { Mailer } from './mailer.ts';
import { isRefusedForGood, sendBySmtp } from './smtp.ts';

export const SEND_MAIL = 'send mail';
const QUEUED = 'mail:queued';
const LOOK_EVERY_MS = 2_000;
/** Mail services allow few connections at once. */
const SENDS_AT_ONCE = 3;
/** A send that takes longer gives up its place, so that slow recipients hold up nobody. */
const SLOW_MS = 2_000;
const MOST_CONNECTIONS = 64;
const SEND_LIMIT_MS = 90_000;
/** No process takes a mail for this long after another has, in case that one died. */
const CLAIM_MS = 2 * MINUTE_MS;
const STOP_GRACE_MS = 1_000;

export interface SmtpMailerParts extends Storage {
  readonly chores: Chores;
  readonly clock: Clock;
  readonly log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
}

interface Send {
  readonly startedMs: number;
  readonly abort: AbortController;
  readonly ended: Promise<void>;
}

/** A quarter of the time that it has waited: soon after a hiccup, and seldom in a long outage. */
function retryDelayMs(waitedMs: number): number {
  return Math.min(Math.max(waitedMs / 4, LOOK_EVERY_MS), 10 * MINUTE_MS);
}

/** `send` only adds to a queue in the database, so no reply waits for the mail server or tells what it said. */
export function smtpMailer(smtp: SmtpSettings, parts: SmtpMailerParts): Mailer {
  const { database, bus, installation, chores, clock, log } = parts;
  const seal = createMailSeal(installation.secret);
  /** By recipient, so that one address never takes more than one place. */
  const sends = new Map<string, Send>();
  let isClosed = false;

  async function deliver(queued: QueuedMail, signal: AbortSignal): Promise<void> {
    try {
      await sendBySmtp(smtp, seal.open(queued.sealed), queued, signal);
    } catch (error) {
      // A spam filter may quote the link that it objects to.
      const reason = String(error instanceof Error ? error.message : error).replace(/[\w-]{32,}/g, '…');
      const facts = { to: queued.recipient, reason };
      if (isRefusedForGood(error)) {
        await database.write((db) => markMailRefused(db, queued.id));
        return log.error(facts, 'The mail server refused a mail.');
      }
      const delayMs = isClosed ? 0 : retryDelayMs(clock() - Date.parse(queued.queuedAt));
      await database.write((db) => postponeMail(db, queued.id, clock() + delayMs));
      if (!isClosed) log.warn(facts, 'A mail was not sent. It will be tried again.');
      return;
    }
    await database.write((db) => forgetMail(db, queued.id));
  }

  function start(queued: QueuedMail): void {
    const abort = new AbortController();
    const limit = setTimeout(() => abort.abort(), SEND_LIMIT_MS);
    const ended = deliver(queued, abort.signal)
      .catch((err: unknown) => log.error({ err }, 'The mail queue could not be updated.'))
      .finally(() => {
        clearTimeout(limit);
        sends.delete(queued.recipient);
        void chores.run(SEND_MAIL);
      });
    sends.set(queued.recipient, { startedMs: clock(), abort, ended });
  }

  function hasRoom(): boolean {
    const quick = [...sends.values()].filter(({ startedMs }) => clock() - startedMs < SLOW_MS);
    return !isClosed && quick.length < SENDS_AT_ONCE && sends.size < MOST_CONNECTIONS;
  }

  const nextMail = (db: Queries) => nextDueMail(db, clock(), [...sends.keys()]);

  chores.add(SEND_MAIL, LOOK_EVERY_MS, async () => {
    // Reading first spares an idle server a write every few seconds.
    while (hasRoom() && (await database.read(nextMail))) {
      const claimed = await database.write(async (db) => {
        const queued = await nextMail(db);
        if (queued) await postponeMail(db, queued.id, clock() + CLAIM_MS);
        return queued;
      });
      if (claimed) start(claimed);
    }
  });
  chores.add('forget expired mail', 10 * MINUTE_MS, () =>
    database.write((db) => forgetExpiredMail(db, clock())),
  );
  const stopListening = bus.subscribe(QUEUED, () => void chores.run(SEND_MAIL));
  void chores.run(SEND_MAIL);

  return {
    kind: 'smtp',
    async send(db, mail) {
      await queueMail(db, mail, seal.close(mail), clock());
      publishAfterCommit(db, QUEUED, '');
    },
    async close() {
      isClosed = true;
      stopListening();
      // A run that is under way may still start one more.
      await chores.run(SEND_MAIL);
      const cutOff = setTimeout(() => sends.forEach(({ abort }) => abort.abort()), STOP_GRACE_MS);
      await Promise.all([...sends.values()].map(({ ended }) => ended));
      clearTimeout(cutOff);
    },
  };
}
