import { providerSchema, sessionSchema } from '@pegbar/model';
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

const credentialsSchema = sessionSchema.extend({
  address: z.string(),
  /** By this device's clock, which may not agree with the server's. */
  issuedMs: z.number().default(0),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const savedCredentials = savedValue('pegbar.credentials', credentialsSchema);

/** It fills the form next time, and says which server's links this device is expecting. */
export const savedAttempt = savedValue(
  'pegbar.sign-in',
  z.object({ address: z.string(), email: z.string() }),
);

/** What a browser needs when it comes back from a provider's page. */
export const savedProviderVisit = savedValue(
  'pegbar.provider-visit',
  z.object({
    provider: providerSchema,
    nonceSecret: z.string(),
    next: z.string(),
    invitation: z.string().optional(),
  }),
);
