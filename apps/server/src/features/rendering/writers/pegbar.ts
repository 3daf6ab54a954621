import { MOST_FILES, sizeLabel, writeZip } from '@pegbar/formats/archive';
import { pegbarFiles } from '@pegbar/formats/shot-folder';
import { LIMITS } from '@pegbar/model';
import { stat } from 'node:fs/promises';
import { titleOf } from '../cuts.ts';
import type { ExportJob } from '../export-job.ts';

/** An upload also holds the form that carries the file. */
const FORM_BYTES = 2 ** 16;

/** Several shots that came from no film become one, which takes after the first. */
function filmOf({ film, documents }: ExportJob): ExportJob['film'] {
  if (film || documents.length === 1) return film;
  const { name, width, height } = documents[0]!;
  return { title: name, width, height, palette: [] };
}

export async function writePegbar(job: ExportJob, path: string): Promise<void> {
  const files = pegbarFiles(job.documents, filmOf(job));
  const count = job.track(files.length);
  let counted = 0;
  await writeZip(path, files, {
    signal: job.signal,
    onProgress(done) {
      count(done - counted);
      counted = done;
    },
  });
  if (files.length > MOST_FILES || (await stat(path)).size + FORM_BYTES > LIMITS.unpackedBytes) {
    job.lose({
      where: titleOf(job),
      message: `This file is whole, but an import takes at most ${sizeLabel(LIMITS.unpackedBytes)} and ${MOST_FILES.toLocaleString('en')} files. To bring it back, export its shots one by one.`,
    });
  }
}
