import { cp, glob, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../../bin/launcher/places.mjs';
import { test as base } from './fixtures.ts';

/** The server has a copy of the built app, in `serverSettings.PEGBAR_WEB_DIR`, which `rebuild` may change. */
export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverSettings: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'pegbar-build-'));
    const filter = (path: string) => !/\.(br|gz)$/.test(path);
    await cp(process.env.PEGBAR_WEB_DIR ?? join(ROOT, 'apps/studio/dist'), folder, {
      recursive: true,
      filter,
    });
    await provide({ PEGBAR_WEB_DIR: folder });
    await rm(folder, { recursive: true });
  },
});

/** Gives each script that the text names the name that it has after `rebuild`. */
export const renamed = (text: string) => text.replaceAll(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-00000000$1');

/** Changes the files as building changed code would. */
export async function rebuild(folder: string): Promise<void> {
  for (const file of await Array.fromAsync(glob(join(folder, '**/*.{js,html}')))) {
    await writeFile(file, renamed(await readFile(file, 'utf8')).replace('"index.html",revision:"', '$&2'));
    await rename(file, renamed(file));
  }
}
