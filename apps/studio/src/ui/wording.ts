/** "1 shot", "7 shots" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const MINUTE_MS = 60_000;

/** "just now", "3 hours ago", and after a week the date. Hermes has no `Intl.RelativeTimeFormat`. */
export function timeAgo(timestamp: string, nowMs = Date.now()): string {
  const then = new Date(timestamp);
  const minutes = Math.floor((nowMs - then.getTime()) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${counted(minutes, 'minute')} ago`;
  if (days < 1) return `${counted(hours, 'hour')} ago`;
  if (days < 7) return `${counted(days, 'day')} ago`;
  return then.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
}
