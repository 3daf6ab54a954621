import { emailSchema } from './fields.ts';

export interface AddressList {
  /** As `emailSchema` gives them, each once, in the order of the text. */
  readonly addresses: readonly string[];
  /** Words that look like a mistyped address. */
  readonly mistyped: readonly string[];
  /** Lines with nothing like an address, such as a table's heading or a person whose cell is empty. */
  readonly skipped: readonly string[];
}

const INVISIBLE = /\p{Cf}/gu;
/** A name in quotes is no address, even where it looks like one. */
const QUOTED_NAME = /"[^"<>]*"(?= ?<)/g;
const MAILTO = /mailto:([^\s?<>"]*)(?:\?[^\s<>",;)]*)?/gi;
const SEPARATORS = /[\s,;:|<>()[\]"“”„«»、•]+/;
/** Without the bullet, quotes or full stop around it. */
const CORE = /[^-*'`](?:.*[^.!?*'`。])?/;
const LIKE_AN_ADDRESS = /@|^[^.]+\.(?:.*\.)?(?:com|org|net|edu)$/i;
/** An address that was cut in two, as in "ada@example,com", has no such ending. */
const WHOLE_DOMAIN = /\.[a-z][a-z\d-]+$|@localhost$/;

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function wordsIn(line: string): string[] {
  return line
    .replace(QUOTED_NAME, ' ')
    .replace(MAILTO, (_link, recipients: string) => ` ${decoded(recipients)} `)
    .split(SEPARATORS)
    .flatMap((word) => CORE.exec(word)?.[0] ?? []);
}

/**
 * Finds the addresses in whatever was pasted: a mail's To line, links, cells of a spreadsheet, a list in a chat.
 * Such text is seldom a valid address header, so this goes by whole words, and never takes a part of one.
 */
export function readAddressList(text: string): AddressList {
  const [addresses, mistyped, skipped] = [new Set<string>(), new Set<string>(), new Set<string>()];
  const plain = text.normalize('NFKC').replace(INVISIBLE, '').replace(/[‘’]/g, "'");
  for (const line of plain.split(/[\n\r\v\u2028\u2029]/)) {
    const candidates = wordsIn(line).filter((word) => LIKE_AN_ADDRESS.test(word));
    if (candidates.length === 0 && /[\p{L}\p{N}]/u.test(line)) skipped.add(line.trim());
    for (const word of candidates) {
      const address = emailSchema.safeParse(word).data;
      if (address && WHOLE_DOMAIN.test(address)) addresses.add(address);
      else mistyped.add(word);
    }
  }
  return { addresses: [...addresses], mistyped: [...mistyped], skipped: [...skipped] };
}
