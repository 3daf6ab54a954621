import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';

export function statusRoutes(app: Routes): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server is running',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => ({ status: 'ok' as const }),
  );

  app.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This document', response: { 200: z.unknown().meta({ type: 'object' }) } },
    },
    () => app.swagger(),
  );
}
