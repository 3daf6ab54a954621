const SPACING = 10;

/** Shots are numbered in tens ("010 Dawn"), which leaves room to put one between two others. */
export function nextShotName(names: readonly string[]): string {
  const numbers = names.map((name) => Number(/^(?:shot\s*)?(\d{1,5})(?!\d)/i.exec(name)?.[1] ?? 0));
  const highest = Math.max(names.length * SPACING, ...numbers);
  return `Shot ${String((Math.floor(highest / SPACING) + 1) * SPACING).padStart(3, '0')}`;
}
