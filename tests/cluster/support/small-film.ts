import type { ExportJob, MemberFilm, SignedLink } from '@pegbar/model';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { framesOf } from '../../../apps/server/src/features/rendering/testing/decoding.ts';
import type { Client } from '../../../apps/server/src/testing/client.ts';
import { newShot } from '../../../apps/server/src/testing/new-shot.ts';
import { makePng } from '../../../apps/server/src/testing/png.ts';
import { tempFolder } from '../../../apps/server/src/testing/temp-folder.ts';

const SIZE = { width: 32, height: 32 };
const SHADE_STEP = 40;

function greyPng(shade: number): Buffer {
  const row = Buffer.alloc(1 + SIZE.width, shade).fill(0, 0, 1);
  return makePng({ ...SIZE, colorType: 0, rows: Buffer.alloc(row.length * SIZE.height, row) });
}

/** Shot n is of one grey, the nth, and is n frames long. */
export async function smallFilm(admin: Client, shotCount: number) {
  const { id } = await admin.json<MemberFilm>('POST', '/films', { title: 'Small', ...SIZE });
  const shots = [];
  const greys: number[] = [];
  for (let n = 1; n <= shotCount; n++) {
    const shot = await newShot(admin, id);
    await admin.json('PUT', `/media/${shot.picture(1).bitmapKey}`, greyPng(n * SHADE_STEP));
    await shot.send({ ops: [shot.paint(shot.picture(1)), shot.hold(n)] });
    shots.push(shot);
    greys.push(...Array<number>(n).fill(n));
  }
  const startExport = (request: object = {}) =>
    admin.json<ExportJob>('POST', `/films/${id}/exports`, { format: 'mp4', ...request });
  return { id, shots, greys, startExport };
}

/** Which grey each frame of a finished movie shows. */
export async function greysIn(owner: Client, { id }: ExportJob): Promise<number[]> {
  const link = await owner.json<SignedLink>('POST', `/exports/${id}/link`);
  const path = join(await tempFolder(), 'movie');
  await writeFile(path, await (await owner.send('GET', link.path)).bytes());
  return (await framesOf(path, SIZE)).map(([red]) => Math.round(red! / SHADE_STEP));
}
