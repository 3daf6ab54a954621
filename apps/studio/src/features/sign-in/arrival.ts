import { emailSchema, ownPageSchema } from '@pegbar/model';
import { z } from 'zod';
import { ownServerAddress } from '@/platform/own-server';
import { serverAddressSchema } from './server-address';

const lenient = <Value>(schema: z.ZodType<Value>) => schema.optional().catch(undefined);
const tokenSchema = z.string().min(1).max(200);

const paramsSchema = z.object({
  /** A mail's, which signs in. */
  token: lenient(tokenSchema),
  /** The first account's. Any other is part of `next`. */
  invitation: lenient(tokenSchema),
  next: ownPageSchema.catch('/'),
  email: lenient(emailSchema),
  /** The server whose link opened the installed app. */
  server: lenient(serverAddressSchema),
  /** The installed app asked for this mail. */
  app: lenient(z.string()),
});

/** What the sign-in page's address says. Anyone can write one, so what does not fit is dropped. */
export type Arrival = z.infer<typeof paramsSchema>;

export function readArrival(params: Record<string, unknown>): Arrival {
  const arrival = paramsSchema.parse(params);
  if (params['server'] !== undefined && !(ownServerAddress ?? arrival.server)) return { next: '/' };
  return {
    ...arrival,
    server: ownServerAddress ?? arrival.server,
    invitation: arrival.invitation ?? /^\/invite\/([^/?]{1,200})/.exec(arrival.next)?.[1],
  };
}
