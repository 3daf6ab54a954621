import type { Variables } from './variables.ts';

export type MailSettings = ReturnType<typeof readMailSettings>;

export function readMailSettings(_variable: Variables) {
  return undefined;
}
