import { spawnSync } from 'node:child_process';
import { constants, setPriority } from 'node:os';

/** Makes a process give way to all others. */
export function lowerPriorityOf(pid: number): void {
  try {
    setPriority(pid, constants.priority.PRIORITY_LOW);
  } catch {
    // It has ended already, or the system forbids it. The work is the same at any priority.
  }
}

/** Only Linux keeps a priority for each thread. Elsewhere the whole process would be slowed. */
export function lowerPriorityOfThread(): void {
  if (process.platform === 'linux') lowerPriorityOf(0);
}

/**
 * Lets this process, and all that it starts, run only on a core that nothing else wants. At the lowest priority alone,
 * Linux lets it finish its turn first, and a save meets that wait each time it moves to another thread. Where there is
 * no `chrt`, as on other systems, nothing changes.
 */
export function runOnlyWhenIdle(): void {
  spawnSync('chrt', ['--idle', '--all-tasks', '--pid', '0', String(process.pid)]);
}
