/** Leaves room, within the 255 bytes that file systems allow, for a number and an ending. */
const MOST_BYTES = 160;
/** What separates folders, what Windows forbids, what ffmpeg or a URL reads otherwise, and what turns text around. */
const UNSAFE = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** A name that someone typed, as one harmless part of a path on any system. */
export function safeFileName(text: string, fallback = 'Untitled'): string {
  const plain = text.normalize('NFC').replace(UNSAFE, '_');
  const { read } = new TextEncoder().encodeInto(plain, new Uint8Array(MOST_BYTES));
  // A leading dot hides a file, a leading dash reads as an option, and Windows drops a last dot.
  const name = plain.slice(0, read).replace(/^[\s.~-]+|[\s.]+$/g, '');
  return WINDOWS_DEVICE.test(name) ? `_${name}` : name || fallback;
}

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
