import { emailProofSchema, emailSignInSchema, sessionSchema, signInOptionsSchema } from '@pegbar/model';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { accountFor } from '../account/users.ts';
import { createEmailProofs, PROOF_MINUTES } from './email-proofs.ts';

type Needs = Pick<Services, 'database' | 'installation' | 'mailer' | 'tokens' | 'clock' | 'publicUrl'>;

export function authRoutes(
  app: Routes,
  { database, installation, mailer, tokens, clock, publicUrl }: Needs,
): void {
  const proofs = createEmailProofs(installation.secret, clock);

  app.get(
    '/auth/options',
    {
      config: { access: 'public' },
      schema: { summary: 'The ways to sign in', response: { 200: signInOptionsSchema } },
    },
    () => ({ mail: mailer.kind }),
  );

  app.post(
    '/auth/email',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in link and code',
        body: emailSignInSchema,
        response: { 200: signInOptionsSchema },
      },
    },
    async ({ body: { email } }) => {
      await database.write(async (db) => {
        const { token, code } = await proofs.issue(db, email);
        await mailer.send(db, {
          to: email,
          subject: 'Sign in to Pegbar',
          code,
          link: { label: 'Sign in', url: `${publicUrl()}/sign-in?token=${token}` },
          paragraphs: [`Use either one, once, within ${PROOF_MINUTES} minutes.`],
          expiresAt: timestamp(clock() + PROOF_MINUTES * MINUTE_MS),
        });
      });
      return { mail: mailer.kind };
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: "Sign in with a mail's link or code",
        body: emailProofSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const user = await database.write(async (db) => {
        const email = await proofs.spend(db, body);
        return email instanceof HttpProblem ? email : accountFor(db, email, timestamp(clock()));
      });
      if (user instanceof HttpProblem) throw user;
      return { token: await tokens.issue(user.id), user };
    },
  );
}
