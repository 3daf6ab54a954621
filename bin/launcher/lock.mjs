import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readStamp } from './fingerprint.mjs';
import { say } from './report.mjs';

const RETRY_MS = 200;

function isRunning(pid) {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

function tryToTake(lockFile) {
  try {
    writeFileSync(lockFile, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    return false;
  }
}

/**
 * Does `work` unless `isDone()`, in one process at a time: two commands started together on a fresh
 * checkout would otherwise install over each other. The lock of a process that has died is taken over.
 */
export async function onceAcrossProcesses(lockFile, isDone, work) {
  if (isDone()) return;
  mkdirSync(dirname(lockFile), { recursive: true });
  for (let tries = 0; !tryToTake(lockFile); tries++) {
    // The pause also lets a new owner finish writing its id.
    await sleep(RETRY_MS);
    const owner = readStamp(lockFile);
    if (owner === undefined) continue;
    if (Number(owner) === process.pid || !isRunning(Number(owner))) rmSync(lockFile, { force: true });
    else if (tries === 0) say(`Waiting for process ${owner}, which holds ${lockFile}…`);
  }
  try {
    if (!isDone()) await work();
  } finally {
    rmSync(lockFile, { force: true });
  }
}
