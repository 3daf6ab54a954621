import type { LockState } from '@pegbar/sync';

/** For the changes that the notice does not show by itself. */
export function describeLockChange(before: LockState, now: LockState, userId: string): string | undefined {
  const { lock } = now;
  if (!lock || now.standing === 'watching') return undefined;
  if (lock.together !== (before.lock?.together ?? false)) {
    return lock.together ? 'Draw together is on: everyone in this shot can edit.' : 'Draw together is off.';
  }
  if (before.standing === 'locked' && now.standing === 'editing') return 'You can edit now.';
  if (now.standing !== 'locked') return undefined;
  if (before.lock?.userId === userId) return `${lock.name} has taken over.`;
  return now.wasDeclined && !before.wasDeclined ? `${lock.name} wants to keep editing.` : undefined;
}
