import { LINKED_PAGES } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { notFound } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';

const APP_PATHS = LINKED_PAGES.map((page) => (page.endsWith('/') ? `${page}*` : page));

/** The files by which iOS and Android learn that an installed app may open this server's links. */
export function appLinkRoutes(app: Routes, { settings }: Pick<Services, 'settings'>): void {
  const { iosAppId, androidPackage, androidFingerprints } = settings.signIn;
  const files = {
    'apple-app-site-association': iosAppId && {
      applinks: { details: [{ appIDs: [iosAppId], components: APP_PATHS.map((path) => ({ '/': path })) }] },
    },
    'assetlinks.json': androidFingerprints && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ],
  };
  for (const [name, content] of Object.entries(files)) {
    app.get(`/.well-known/${name}`, { config: { access: 'public' }, schema: { hide: true } }, () => {
      if (!content) throw notFound('page or route');
      return content;
    });
  }
}
