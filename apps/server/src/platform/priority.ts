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
