import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_MAIN } from '../../bin/launcher/places.mjs';

/** Runs the real command in a process of its own, and gives what it printed. Throws if it fails. */
export async function pegbar(...args: string[]): Promise<string> {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('PEGBAR_')));
  return (await promisify(execFile)(process.execPath, [SERVER_MAIN, ...args], { env })).stdout;
}
