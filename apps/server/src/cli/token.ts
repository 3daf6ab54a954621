import { emailSchema } from '@pegbar/model';
import { Command } from 'commander';
import { accountFor } from '../features/account/users.ts';
import { createSessionTokens } from '../features/auth/session-tokens.ts';
import { timestamp } from '../platform/clock.ts';
import { OperatorError } from '../platform/errors.ts';
import { readSettings, type SettingFlags } from '../platform/settings/settings.ts';
import { openStorage } from '../platform/storage.ts';
import { dataOption } from './data-option.ts';

async function printToken(address: string, flags: SettingFlags): Promise<void> {
  const { data: email, error } = emailSchema.safeParse(address);
  if (error) throw new OperatorError(error.issues[0]!.message);
  const storage = await openStorage(readSettings(process.env, flags));
  const { database } = storage;
  try {
    const user = await database.write((db) => accountFor(db, email, timestamp(Date.now())));
    const tokens = await createSessionTokens(storage, Date.now);
    console.log(await tokens.issue(user.id));
  } finally {
    await storage.close();
  }
}

export const tokenCommand = new Command('token')
  .description('print a bearer token for an address, creating its account if needed')
  .argument('<email>')
  .addOption(dataOption)
  .action(printToken);
