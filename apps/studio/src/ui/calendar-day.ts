// A day is text in the form 2027-03-31. It has no time, so it is the same day in every time zone.

const twoDigits = (number: number) => String(number).padStart(2, '0');

/** The day that it is on this device at that moment. */
export const dayOf = (date: Date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** On this device. Some places skip midnight when their clocks change, and none skips noon. */
export const noonOf = (day: string) => new Date(`${day}T12:00:00`);

/** "31 Mar", with the year if it is not this one. */
export function dayLabel(day: string): string {
  const date = noonOf(day);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}
