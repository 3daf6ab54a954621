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
  return { path, dir, start, number: last && Number(last[0]) };
}

type Parts = ReturnType<typeof partsOf>;

function runOf(files: readonly Parts[]): Run {
  const numbers = files.flatMap(({ number }) => number ?? []);
  const beforeGap = numbers.find((number, i) => (numbers[i + 1] ?? number) > number + 1);
  return {
    name: posix.basename(files[0]!.dir) || files[0]!.start || undefined,
    paths: files.map(({ path }) => path),
    firstGap: beforeGap === undefined ? undefined : beforeGap + 1,
  };
}

/**
 * Images of one folder whose names agree up to their last number are a run. If no two do, as in "dawn" and
 * "noon", all are one.
 */
export function numberedRuns(paths: readonly string[]): Run[] {
  const files = paths.toSorted(byNaturalOrder).map(partsOf);
  const runs = new Map<string, Parts[]>();
  for (const file of files) {
    const key = file.number === undefined ? file.path : foldName(`${file.dir}//${file.start}`);
    if (!runs.has(key)) runs.set(key, []);
    runs.get(key)!.push(file);
  }
  if (runs.size === files.length) {
    return [{ name: undefined, paths: files.map(({ path }) => path), firstGap: undefined }];
  }
  return [...runs.values()].map((run) => runOf(run.toSorted((a, b) => a.number! - b.number!)));
}
