import { once } from 'node:events';
import { connect } from 'node:net';
import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { SmtpSettings } from '../settings/mail-settings.ts';
import { htmlBody, textBody } from './mail-bodies.ts';
import type { QueuedMail } from './mail-queue.ts';
import { oneLine, type Mail } from './mailer.ts';

const ENCODED_WORD_LENGTH = 52;
const SIGN_IN_FIRST = 530;

/** Nodemailer passes on what looks like an encoded word, which a mail program would then show as other text. */
function subjectField(subject: string) {
  if (!subject.includes('=?')) return { subject };
  const value = encodeWord(subject, 'B', ENCODED_WORD_LENGTH);
  return { headers: { Subject: { prepared: true, foldLines: true, value } } };
}

/** Hands one mail over, on a connection of its own, which `signal` cuts at any stage. */
export async function sendBySmtp(
  { host, port, tls, auth, from }: SmtpSettings,
  mail: Mail,
  { id, queuedAt }: QueuedMail,
  signal: AbortSignal,
): Promise<void> {
  const connection = connect({ host, port, signal, noDelay: true });
  // Nodemailer reports errors while it listens. One that comes before or after must not end the process.
  connection.on('error', () => undefined);
  try {
    await once(connection, 'connect');
    const transport = createTransport({
      host,
      port,
      connection,
      secure: tls === 'at-once',
      requireTLS: tls === 'starttls',
      ignoreTLS: tls === 'off',
      ...(auth && { auth }),
      disableFileAccess: true,
      disableUrlAccess: true,
    });
    const { headers, ...subject } = subjectField(oneLine(mail.subject));
    await transport.sendMail({
      from,
      to: { name: '', address: mail.to },
      ...subject,
      // The same on every try, so that a mail which was sent twice can be shown once.
      messageId: `<${id}@${from.address.split('@')[1]}>`,
      date: new Date(queuedAt),
      headers: { ...headers, 'Auto-Submitted': 'auto-generated' },
      text: textBody(mail),
      html: htmlBody(mail),
    });
  } finally {
    connection.destroy();
  }
}

/** A refusal of this recipient or this mail. One of our password or our sender may pass, once the settings are put right. */
export function isRefusedForGood(error: unknown): boolean {
  if (!(error instanceof Error && 'responseCode' in error && 'command' in error)) return false;
  const code = Number(error.responseCode);
  return code >= 500 && code !== SIGN_IN_FIRST && (error.command === 'RCPT TO' || error.command === 'DATA');
}
