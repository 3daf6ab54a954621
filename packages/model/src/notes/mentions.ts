interface Person {
  readonly userId: string;
  readonly displayName: string;
}

export interface Mention {
  readonly start: number;
  readonly end: number;
  /** All who have that name. */
  readonly userIds: readonly string[];
}

/** Scripts that put no spaces between words run straight on after a name. Hermes has no `scx` for Thai. */
const SPACED_LETTER =
  /(?![\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{sc=Thai}])[\p{L}\p{N}]/u;
const isInWord = (character: string | undefined) => SPACED_LETTER.test(character ?? '');

/** Each "@" that starts a word and is followed by someone's name, in any case. The longest name wins. */
export function mentionsIn(text: string, people: readonly Person[]): Mention[] {
  const mentions: Mention[] = [];
  for (let start = text.indexOf('@'); start >= 0; start = text.indexOf('@', start + 1)) {
    if (isInWord(text[start - 1]) || start < (mentions.at(-1)?.end ?? 0)) continue;
    const endOf = ({ displayName }: Person) => start + 1 + displayName.length;
    const named = people.filter(
      (person) =>
        text.slice(start + 1, endOf(person)).toLowerCase() === person.displayName.toLowerCase() &&
        !isInWord(text[endOf(person)]),
    );
    if (named.length === 0) continue;
    const end = Math.max(...named.map(endOf));
    mentions.push({
      start,
      end,
      userIds: named.filter((each) => endOf(each) === end).map(({ userId }) => userId),
    });
  }
  return mentions;
}

/** The name that is being typed at the end of a text, and the people whom it may become. */
export function mentionUnderWay<Someone extends Person>(text: string, people: readonly Someone[]) {
  const start = text.lastIndexOf('@');
  if (start < 0 || isInWord(text[start - 1])) return undefined;
  const typed = ` ${text.slice(start + 1).toLowerCase()}`;
  return {
    start,
    people: people.filter(({ displayName }) => ` ${displayName.toLowerCase()}`.includes(typed)),
  };
}
