import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { invitationRoutes } from './invitation-routes.ts';
import { inviteeRoutes } from './invitee-routes.ts';
import { memberRoutes } from './member-routes.ts';

export function teamRoutes(app: Routes, services: Services): void {
  memberRoutes(app, services);
  invitationRoutes(app, services);
  inviteeRoutes(app, services);
}
