import { z } from 'zod';
import { emailSchema, nameSchema } from '../fields.ts';
import { userSchema } from '../records/people.ts';

/** `GET /auth/options`, and the answer to `POST /auth/email`. */
export const signInOptionsSchema = z.object({
  /** `console`: no mail server is set, so mail is printed on the server's console. */
  mail: z.enum(['console', 'smtp']),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** `POST /auth/email` */
export const emailSignInSchema = z.object({ email: emailSchema });

/** People type and paste codes with spaces or dashes in them. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the mail.');

/** `POST /auth/email/verify`, with the link's token or with the code. */
export const emailProofSchema = z.union([
  z.object({ token: z.string().min(1).max(200) }),
  z.object({ email: emailSchema, code: signInCodeSchema }),
]);
export type EmailProof = z.infer<typeof emailProofSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `PATCH /me` */
export const accountInputSchema = z.object({ displayName: nameSchema });
