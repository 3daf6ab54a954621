import { randomUUID } from 'node:crypto';
import type { Bus } from '../bus.ts';
import { publishAfterCommit } from '../database/after-commit.ts';
import { oneLine, type Mailer } from './mailer.ts';

/** For a server with no mail server: whoever watches its console passes the mail on. */
export function consoleMailer(bus: Bus, print: (text: string) => void): Mailer {
  // A topic of its own, so that only this process prints.
  const topic = `console:${randomUUID()}`;
  const stopPrinting = bus.subscribe(topic, print);
  return {
    kind: 'console',
    send(db, { to, subject, paragraphs, code, link }) {
      const lines = [code && `Code: ${code}`, link && `Link: ${link.url}`, ...paragraphs];
      const body = lines.map((line) => (line ? `  ${oneLine(line)}\n` : '')).join('');
      publishAfterCommit(db, topic, `\nMail to ${to}: ${oneLine(subject)}\n${body}`);
      return Promise.resolve();
    },
    close: () => Promise.resolve(stopPrinting()),
  };
}
