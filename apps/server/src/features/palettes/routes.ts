import {
  filmColorInputSchema,
  filmColorSchema,
  LIMITS,
  paletteColorInputSchema,
  paletteColorSchema,
} from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { membersOf, ownerOf } from '../access/access.ts';
import { addListRoutes } from '../lists/list-routes.ts';

const PALETTE_LIMIT = {
  most: LIMITS.colorsInPalette,
  messageIfFull: `A palette holds at most ${LIMITS.colorsInPalette} colours.`,
};

export function paletteRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  addListRoutes(app, database, {
    table: 'paletteColors',
    listPath: '/palette-colors',
    recordPath: '/palette-colors/:id',
    access: ownerOf('colour'),
    title: 'your palette',
    inputSchema: paletteColorInputSchema,
    recordSchema: paletteColorSchema,
    ...PALETTE_LIMIT,
  });

  addListRoutes(app, database, {
    table: 'filmColors',
    listPath: '/films/:id/colors',
    recordPath: '/film-colors/:id',
    access: membersOf('colour'),
    title: "a film's palette",
    inputSchema: filmColorInputSchema,
    recordSchema: filmColorSchema,
    ...PALETTE_LIMIT,
  });
}
