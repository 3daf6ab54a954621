import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { writeFolder } from '../archive/index.ts';

/** A folder with these files, by their paths, that lasts until the running test ends. */
export async function folderWith(files: Record<string, string | Uint8Array> = {}): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  await writeFolder(
    folder,
    Object.entries(files).map(([path, content]) => ({ path, content })),
  );
  return folder;
}
