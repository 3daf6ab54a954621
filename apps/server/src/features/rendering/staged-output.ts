import { FormatError } from '@pegbar/formats';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const statsOf = (path: string) => stat(path).catch(() => undefined);

async function nearestFolder(path: string): Promise<string> {
  const stats = await statsOf(path);
  if (!stats && dirname(path) !== path) return nearestFolder(dirname(path));
  if (!stats?.isDirectory()) throw new FormatError(`${path} is not a folder.`);
  return path;
}

/** Into a folder that exists, files are moved one by one, so that what else it holds stays. */
async function moveInto(from: string, to: string): Promise<void> {
  if (!(await statsOf(to))?.isDirectory()) return rename(from, to);
  for (const entry of await readdir(from, { withFileTypes: true })) {
    await (entry.isDirectory() ? moveInto : rename)(join(from, entry.name), join(to, entry.name));
  }
}

/** Has `write` work in a hidden folder on the same disk, and moves its result to `outPath` only once it is whole. */
export async function withStagedOutput(
  outPath: string,
  isFolder: boolean,
  write: (scratch: string, path: string) => Promise<void>,
): Promise<void> {
  if (!isFolder && (await statsOf(outPath))?.isDirectory()) throw new FormatError(`${outPath} is a folder.`);
  const scratch = await mkdtemp(join(await nearestFolder(isFolder ? outPath : dirname(outPath)), '.pegbar-'));
  try {
    const path = join(scratch, 'result');
    if (isFolder) await mkdir(path);
    await write(scratch, path);
    await mkdir(dirname(outPath), { recursive: true });
    await moveInto(path, outPath);
  } finally {
    await rm(scratch, { recursive: true, force: true, maxRetries: 5 });
  }
}
