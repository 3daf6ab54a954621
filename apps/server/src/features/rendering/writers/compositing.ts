import { timesheetOf, type CelToDraw } from '@pegbar/formats/timesheet';
import { safeFileName } from '@pegbar/model';
import { placedSteps, sequenceSteps, translation, type Rect } from '@pegbar/render';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ExportJob } from '../export-job.ts';
import { hasSound, writeWav } from '../mixdown.ts';
import { paintInOrder } from '../painting/paint-in-order.ts';
import type { Picture } from '../painting/picture.ts';
import { celTracksOf, keysFileOf } from './keys-file.ts';
import { shotFolders } from './shot-folders.ts';

/** The drawing alone and unmoved, with its sequence's opacity, which a timesheet cannot hold. */
function celPicture({ x, y, width, height }: Rect, { sequence, drawing }: CelToDraw): Picture {
  const drawn = sequenceSteps({ ...sequence, drawings: [drawing] }, 1, 1);
  const steps = placedSteps(drawn, { transform: translation(-x, -y), opacity: 1 });
  return { steps, size: { width, height }, transparent: true, encoding: 'png' };
}

const blendsWithBelow = ({ steps }: Picture) =>
  steps.some((step) => step.type === 'fade' || step.blend !== 'normal');

/** Each drawing once as a PNG, the XDTS sheet that times them, the keys that move them, and the sound. */
export async function writeForCompositing(job: ExportJob, path: string): Promise<void> {
  const shots = shotFolders(job, path).map(({ cut, folder }) => {
    const range = { firstFrame: cut.first, lastFrame: cut.last, withGuides: job.request.guides };
    return { cut, folder, ...timesheetOf(cut.document, range) };
  });
  const count = job.track(shots.reduce((sum, { cels }) => sum + cels.length + 1, 0));
  for (const { cut, folder, text, cels } of shots) {
    const { document } = cut;
    const stem = join(folder, safeFileName(document.name));
    await mkdir(folder, { recursive: true });
    await writeFile(`${stem}.xdts`, text);
    if (hasSound(cut)) await writeWav(`${stem}.wav`, cut, job.signal);
    const tracks = await celTracksOf(document, cels, job.signal);
    const keys = keysFileOf(cut, [...tracks.values()]);
    if (keys) await writeFile(`${stem}.keys.json`, keys);
    for (const { sequence, rect, isCropped } of tracks.values()) {
      if (isCropped)
        job.lose({ where: sequence.name, message: `Its cels are cropped to ${rect.width}×${rect.height}.` });
    }
    count(1);

    const wanted = cels.map((cel) => ({
      document,
      cel,
      picture: celPicture(tracks.get(cel.sequence)!.rect, cel),
    }));
    const blending = new Set<string>();
    for await (const { cel, picture, bytes } of paintInOrder(wanted, job)) {
      await mkdir(dirname(join(folder, cel.path)), { recursive: true });
      await writeFile(join(folder, cel.path), bytes);
      if (cel.sequence !== cels[0]!.sequence && blendsWithBelow(picture)) blending.add(cel.sequence.name);
      count(1);
    }
    for (const where of blending) {
      job.lose({ where, message: 'In its cels, blend modes do not reach the sequences below.' });
    }
  }
}
