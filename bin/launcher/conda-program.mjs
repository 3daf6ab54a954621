import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onceAcrossProcesses } from './lock.mjs';
import { cacheFolder, findOnPath, isProgram } from './places.mjs';
import { runQuietly } from './processes.mjs';
import { Failure, withProgress } from './report.mjs';

// Conda writes the folder's path into what it installs, so it cannot be filled elsewhere and then moved.
const unfinishedMark = (prefix) => `${prefix}.unfinished`;

/** The path of a program that has been fetched whole, if it has. */
export function fetchedProgram({ folder, program }, env) {
  const prefix = join(cacheFolder(env), folder);
  const path = join(prefix, program);
  return isProgram(path) && !existsSync(unfinishedMark(prefix)) ? path : undefined;
}

/**
 * Gives the path of a conda-forge program in the user's cache folder, fetching it first if need be.
 * `program` is its path inside `folder`, and `advice` says how to install it by hand.
 */
export async function condaProgram({ title, spec, folder, program, advice }, env) {
  const prefix = join(cacheFolder(env), folder);
  const unfinished = unfinishedMark(prefix);

  const isFetched = () => fetchedProgram({ folder, program }, env) !== undefined;
  await onceAcrossProcesses(`${prefix}.lock`, isFetched, async () => {
    const file = env.MAMBA_EXE && isProgram(env.MAMBA_EXE) ? env.MAMBA_EXE : findOnPath('micromamba', env);
    if (!file) throw new Failure(`${advice}, or install micromamba and Pegbar will fetch it.`);
    await withProgress(`Fetching ${title} into ${prefix}`, async () => {
      writeFileSync(unfinished, '');
      rmSync(prefix, { recursive: true, force: true });
      const args = ['create', '--yes', '--prefix', prefix, '--override-channels', '-c', 'conda-forge', spec];
      await runQuietly({ file, args, env }, `${advice}, since micromamba could not fetch it.`);
      rmSync(unfinished);
    });
  });
  return join(prefix, program);
}
