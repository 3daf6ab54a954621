import { cutList } from '@pegbar/formats/otio';
import { safeFileName } from '@pegbar/model';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { framesIn, lengthOf, titleOf } from '../cuts.ts';
import type { ExportJob } from '../export-job.ts';
import { frameSizeOf } from '../holds.ts';
import { hasSound } from '../mixdown.ts';
import { noteLosses, writeMovie } from './movie.ts';
import { numberedName } from './shot-folders.ts';

/** One movie a shot, and the cut list that lays them end to end. */
export async function writeForEditing(job: ExportJob, path: string): Promise<void> {
  const [title, size, format] = [titleOf(job), frameSizeOf(job), job.request.movies];
  const count = job.track(framesIn(job.cuts));
  noteLosses(job, title, format, size);
  const clips = [];
  for (const cut of job.cuts) {
    const file = `${numberedName(job, cut)}.${format}`;
    await writeMovie(job, { format, cuts: [cut], size, count }, join(path, file));
    clips.push({ name: cut.document.name, path: file, frames: lengthOf(cut), hasSound: hasSound(cut) });
  }
  const { fps } = job.cuts[0]!.document;
  await writeFile(join(path, `${safeFileName(title)}.otio`), cutList({ title, fps, clips }));
}
