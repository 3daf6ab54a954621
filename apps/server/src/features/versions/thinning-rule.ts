import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';

/** Oldest first. Each span is a whole number of the next, so the result does not depend on how often it is applied. */
const ONE_IN_EACH = [
  { olderThanMs: 365 * DAY_MS, spanMs: 28 * DAY_MS },
  { olderThanMs: 90 * DAY_MS, spanMs: 7 * DAY_MS },
  { olderThanMs: 7 * DAY_MS, spanMs: DAY_MS },
  { olderThanMs: DAY_MS, spanMs: 60 * MINUTE_MS },
] as const;

export const ALL_KEPT_FOR_MS = DAY_MS;

interface Kept {
  readonly name: string | null;
  readonly keptAt: string;
}

/** Of a shot's versions, newest first: those without a name that are not the last of their hour, day, week or month. */
export function versionsToThin<Version extends Kept>(versions: readonly Version[], nowMs: number): Version[] {
  return versions.filter(({ name, keptAt }, i) => {
    const [keptMs, next] = [Date.parse(keptAt), versions[i - 1]];
    const spanMs = ONE_IN_EACH.find(({ olderThanMs }) => nowMs - keptMs > olderThanMs)?.spanMs;
    if (name !== null || !next || !spanMs) return false;
    return Math.floor(keptMs / spanMs) === Math.floor(Date.parse(next.keptAt) / spanMs);
  });
}
