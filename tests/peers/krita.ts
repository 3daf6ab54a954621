import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const TIMEOUT_MS = 300_000;

/** Krita's own flattening of a file's layers, as a PNG beside it. Its settings go in `home`. */
export async function flattenInKrita(path: string, home: string): Promise<string> {
  const png = `${path}.png`;
  const env = { PATH: process.env['PATH'], HOME: home, XDG_RUNTIME_DIR: join(home, 'run'), TMPDIR: home };
  const command = ['--auto-servernum', 'krita', '--nosplash', '--export', '--export-filename', png, path];
  await promisify(execFile)('xvfb-run', command, { env, timeout: TIMEOUT_MS });
  return png;
}
