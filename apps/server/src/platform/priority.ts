import { spawnSync } from 'node:child_process';
import { constants, cpus, setPriority } from 'node:os';

const LOOK_EVERY_MS = 1_000;
const LEAST_SPARE_SHARE = 0.1;

/** Makes a process give way to all others. */
export function lowerPriorityOf(pid: number): void {
  try {
    setPriority(pid, constants.priority.PRIORITY_LOW);
  } catch {
    // It has ended already, or the system forbids it. The work is the same at any priority.
  }
}

/**
 * Lets this process, and all that it starts, run only on a core that nothing else wants. At the lowest priority alone,
 * Linux lets it finish its turn first, and a save meets that wait each time it moves to another thread. Where there is
 * no `chrt`, as on other systems, nothing changes.
 */
export function runOnlyWhenIdle(): void {
  spawnSync('chrt', ['--idle', '--all-tasks', '--pid', '0', String(process.pid)]);
}

/** The cores' time so far, and the part of it that was idle or went to work that gives way. */
function coreTime() {
  let [spareMs, allMs] = [0, 0];
  for (const { times } of cpus()) {
    spareMs += times.idle + times.nice;
    allMs += times.idle + times.nice + times.user + times.sys + times.irq;
  }
  return { spareMs, allMs };
}

/**
 * Linux gives work that gives way next to nothing of a busy machine. This tells when under a tenth of the cores' time
 * has been spare. It counts from now, so a rush late in a long job is waited out. Gives the function that ends the watch.
 */
export function watchForStarving(onStarving: () => void, read = coreTime): () => void {
  const start = read();
  const timer = setInterval(() => {
    const { spareMs, allMs } = read();
    if (spareMs - start.spareMs < LEAST_SPARE_SHARE * (allMs - start.allMs)) onStarving();
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
