import type { FastifyBaseLogger } from 'fastify';
import type { Chores } from '../chores.ts';
import type { Clock } from '../clock.ts';
import type { Settings } from '../settings/settings.ts';
import type { Storage } from '../storage.ts';
import { consoleMailer } from './console-mailer.ts';
import type { Mailer } from './mailer.ts';

export interface MailerParts extends Storage {
  readonly settings: Settings;
  readonly chores: Chores;
  readonly clock: Clock;
  readonly print: (text: string) => void;
  readonly log?: Pick<FastifyBaseLogger, 'warn' | 'error'>;
}

export function openMailer({ bus, print }: MailerParts): Mailer {
  return consoleMailer(bus, print);
}
