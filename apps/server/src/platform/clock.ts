/** Milliseconds since 1970, as `Date.now` gives them. */
export type Clock = () => number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The form in which times are stored and sent. Timestamps compare correctly as text. */
export function timestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
