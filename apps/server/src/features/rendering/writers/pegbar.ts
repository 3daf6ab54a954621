import { writeZip } from '@pegbar/formats/archive';
import { pegbarFiles } from '@pegbar/formats/shot-folder';
import type { ExportJob } from '../export-job.ts';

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
}
