import type { SignInOptions } from '@pegbar/model';
import type { Queries } from '../database/database.ts';

/** Every part is plain text, whoever typed it. */
export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly paragraphs: readonly string[];
  readonly code?: string;
  readonly link?: { readonly label: string; readonly url: string };
  /** After this time the mail is of no use, so it is no longer sent. */
  readonly expiresAt: string;
}

export interface Mailer {
  readonly kind: SignInOptions['mail'];
  /** Call it inside `database.write`. */
  send(db: Queries, mail: Mail): Promise<void>;
}

/** For a server with no mail server: whoever watches its console passes the mail on. */
export function consoleMailer(print: (text: string) => void): Mailer {
  return {
    kind: 'console',
    send(_db, { to, subject, paragraphs, code, link }) {
      const lines = [code && `Code: ${code}`, link && `Link: ${link.url}`, ...paragraphs].filter(Boolean);
      print(`\nMail to ${to}: ${subject}\n${lines.map((line) => `  ${line}`).join('\n')}\n`);
      return Promise.resolve();
    },
  };
}
