import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';

export function statusRoutes(
  app: Routes,
  { database, installation }: Pick<Services, 'database' | 'installation'>,
): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: {
          200: z.object({
            status: z.literal('ok'),
            epoch: z.string().describe('Changes when a backup is restored.'),
          }),
        },
      },
    },
    async () => {
      await database.read((db) => db.selectFrom('installation').select('id').execute());
      return { status: 'ok' as const, epoch: installation.epoch };
    },
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    app.swagger(),
  );
}
