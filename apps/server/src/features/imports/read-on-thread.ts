import { FormatError } from '@pegbar/formats';
import { quoted } from '@pegbar/formats/archive';
import { byNaturalOrder } from '@pegbar/formats/file-names';
import { join } from 'node:path';
import type { Jobs } from '../../platform/jobs.ts';
import type { Upload } from './uploads.ts';

const LONGEST_READ_MS = 60_000;

/** For a job to answer with, since an error loses its class on the way from a thread. */
export function refusalOr<Found extends object>(reading: Promise<Found>): Promise<Found | string> {
  return reading.catch((error: unknown) => {
    if (error instanceof FormatError) return error.message;
    throw error;
  });
}

/** Has a job read each file of an upload, in the order of their names. */
export async function readEachOnThread<Found extends object>(
  jobs: Jobs,
  job: URL,
  { folder, names, signal, onProgress }: Upload,
): Promise<Found[]> {
  const all: Found[] = [];
  for (const name of names.toSorted(byNaturalOrder)) {
    signal.throwIfAborted();
    onProgress({ stage: 'reading', done: all.length, total: names.length });
    const found = await jobs
      .run<string, Found | string>(job, async () => join(folder, name), LONGEST_READ_MS)
      .catch((error: unknown) => {
        if (error instanceof Error && error.name === 'AbortError')
          return `${quoted(name)} took too long to read.`;
        throw error;
      });
    if (typeof found === 'string') throw new FormatError(found);
    all.push(found);
  }
  return all;
}
