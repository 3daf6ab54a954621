import { emailSchema } from '@pegbar/model';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { OperatorError } from '../errors.ts';
import type { Variables } from './variables.ts';

export interface SmtpSettings {
  readonly host: string;
  readonly port: number;
  /** `starttls` never falls back to plain text. Either kind of TLS checks the server's certificate. */
  readonly tls: 'at-once' | 'starttls' | 'off';
  readonly auth: { readonly user: string; readonly pass: string } | undefined;
  readonly from: { readonly name: string; readonly address: string };
}

/** Nothing, if no mail server is set. */
export type MailSettings = SmtpSettings | undefined;

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

function serverIn(text: string) {
  const url = URL.parse(text);
  if (!url || !/^smtps?:$/.test(url.protocol) || !url.hostname) return undefined;
  if (url.pathname.length > 1 || url.search || url.hash) return undefined;
  const isSecure = url.protocol === 'smtps:';
  try {
    return {
      host: url.hostname.replace(/^\[|\]$/g, ''),
      port: Number(url.port) || (isSecure ? 465 : 587),
      isSecure,
      user: decodeURIComponent(url.username),
      pass: decodeURIComponent(url.password),
    };
  } catch {
    return undefined;
  }
}

function senderIn(text: string) {
  const [sender, ...others] = parseAddresses(text, { flatten: true });
  const address = emailSchema.safeParse(sender?.address).data;
  if (!address || others.length > 0 || /\p{Cc}/u.test(text)) return undefined;
  return { name: sender?.name || 'Pegbar', address };
}

/** The message never quotes the value, which may hold a password. */
const readBy = <Value>(read: (text: string) => Value | undefined, message: string) =>
  z
    .string()
    .transform(read)
    .refine((value) => value !== undefined, message);

const serverSchema = readBy(
  serverIn,
  'must be like smtp://user@mail.example.com:587 or smtps://user@mail.example.com, with any special characters of the password in PEGBAR_SMTP_PASSWORD',
);
const senderSchema = readBy(senderIn, 'must be one address, such as "Studio <pegbar@example.com>"');

export function readMailSettings(variable: Variables): MailSettings {
  const server = variable('PEGBAR_SMTP_URL', serverSchema);
  const password = variable('PEGBAR_SMTP_PASSWORD', z.string());
  const tls = variable('PEGBAR_SMTP_TLS', z.enum(['required', 'off'], 'must be required or off'));
  const from = variable('PEGBAR_MAIL_FROM', senderSchema);
  if (!server) {
    if (password || tls || from) throw new OperatorError('PEGBAR_SMTP_URL must be set too, to send mail.');
    return undefined;
  }

  const { host, port, isSecure, user } = server;
  const pass = password ?? server.pass;
  if (!from) throw new OperatorError('PEGBAR_MAIL_FROM must name the address that mail comes from.');
  if (Boolean(user) !== Boolean(pass)) {
    throw new OperatorError('PEGBAR_SMTP_URL must have both a user and a password, or neither.');
  }
  if (isSecure && tls === 'off') throw new OperatorError('PEGBAR_SMTP_TLS cannot be off with smtps://.');
  const isPlain = tls === undefined ? LOOPBACK.test(host) : tls === 'off';
  return {
    host,
    port,
    tls: isSecure ? 'at-once' : isPlain ? 'off' : 'starttls',
    auth: user ? { user, pass } : undefined,
    from,
  };
}
