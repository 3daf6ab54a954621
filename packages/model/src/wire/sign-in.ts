import { z } from 'zod';
import { emailSchema, nameSchema } from '../fields.ts';
import { userSchema } from '../records/people.ts';

/** The app sends this number in every request. It rises when app and server can no longer understand each other. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'pegbar-protocol';

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;
export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

/** The answer to `POST /auth/email`, whoever the address belongs to. */
export const mailSentSchema = z.object({
  /** `console`: no mail server is set, so mail is printed on the server's console. */
  mail: z.enum(['console', 'smtp']),
});

/** `GET /auth/options` */
export const signInOptionsSchema = mailSentSchema.extend({
  /** Those that work through a browser. */
  providers: z.array(providerSchema),
  /** Apple's own sheet works, in the iOS app. */
  appleInApp: z.boolean(),
  /** Providers work only for those who reach the server at this address. */
  publicUrl: z.string(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** The pages whose links an installed app opens. One that ends in a slash goes on with an id or a token. */
export const LINKED_PAGES = ['/sign-in', '/account', '/inbox', '/invite/', '/film/', '/shot/', '/reel/'];

/** A page of this app, and never another site. */
export const ownPageSchema = z
  .string()
  .max(300)
  .regex(/^\/$|^(\/[\w-][\w.-]*)+(\?[\w=&-]+)?$/, 'Use the path of a page, such as /account.');

/** From an invitation's link, or from the first account's. It lets a new account in. */
const invitationTokenSchema = z.string().min(1).max(200);

/** `POST /auth/email` */
export const emailSignInSchema = z.object({
  email: emailSchema,
  invitation: invitationTokenSchema.optional(),
  /** Where the link leads after signing in. */
  next: ownPageSchema.optional(),
  /** The installed app is asking, so a browser that gets the link offers to pass it on. */
  app: z.boolean().optional(),
});
export type EmailSignIn = z.infer<typeof emailSignInSchema>;

/** `POST /auth/nonce` */
export const nonceRequestSchema = z.object({ provider: providerSchema, app: z.boolean().optional() });

export const nonceSchema = z.object({
  /** For the provider, which puts it in the identity token. */
  nonce: z.string(),
  /** Stays on the device. Without it, the identity token signs nobody in. */
  nonceSecret: z.string(),
  /** The provider's page, if it works through a browser. */
  url: z.url({ protocol: /^https?$/ }).optional(),
});
export type Nonce = z.infer<typeof nonceSchema>;

/** A nonce is the SHA-256 of this, in hex. It names the server, so that no other can pass it off as its own. */
export function nonceSource(publicUrl: string, nonceSecret: string): string {
  return `${publicUrl} ${nonceSecret}`;
}

/** `POST /auth/apple` and `POST /auth/google` */
export const providerProofSchema = z.object({
  idToken: z.string().min(1).max(8_000),
  nonceSecret: z.string().min(1).max(200),
  /** Apple's. It buys the token that is revoked when the account is deleted. */
  authorizationCode: z.string().max(1_000).optional(),
  /** Apple gives it beside the token, and only the first time. */
  name: z.string().max(1_000).optional(),
  invitation: invitationTokenSchema.optional(),
});
export type ProviderProof = z.infer<typeof providerProofSchema>;

/** An account whose provider vouched for no address has a stand-in with no "@", which matches nothing. */
export function provenEmail(email: string): string | undefined {
  return email.includes('@') ? email : undefined;
}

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
