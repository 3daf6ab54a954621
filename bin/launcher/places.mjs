import { accessSync, constants, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_MAIN = join(ROOT, 'apps/server/src/cli/main.ts');
/** An installed package has these two in place of the sources. */
export const PACKED_MAIN = join(ROOT, 'dist/server/main.js');
export const PACKED_WEB_APP = join(ROOT, 'dist/web');

export const IS_WINDOWS = process.platform === 'win32';

/** Where programs that Pegbar fetches are kept. All checkouts share it. */
export function cacheFolder(env) {
  if (IS_WINDOWS) return join(env.LOCALAPPDATA || join(homedir(), 'AppData/Local'), 'pegbar/Cache');
  const usual = join(homedir(), process.platform === 'darwin' ? 'Library/Caches' : '.cache');
  return join(env.XDG_CACHE_HOME || usual, 'pegbar');
}

export function isProgram(path) {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

/** Windows ignores the case of a variable's name, but a copy of its environment does not. */
export function pathVariableIn(env) {
  return Object.keys(env).find((name) => (IS_WINDOWS ? name.toUpperCase() : name) === 'PATH') ?? 'PATH';
}

export function findOnPath(name, env) {
  const folders = (env[pathVariableIn(env)] ?? '').split(delimiter).filter(Boolean);
  return folders.map((folder) => join(folder, IS_WINDOWS ? `${name}.exe` : name)).find(isProgram);
}
