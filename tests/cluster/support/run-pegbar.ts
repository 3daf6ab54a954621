import { execFile } from 'node:child_process';
import { SERVER_MAIN } from '../../../bin/launcher/places.mjs';

/** Whether these lines come depends on the machine's speed. */
const PROGRESS = /^[\d,]+ of [\d,]+ files?…\n/gm;

/** Runs the real command with only these settings, and gives how it ended. */
export function runPegbar(env: Record<string, string>, ...args: string[]) {
  const options = { env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...env } };
  return new Promise<{ code: unknown; out: string; err: string }>((resolve) =>
    execFile(process.execPath, [SERVER_MAIN, ...args], options, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err: err.replace(PROGRESS, '') }),
    ),
  );
}
