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
  /** What it is about. It replaces a mail on the same topic that is still waiting. */
  readonly topic?: string;
}

export interface Mailer {
  readonly kind: SignInOptions['mail'];
  /** Call it inside `database.write`. The mail leaves after the commit, and never if the work is undone. */
  send(db: Queries, mail: Mail): Promise<void>;
  /** What has not been sent by then waits for the next start. */
  close(): Promise<void>;
}

/** Without what could start a line, steer a terminal, or reverse the text that follows. */
export function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ').replace(/[\u202A-\u202E\u2066-\u2069]/g, '');
}
