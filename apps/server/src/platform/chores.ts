/** Upkeep that the server does by itself. Each chore must be safe to run twice at once, as two processes would. */
export interface Chores {
  /** Runs `chore` after each pause of `everyMs`. A failure is logged, and the next run goes ahead. */
  add(name: string, everyMs: number, chore: () => Promise<unknown>): void;
  /** Runs it now, after any run that is under way. */
  run(name: string): Promise<void>;
  /** Waits for the runs under way, and starts no more. */
  close(): Promise<void>;
}

interface Chore {
  readonly everyMs: number;
  readonly work: () => Promise<unknown>;
  lastRun: Promise<void>;
  timer?: ReturnType<typeof setTimeout>;
}

export function createChores(onFailure: (name: string, error: unknown) => void): Chores {
  const chores = new Map<string, Chore>();
  let closed = false;

  function schedule(name: string, chore: Chore): void {
    clearTimeout(chore.timer);
    if (!closed) chore.timer = setTimeout(() => void run(name), chore.everyMs);
  }

  function run(name: string): Promise<void> {
    const chore = chores.get(name);
    if (!chore) throw new Error(`There is no chore "${name}".`);
    chore.lastRun = chore.lastRun
      .then(() => closed || chore.work())
      .catch((error: unknown) => onFailure(name, error))
      .then(() => schedule(name, chore));
    return chore.lastRun;
  }

  return {
    add(name, everyMs, work) {
      const chore = { everyMs, work, lastRun: Promise.resolve() };
      chores.set(name, chore);
      schedule(name, chore);
    },
    run,
    async close() {
      closed = true;
      for (const { timer } of chores.values()) clearTimeout(timer);
      await Promise.all([...chores.values()].map(({ lastRun }) => lastRun));
    },
  };
}
