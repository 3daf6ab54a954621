import { FormatError } from '@pegbar/formats';
import { uniqueNamer } from '@pegbar/formats/file-names';
import { safeFileName } from '@pegbar/model';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { framesIn, titleOf } from '../cuts.ts';
import type { Cut, ExportJob } from '../export-job.ts';
import { deliveredContent, frameSizeOf, holdsOfAll, type Look } from '../holds.ts';
import { paintInOrder } from '../painting/paint-in-order.ts';
import { shotFolders } from './shot-folders.ts';

const LEAST_DIGITS = 4;

/** Files that are numbered in a row. */
interface Row {
  readonly folder: string;
  readonly name: string;
  readonly first: number;
  readonly cuts: readonly Cut[];
  readonly look: Pick<Look, 'size' | 'sequence'>;
}

function flattenedRow(job: ExportJob, folder: string): Row {
  const [name, first] = [safeFileName(titleOf(job)), job.request.frames?.first ?? 1];
  return { folder, name, first, cuts: job.cuts, look: { size: frameSizeOf(job) } };
}

function sequenceRows(job: ExportJob, path: string): Row[] {
  return shotFolders(job, path).flatMap(({ cut, folder }) => {
    const nameOf = uniqueNamer();
    const shown = deliveredContent(job, cut.document.content).sequences.filter(({ hidden }) => !hidden);
    return shown.map((sequence) => {
      const name = nameOf(sequence.name);
      return { folder: join(folder, name), name, first: cut.first, cuts: [cut], look: { sequence } };
    });
  });
}

function pngsOf(job: ExportJob, cuts: readonly Cut[], look: Row['look']) {
  const { transparent } = job.request;
  return paintInOrder(holdsOfAll(job, cuts, { ...look, encoding: 'png', transparent }), job);
}

export async function writeNumberedPngs(job: ExportJob, path: string): Promise<void> {
  const rows = job.request.bySequence ? sequenceRows(job, path) : [flattenedRow(job, path)];
  if (rows.length === 0) throw new FormatError('There is nothing to export: no sequence is shown.');
  const count = job.track(framesIn(rows.flatMap(({ cuts }) => cuts)));
  for (const { folder, name, first, cuts, look } of rows) {
    await mkdir(folder, { recursive: true });
    const digits = Math.max(LEAST_DIGITS, String(first + framesIn(cuts) - 1).length);
    let frame = first;
    for await (const { bytes, frames } of pngsOf(job, cuts, look)) {
      for (const end = frame + frames; frame < end; frame++) {
        const file = join(folder, `${name}_${String(frame).padStart(digits, '0')}.png`);
        await writeFile(file, bytes, { signal: job.signal });
        count(1);
      }
    }
  }
}

export async function writeFirstFrame(job: ExportJob, path: string): Promise<void> {
  const cut = job.cuts[0]!;
  const count = job.track(1);
  for await (const { bytes } of pngsOf(job, [{ ...cut, last: cut.first }], {})) await writeFile(path, bytes);
  count(1);
}
