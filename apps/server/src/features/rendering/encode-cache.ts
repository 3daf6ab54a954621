import { randomUUID } from 'node:crypto';
import { copyFile, link, mkdir, open, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from '../../platform/errors.ts';

// Encoded shots and sound, in files named by a hash of all that went into them. Exports take and give them as hard
// links, so one export can trim the cache while another, in any process, still reads what it took.

const MOST_BYTES = 2 * 2 ** 30;

function linkOrCopy(from: string, to: string): Promise<void> {
  return link(from, to).catch(() => copyFile(from, to));
}

/** Whether the cache had it, and it now lies at `path` too. */
export async function takeFromCache(cacheDir: string, key: string, path: string): Promise<boolean> {
  try {
    await utimes(join(cacheDir, key), new Date(), new Date());
    await linkOrCopy(join(cacheDir, key), path);
    return true;
  } catch (error) {
    if (codeOf(error) === 'ENOENT') return false;
    throw error;
  }
}

export async function addToCache(cacheDir: string, key: string, path: string): Promise<void> {
  await mkdir(cacheDir, { recursive: true });
  const draft = join(cacheDir, `${randomUUID()}.draft`);
  await linkOrCopy(path, draft);
  // After a power cut, a name must not be left on half a file.
  const file = await open(draft, 'r+');
  await file.sync().finally(() => file.close());
  await rename(draft, join(cacheDir, key));
}

/** Removes what has gone unused for longest, until the rest fits. */
export async function trimCache(cacheDir: string, mostBytes = MOST_BYTES): Promise<void> {
  const entries = [];
  for (const name of await readdir(cacheDir).catch(() => [])) {
    const stats = await stat(join(cacheDir, name)).catch(() => undefined);
    if (stats) entries.push({ name, sizeBytes: stats.size, usedAtMs: stats.mtimeMs });
  }
  let keptBytes = 0;
  for (const { name, sizeBytes } of entries.sort((a, b) => b.usedAtMs - a.usedAtMs)) {
    if (keptBytes + sizeBytes <= mostBytes) keptBytes += sizeBytes;
    else await rm(join(cacheDir, name), { force: true });
  }
}
