import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';

export function statusRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.read((db) => db.selectFrom('installation').select('id').execute());
      return { status: 'ok' as const };
    },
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
