import { FIRST_ONION_SETTINGS, idSchema, onionSettingsSchema } from '@pegbar/model';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';

const PATH = '/shots/:id/onion-settings';
const params = z.object({ id: idSchema });
const response = { 200: onionSettingsSchema };

export function onionRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  const config = { access: membersOf('shot') };

  app.get(
    PATH,
    { config, schema: { summary: 'Your own onion skin settings for a shot', params, response } },
    async (request) => {
      const row = await database.read((db) =>
        db
          .selectFrom('onionSettings')
          .select('record')
          .where('shotId', '=', request.params.id)
          .where('userId', '=', callerOf(request).id)
          .executeTakeFirst(),
      );
      return row ? onionSettingsSchema.parse(JSON.parse(row.record)) : FIRST_ONION_SETTINGS;
    },
  );

  app.put(
    PATH,
    {
      config,
      schema: {
        summary: 'Replace your own onion skin settings for a shot',
        params,
        body: onionSettingsSchema.extend({ entries: onionSettingsSchema.shape.entries.default([]) }),
        response,
      },
    },
    async (request) => {
      const record = JSON.stringify(request.body);
      await database.write((db) =>
        db
          .insertInto('onionSettings')
          .values({ shotId: request.params.id, userId: callerOf(request).id, record })
          .onConflict((conflict) => conflict.columns(['shotId', 'userId']).doUpdateSet({ record }))
          .execute(),
      );
      return request.body;
    },
  );
}
