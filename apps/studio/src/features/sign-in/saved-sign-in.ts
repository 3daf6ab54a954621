import { sessionSchema } from '@pegbar/model';
import { z } from 'zod';
import { secrets } from '@/platform/secrets';

function savedValue<Value>(key: string, schema: z.ZodType<Value>) {
  return {
    /** What cannot be read counts as never saved: the person signs in again. */
    async read(): Promise<Value | undefined> {
      try {
        return schema.parse(JSON.parse((await secrets.get(key)) ?? ''));
      } catch {
        return undefined;
      }
    },
    write: (value: Value) => secrets.set(key, JSON.stringify(value)),
    remove: () => secrets.remove(key),
    watch: (listener: () => void) => secrets.watch(key, listener),
  };
}

const credentialsSchema = sessionSchema.extend({ address: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export const savedCredentials = savedValue('pegbar.credentials', credentialsSchema);

const attemptSchema = z.object({ address: z.string(), email: z.string(), next: z.string() });
export type Attempt = z.infer<typeof attemptSchema>;

/** The last request for a code. It fills the form next time, and tells a link which server and page it is for. */
export const savedAttempt = savedValue('pegbar.sign-in', attemptSchema);
