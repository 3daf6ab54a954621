/** "Layer 3", where 3 is one more than the highest such number among the siblings. */
export function unusedName(noun: string, siblings: readonly { readonly name: string }[]): string {
  const numbered = new RegExp(`^${noun} (\\d{1,9})$`);
  const highest = siblings.reduce(
    (most, { name }) => Math.max(most, Number(numbered.exec(name)?.[1] ?? 0)),
    0,
  );
  return `${noun} ${highest + 1}`;
}
