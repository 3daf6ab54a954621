import { foldName } from '../file-names/index.ts';
import type { Loss } from '../shot-document.ts';
import type { Track } from './read-timesheet.ts';

const MOST_LISTED = 12;

/** The same for "1", "001" and, in track A, "A_0001". */
export function celKey(name: string, trackName: string): string {
  const [cel, track] = [foldName(name.normalize('NFKC')).trim(), foldName(trackName.normalize('NFKC'))];
  const rest = cel.startsWith(track) ? cel.slice(track.length) : '';
  // In track "1", cel "12" is not cel 2.
  const isPrefixed = /\d$/.test(track) ? /^[\s._-]+\d/.test(rest) : /^[\s._-]*\d/.test(rest);
  return (isPrefixed ? rest.replace(/^[\s._-]+/, '') : cel).replace(/^0+(?=\d)/, '');
}

export function celsOf({ exposures }: Track): string[] {
  return [...new Set(exposures.flatMap(({ cel }) => cel ?? []))];
}

function listed(names: readonly string[]): string {
  const more = names.length > MOST_LISTED ? ` and ${names.length - MOST_LISTED} more` : '';
  return names.slice(0, MOST_LISTED).join(', ') + more;
}

/** `missing` are on the sheet and have no picture; `unused` are the other way round. */
export function celLosses(track: Track, missing: readonly string[], unused: readonly string[]): Loss[] {
  const messages = [
    missing.length > 0 && `These cels have no picture, and are left blank: ${listed(missing)}.`,
    unused.length > 0 && `These cels are not on the timesheet, and are left out: ${listed(unused)}.`,
  ];
  return messages.flatMap((message) => (message ? [{ where: track.name, message }] : []));
}
