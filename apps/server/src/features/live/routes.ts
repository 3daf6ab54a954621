import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';

export function liveRoutes(_app: Routes, _services: Services): void {}
