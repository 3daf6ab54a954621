import { signInOptionsSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { appLinkRoutes } from './app-link-routes.ts';
import { emailRoutes } from './email-routes.ts';
import { providerRoutes } from './provider-routes.ts';
import { providersIn, takesReturns } from './providers.ts';
import { returnRoutes } from './return-routes.ts';
import { sessionRoutes } from './session-routes.ts';

export async function authRoutes(app: Routes, services: Services): Promise<void> {
  const { settings, mailer, publicUrl } = services;

  app.get(
    '/auth/options',
    {
      config: { access: 'public' },
      schema: { summary: 'The ways to sign in', response: { 200: signInOptionsSchema } },
    },
    () => ({
      mail: mailer.kind,
      providers: providersIn(settings.signIn)
        .filter(({ browser }) => browser && takesReturns(publicUrl()))
        .map(({ id }) => id),
      appleInApp: settings.signIn.apple?.bundleId !== undefined,
      publicUrl: publicUrl(),
    }),
  );

  emailRoutes(app, services);
  providerRoutes(app, services);
  sessionRoutes(app, services);
  appLinkRoutes(app, services);
  // These take forms, which no other route may: any site can post one.
  await app.register(async (scope: Routes) => returnRoutes(scope, services));
}
