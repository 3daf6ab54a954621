import { safeFileName } from '@pegbar/model';

/** Names that fold to the same are one file on macOS and Windows. */
export function foldName(name: string): string {
  return name.normalize('NFC').toUpperCase().toLowerCase();
}

/** Gives safe names for one folder: "Bird", then "Bird 2". */
export function uniqueNamer(): (text: string) => string {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (text) => {
    const base = safeFileName(text);
    let [name, number] = [base, lastNumbers.get(foldName(base)) ?? 1];
    while (taken.has(foldName(name))) name = `${base} ${++number}`;
    lastNumbers.set(foldName(base), number);
    taken.add(foldName(name));
    return name;
  };
}

let collator: Intl.Collator | undefined;

/** As people count: "2" before "10". */
export function byNaturalOrder(a: string, b: string): number {
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(a, b);
}
