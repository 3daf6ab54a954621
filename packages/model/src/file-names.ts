import { LIMITS } from './limits.ts';

/** Leaves room, within the 255 bytes that file systems allow, for a number and an ending. */
const MOST_BYTES = 160;
/** What separates folders, what Windows forbids, what ffmpeg or a URL reads otherwise, and what turns text around. */
const UNSAFE = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

const utf8BytesOf = (code: number) => (code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x1_0000 ? 3 : 4);

function shortened(text: string): string {
  let [kept, bytes] = ['', 0];
  for (const character of text) {
    if ((bytes += utf8BytesOf(character.codePointAt(0)!)) > MOST_BYTES) break;
    kept += character;
  }
  return kept;
}

/** A name that someone typed, as one harmless part of a path on any system. */
export function safeFileName(text: string, fallback = 'Untitled'): string {
  const plain = shortened(text.normalize('NFC').replace(UNSAFE, '_'));
  // A leading dot hides a file, a leading dash reads as an option, and Windows drops a last dot.
  const name = plain.replace(/^[\s.~-]+|[\s.]+$/g, '');
  return WINDOWS_DEVICE.test(name) ? `_${name}` : name || fallback;
}

/** Where shots are imported, a `.pegbar` may be as large as what it holds, since its files are hardly packed. */
export function mostBytesToImport(fileName: string, usualBytes: number = LIMITS.importedFileBytes): number {
  return usualBytes === LIMITS.importedFileBytes && /\.pegbar$/i.test(fileName)
    ? LIMITS.unpackedBytes
    : usualBytes;
}
