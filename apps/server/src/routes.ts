import type { FastifyInstance } from 'fastify';
import { guardRoutes } from './features/access/guard.ts';
import { accountRoutes } from './features/account/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { brushRoutes } from './features/brushes/routes.ts';
import { tipRoutes } from './features/brushes/tip-routes.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { filmRoutes } from './features/films/routes.ts';
import { frameRoutes } from './features/frames/routes.ts';
import { imageRoutes } from './features/images/routes.ts';
import { importRoutes } from './features/imports/routes.ts';
import { inboxRoutes } from './features/inbox/routes.ts';
import { liveRoutes } from './features/live/routes.ts';
import { lockRoutes } from './features/locks/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { modelSheetRoutes } from './features/model-sheets/routes.ts';
import { noteRoutes } from './features/notes/routes.ts';
import { onionRoutes } from './features/onion/routes.ts';
import { paletteRoutes } from './features/palettes/routes.ts';
import { productionRoutes } from './features/production/routes.ts';
import { reelRoutes } from './features/reel/routes.ts';
import { shotRoutes } from './features/shots/routes.ts';
import { shotSyncRoutes } from './features/shots/sync-routes.ts';
import { soundRoutes } from './features/sound/routes.ts';
import { soundtrackRoutes } from './features/sound/soundtrack-routes.ts';
import { describeRoutes } from './features/status/openapi.ts';
import { readinessRoute } from './features/status/readiness.ts';
import { statusRoutes } from './features/status/routes.ts';
import { teamRoutes } from './features/team/routes.ts';
import { versionRoutes } from './features/versions/routes.ts';
import { webRoutes } from './features/web/routes.ts';
import type { Routes } from './platform/http/create-http-app.ts';
import type { Services } from './services.ts';

const FEATURES: readonly ((app: Routes, services: Services) => void | Promise<void>)[] = [
  statusRoutes,
  readinessRoute,
  authRoutes,
  accountRoutes,
  filmRoutes,
  teamRoutes,
  shotRoutes,
  shotSyncRoutes,
  lockRoutes,
  versionRoutes,
  noteRoutes,
  productionRoutes,
  inboxRoutes,
  liveRoutes,
  mediaRoutes,
  frameRoutes,
  reelRoutes,
  onionRoutes,
  paletteRoutes,
  modelSheetRoutes,
  brushRoutes,
  tipRoutes,
  imageRoutes,
  soundRoutes,
  soundtrackRoutes,
  importRoutes,
  exportRoutes,
];

export async function addRoutes(app: FastifyInstance, services: Services): Promise<void> {
  guardRoutes(app, services);
  await describeRoutes(app);
  const { metricsToken } = services.settings;
  if (metricsToken)
    (await import('./features/status/metrics.ts')).serveMetrics(app, services.database, metricsToken);
  // Each in a scope of its own, so that one feature's hooks and body parsers do not reach another.
  for (const feature of FEATURES) await app.register(async (scope: Routes) => feature(scope, services));
  await app.register((scope: Routes) => webRoutes(scope, services.settings.webDir));
}
