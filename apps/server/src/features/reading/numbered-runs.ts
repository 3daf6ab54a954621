import { byNaturalOrder, foldName } from '@pegbar/formats/file-names';
import { posix } from 'node:path';

export interface Run {
  /** Nothing, if its files have only numbers. */
  readonly name: string | undefined;
  readonly paths: readonly string[];
  /** The first number that is skipped. */
  readonly firstGap: number | undefined;
}

function partsOf(path: string) {
  const { dir, name } = posix.parse(path);
  const last = [...name.matchAll(/\d+/g)].at(-1);
  const start = name.slice(0, last?.index).replace(/[\s._(-]+$/, '');
  // A letter right after the number marks an in-between, as in "3a", and not another run.
  const end = last ? (/^[\s._-]+(.+)/.exec(name.slice(last.index + last[0].length))?.[1] ?? '') : '';
  return { path, dir, start, end, number: last && Number(last[0]) };
}

type Parts = ReturnType<typeof partsOf>;

function grouped(files: readonly Parts[], keyOf: (file: Parts) => string): Parts[][] {
  const groups = new Map<string, Parts[]>();
  for (const file of files) {
    const key = foldName(keyOf(file));
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(file);
  }
  return [...groups.values()];
}

function runOf(files: readonly Parts[], isNamedByEnd: boolean): Run {
  const { dir, start, end } = files[0]!;
  const numbers = files.flatMap(({ number }) => number ?? []);
  const beforeGap = numbers.find((number, i) => (numbers[i + 1] ?? number) > number + 1);
  return {
    name: [posix.basename(dir) || start, isNamedByEnd ? end : ''].join(' ').trim() || undefined,
    paths: files.map(({ path }) => path),
    firstGap: beforeGap === undefined ? undefined : beforeGap + 1,
  };
}

/** "1 fill" and "1 line" are of two runs, if the other numbers come in such pairs too. "1 dawn" and "2 noon" are of one. */
function splitByEnd(files: readonly Parts[]): Run[] {
  const groups = grouped(files, ({ end }) => end);
  const repeatsNumbers = new Set(files.map(({ number }) => number)).size < files.length;
  const isSplit = repeatsNumbers && groups.length > 1 && groups.every((group) => group.length > 1);
  return isSplit ? groups.map((group) => runOf(group, true)) : [runOf(files, false)];
}

/**
 * Images of one folder whose names agree up to their last number are a run. If no two do, as in "dawn" and
 * "noon", all are one.
 */
export function numberedRuns(paths: readonly string[]): Run[] {
  const files = paths.toSorted(byNaturalOrder).map(partsOf);
  const groups = grouped(files, ({ path, dir, start, number }) =>
    number === undefined ? path : `${dir}//${start}`,
  );
  if (groups.length === files.length) {
    return [{ name: undefined, paths: files.map(({ path }) => path), firstGap: undefined }];
  }
  return groups.flatMap((group) => splitByEnd(group.toSorted((a, b) => a.number! - b.number!)));
}
