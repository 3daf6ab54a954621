import type { Production } from '@pegbar/model';
import { dayLabel, dayOf } from '@/ui/calendar-day';

/** Nothing once the shot is approved. One that waits for its review is not the artist's to be late with. */
export function dueOf({ dueDate, status }: Production): { label: string; isLate: boolean } | undefined {
  if (dueDate === null || status === 'approved') return undefined;
  const today = dayOf(new Date());
  const isLate = dueDate < today && status !== 'inReview';
  const day = dueDate === today ? 'today' : dayLabel(dueDate);
  return { label: `${isLate ? 'Was due' : 'Due'} ${day}`, isLate };
}
