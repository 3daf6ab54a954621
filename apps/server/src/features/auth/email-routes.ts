import {
  emailProofSchema,
  emailSignInSchema,
  mailSentSchema,
  sessionSchema,
  type EmailSignIn,
} from '@pegbar/model';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { hashOfLink } from '../team/admission.ts';
import { createEmailProofs, PROOF_MINUTES } from './email-proofs.ts';
import { countStep, forgiveStep } from './network-limits.ts';
import { enter, linkAdmits, mayEnter, NEEDS_INVITATION } from './sign-up.ts';

const NOT_YOU = 'If you did not ask for this, you can ignore it.';

const REFUSAL = {
  subject: 'You need an invitation to sign in to Pegbar',
  paragraphs: [
    'This address has no account, so there is no code in this mail.',
    NEEDS_INVITATION,
    'If you run the server, its console says how to make the first account and how to open sign-up.',
    NOT_YOU,
  ],
};

function signInMail(
  publicUrl: string,
  { next, app }: EmailSignIn,
  { token, code }: { token: string; code: string },
) {
  const query = new URLSearchParams({
    token,
    ...(next && next !== '/' && { next }),
    ...(app && { app: '1' }),
  });
  return {
    subject: 'Sign in to Pegbar',
    code,
    link: { label: 'Sign in', url: `${publicUrl}/sign-in?${query.toString()}` },
    paragraphs: [
      `Type the code in Pegbar, or open the link. Either works once, within ${PROOF_MINUTES} minutes.`,
      NOT_YOU,
    ],
  };
}

export function emailRoutes(app: Routes, services: Services): void {
  const { database, installation, mailer, tokens, clock, publicUrl } = services;
  const proofs = createEmailProofs(installation.secret, clock);

  app.post(
    '/auth/email',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in link and code',
        body: emailSignInSchema,
        response: { 200: mailSentSchema },
      },
    },
    async (request) => {
      const { body } = request;
      const { email, invitation } = body;
      await database.write(async (db) => {
        await countStep(db, 'mail', request, clock());
        const hash = invitation && hashOfLink(invitation);
        const invitationHash = hash && (await linkAdmits(db, hash, clock())) ? hash : null;
        // A refused address gets a code too, which is never sent, so that no later answer tells the two apart.
        const proof = await proofs.issue(db, {
          email,
          invitationHash,
          askedFrom: body.app ? 'app' : 'browser',
        });
        const isWelcome = await mayEnter(db, services, { email, invitationHash });
        await mailer.send(db, {
          ...(isWelcome ? signInMail(publicUrl(), body, proof) : REFUSAL),
          to: email,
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
    async (request) => {
      // A link cannot be guessed, so it is never limited.
      const isCode = 'code' in request.body;
      const user = await database.write(async (db) => {
        if (isCode) await countStep(db, 'code', request, clock());
        const mail = await proofs.spend(db, request.body);
        if (mail instanceof HttpProblem) return mail;
        if (isCode) await forgiveStep(db, 'code', request);
        await forgiveStep(db, 'mail', request);
        return enter(db, services, mail);
      });
      if (user instanceof HttpProblem) throw user;
      return { token: await tokens.issue(user.id), user };
    },
  );
}
