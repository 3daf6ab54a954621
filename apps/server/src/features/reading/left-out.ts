import type { Loss } from '@pegbar/formats';

const MOST_LISTED = 20;

/** For files that came with an import, and that nothing was made of. */
export function leftOut(paths: readonly string[]): Loss[] {
  const losses = paths.map((where) => ({ where, message: 'It is not part of a shot, and is left out.' }));
  const more = { where: `${paths.length - MOST_LISTED} more files`, message: 'They are left out too.' };
  return paths.length > MOST_LISTED ? [...losses.slice(0, MOST_LISTED), more] : losses;
}
