import type { Runs } from '../device-store.ts';

/** For a store that no other process opens: every run that has not joined here is over. */
export function runsInThisProcess(): Runs {
  const living = new Set<string>();
  return {
    join(runId) {
      living.add(runId);
      return () => void living.delete(runId);
    },
    living: async () => [...living],
  };
}
