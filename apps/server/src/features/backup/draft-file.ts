import { existsSync } from 'node:fs';
import { link, lstat, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '../../platform/clock.ts';
import { codeOf, OperatorError } from '../../platform/errors.ts';
import { flushFolder } from '../../platform/file-store.ts';
import { readArchive } from './archive-reader.ts';

const SCRATCH_PREFIX = '.pegbar-backup-draft-';
const DRAFT_NAME = 'archive';

const alreadyThere = (file: string) =>
  new OperatorError(`${file} already exists; choose another name, or add --replace.`);

async function requireRoomAt(file: string, replace: boolean): Promise<void> {
  const stats = await lstat(file).catch(() => undefined);
  if (!stats) return;
  if (!stats.isFile()) throw new OperatorError(`${file} is not a plain file; name the file to write.`);
  if (!replace) throw alreadyThere(file);
  await readArchive(file, () => Promise.resolve()).catch(() => {
    throw new OperatorError(`${file} is not a backup of this version of Pegbar, so it was not replaced.`);
  });
}

/** Removes what killed backups left, each of which can be as large as a whole one. */
async function sweepScratch(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    if (!name.startsWith(SCRATCH_PREFIX)) continue;
    const scratch = join(folder, name);
    const { mtimeMs } = await lstat(join(scratch, DRAFT_NAME)).catch(() => lstat(scratch));
    if (mtimeMs < Date.now() - DAY_MS) await rm(scratch, { recursive: true, force: true });
  }
}

/** A link, unlike a rename, never replaces a file. Some drives, such as exFAT ones, have no links. */
async function nameIfAbsent(draft: string, file: string): Promise<void> {
  try {
    await link(draft, file);
  } catch (error) {
    if (codeOf(error) === 'EEXIST' || existsSync(file)) throw alreadyThere(file);
    await rename(draft, file);
  }
}

/** `write` works in a private folder beside `file`, which gets its name only once the draft is whole. */
export async function writeThroughDraft<Result>(
  file: string,
  replace: boolean,
  write: (draft: string, scratch: string) => Promise<Result>,
): Promise<Result> {
  const folder = dirname(file);
  await requireRoomAt(file, replace);
  await sweepScratch(folder).catch(() => undefined);
  const scratch = await mkdtemp(join(folder, SCRATCH_PREFIX));
  try {
    const draft = join(scratch, DRAFT_NAME);
    const result = await write(draft, scratch);
    await (replace ? rename : nameIfAbsent)(draft, file);
    await flushFolder(folder);
    return result;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
