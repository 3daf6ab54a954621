import { brushPresetInputSchema, brushPresetSchema, LIMITS, toolSettingsRecordSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { ownerOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { addListRoutes } from '../lists/list-routes.ts';
import { findToolSettings, offerToolSettings } from './tool-settings.ts';

export function brushRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  addListRoutes(app, database, {
    table: 'brushPresets',
    listPath: '/brush-presets',
    recordPath: '/brush-presets/:id',
    access: ownerOf('brush'),
    title: 'your saved brushes',
    inputSchema: brushPresetInputSchema,
    recordSchema: brushPresetSchema,
    most: LIMITS.presetsOfUser,
    messageIfFull: `You can save at most ${LIMITS.presetsOfUser} brushes.`,
  });

  app.get(
    '/me/tool-settings',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Your brush, eraser and colour, or null if none were sent yet',
        response: { 200: toolSettingsRecordSchema.nullable() },
      },
    },
    (request) => database.read((db) => findToolSettings(db, callerOf(request).id)),
  );

  app.put(
    '/me/tool-settings',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Store your brush, eraser and colour, unless the stored ones were changed later',
        body: toolSettingsRecordSchema,
        response: { 200: toolSettingsRecordSchema },
      },
    },
    (request) => database.write((db) => offerToolSettings(db, callerOf(request).id, request.body)),
  );
}
