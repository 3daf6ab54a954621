import type { ShotDocument } from '@pegbar/formats';
import { exportRequestSchema } from '@pegbar/model';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { z } from 'zod';
import { tempFolder } from '../../../testing/temp-folder.ts';
import { exportShots, type ExportOptions } from '../export-shots.ts';
import { Painters } from '../painting/painters.ts';
import { ffmpeg } from './decoding.ts';

export const FILM = { title: 'The film', width: 32, height: 16, palette: [] };

/** For one test file. Its exports share their threads, whose start would be most of its time. */
export function exporter() {
  const painters = new Painters({ threads: 2 });
  afterAll(() => painters.close());
  return async (
    documents: readonly ShotDocument[],
    request: z.input<typeof exportRequestSchema>,
    options: Partial<ExportOptions> = {},
  ) => {
    const outPath = options.outPath ?? join(await tempFolder(), `out.${request.format}`);
    const { signal } = new AbortController();
    const losses = await exportShots(documents, exportRequestSchema.parse(request), {
      outPath,
      ffmpeg,
      signal,
      painters,
      ...options,
    });
    return { path: outPath, losses };
  };
}
