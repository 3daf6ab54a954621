import type { Version } from '@pegbar/model';

const REASONS: Record<Version['reason'], string> = {
  created: 'As it was created',
  left: 'After editing',
  timed: 'While editing',
  restore: 'Before a restore',
  merge: 'Before late work was merged',
  note: 'When a note was left',
  named: 'Kept on request',
};
const NAMES_SHOWN = 3;
const DAY_MS = 24 * 60 * 60_000;

const timeOf = (timestamp: string) =>
  new Date(timestamp).toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' });

/** "Today", "Yesterday", "4 Mar 2027" */
export function dayOf(timestamp: string, nowMs = Date.now()): string {
  const date = new Date(timestamp);
  const daysAgo = Math.round((new Date(nowMs).setHours(0, 0, 0, 0) - date.setHours(0, 0, 0, 0)) / DAY_MS);
  return (
    ['Today', 'Yesterday'][daysAgo] ??
    date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' })
  );
}

export function titleOf({ name, number }: Version): string {
  return name ?? `Version ${number}`;
}

export function reasonOf({ reason }: Version): string {
  return REASONS[reason];
}

/** "14:02–14:11", or only the end if the work took no time or began on another day. */
export function timesOf({ startedAt, changedAt }: Version): string {
  const [start, end] = [timeOf(startedAt), timeOf(changedAt)];
  return start === end || dayOf(startedAt) !== dayOf(changedAt) ? end : `${start}–${end}`;
}

/** "Ana, Ben, Cho and 2 more" */
export function authorsOf({ authors }: Version): string {
  const names = authors.slice(0, NAMES_SHOWN).map(({ name }) => name ?? 'Deleted account');
  const more = authors.length - names.length;
  return names.join(', ') + (more > 0 ? ` and ${more} more` : '');
}
