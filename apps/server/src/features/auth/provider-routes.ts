import {
  nonceRequestSchema,
  nonceSchema,
  nonceSource,
  PROVIDER_NAMES,
  providerProofSchema,
  providerSchema,
  sessionSchema,
  type Provider,
} from '@pegbar/model';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { keepAppleGrant, REVOKE_APPLE_GRANTS, revokeAppleGrants } from './apple-grants.ts';
import { accountOfIdentity } from './identities.ts';
import { identityTokenReader, notConfirmed } from './identity-tokens.ts';
import { countStep, forgiveStep } from './network-limits.ts';
import { providersIn, returnUrl } from './providers.ts';
import { issueTicket, sha256, spendTicket } from './tickets.ts';

const NONCE_MS = 15 * MINUTE_MS;

export function providerRoutes(app: Routes, services: Services): void {
  const { database, settings, tokens, chores, clock, publicUrl } = services;
  const providers = providersIn(settings.signIn).map((facts) => ({
    ...facts,
    read: identityTokenReader(facts, clock),
  }));
  const nonceFor = (secret: string) => sha256(nonceSource(publicUrl(), secret));
  chores.add(REVOKE_APPLE_GRANTS, 10 * MINUTE_MS, () => revokeAppleGrants(services));

  function switchedOn(id: Provider) {
    const provider = providers.find((each) => each.id === id);
    if (provider) return provider;
    throw new HttpProblem(400, `Signing in with ${PROVIDER_NAMES[id]} is not switched on for this server.`);
  }

  app.post(
    '/auth/nonce',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Begin signing in with Apple or Google',
        body: nonceRequestSchema,
        response: { 200: nonceSchema },
      },
    },
    async (request) => {
      const { id, browser } = switchedOn(request.body.provider);
      const nonceSecret = await database.write(async (db) => {
        await countStep(db, 'nonce', request, clock());
        return issueTicket(db, id, clock(), NONCE_MS);
      });
      const nonce = nonceFor(nonceSecret);
      const query = new URLSearchParams({
        ...browser?.query,
        redirect_uri: returnUrl(publicUrl(), id),
        response_mode: 'form_post',
        state: request.body.app ? 'app' : 'browser',
        nonce,
      });
      // Apple reads a "+" as itself.
      return {
        nonce,
        nonceSecret,
        url: browser && `${browser.url}?${query.toString().replaceAll('+', '%20')}`,
      };
    },
  );

  for (const id of providerSchema.options) {
    app.post(
      `/auth/${id}`,
      {
        config: { access: 'public' },
        schema: {
          summary: `Sign in with an identity token from ${PROVIDER_NAMES[id]}`,
          body: providerProofSchema,
          response: { 200: sessionSchema },
        },
      },
      async (request) => {
        const provider = switchedOn(id);
        const { idToken, nonceSecret, authorizationCode } = request.body;
        const claims = await provider.read(idToken, nonceFor(nonceSecret));
        const user = await database.write(async (db) => {
          if (!(await spendTicket(db, id, nonceSecret, clock()))) throw notConfirmed(provider);
          await forgiveStep(db, 'nonce', request);
          return accountOfIdentity(db, services, provider, claims, request.body);
        });
        if (id === 'apple' && authorizationCode) {
          // The person is proven either way, and their next sign-in brings another code.
          await keepAppleGrant(services, user.id, claims, authorizationCode).catch((err: unknown) =>
            request.log.warn({ err }, "Apple's token was not kept."),
          );
        }
        return { token: await tokens.issue(user.id), user };
      },
    );
  }
}
