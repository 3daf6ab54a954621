import type { ImportedShots } from '@pegbar/model';
import { expect, type Page } from '@playwright/test';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { findFfmpeg } from '../../bin/launcher/ffmpeg.mjs';
import { apiOf } from '../browser/support/api.ts';
import { skipGestureHint } from '../browser/support/gesture-hint.ts';
import { InputClock } from '../browser/support/input-clock.ts';
import { line } from '../browser/support/paths.ts';
import { Pen } from '../browser/support/pen.ts';
import type { ServerProcess } from '../browser/support/server-process.ts';
import { expectSaved, INK, PAPER, ShotCanvas } from '../browser/support/shot-canvas.ts';
import { addShot, button, createFilm, signIn } from '../browser/support/studio.ts';
import { run, type Installation } from './installation.ts';

export const ARTIST = 'artist@example.com';
/** Where each drawing has its stroke. */
const ROWS = [200, 500];

/** Signs in at `url`, makes a film and a shot, and draws two drawings, on twos. Gives their ids. */
export async function animate(page: Page, server: ServerProcess, url: string) {
  const idInAddress = () => new URL(page.url()).pathname.split('/').at(-1)!;
  await skipGestureHint(page.context());
  await signIn(page, server, ARTIST, `${url}/`);
  await createFilm(page, 'Pilot');
  const filmId = idInAddress();
  await addShot(page, '010');
  await button(page, '010').click();
  const canvas = await ShotCanvas.on(page);
  const pen = new Pen(await page.context().newCDPSession(page), new InputClock());
  for (const y of ROWS) {
    if (y !== ROWS[0]) await button(page, 'Add drawing').click();
    await pen.stroke(line(canvas.at(200, y), canvas.at(600, y)));
    await canvas.expectColor(400, y, INK);
  }
  await expectSaved(page);
  return { filmId, shotId: idInAddress() };
}

async function colorsIn(file: string): Promise<number[][]> {
  const pixel = (top: number) =>
    sharp(file).extract({ left: 400, top, width: 1, height: 1 }).removeAlpha().raw();
  return Promise.all(ROWS.map(async (y) => [...(await pixel(y).toBuffer())]));
}

/** Takes the shot out and in again by the command line, which runs the bundle's threads and processes. */
export async function deliver(
  installed: Installation,
  server: ServerProcess,
  { filmId, shotId }: Awaited<ReturnType<typeof animate>>,
): Promise<void> {
  const data = ['--data', server.dataFolder];
  const token = await installed.pegbar(['token', ARTIST, ...data]);
  const pegbar = (...args: string[]) =>
    installed.pegbar(args, { PEGBAR_URL: server.url, PEGBAR_TOKEN: token });

  await pegbar('export', '--film', filmId, '--out', 'film.mp4', '--burn-in');
  const ffprobe = join(dirname(findFfmpeg(process.env)!), 'ffprobe');
  const entries = ['-v', 'error', '-of', 'csv=p=0', '-show_entries', 'stream=codec_name,width,nb_frames'];
  expect(await run(ffprobe, [...entries, 'film.mp4'], installed.folder)).toBe('h264,1280,4');

  await pegbar('export', '--shot', shotId, '--out', 'shot.pegbar');
  await pegbar('render', 'shot.pegbar', '--frames', '3', '--out', 'second.psd');
  const imported = await pegbar('import', 'second.psd', '--film', filmId);
  await pegbar('export', '--shot', imported, '--out', 'second.png');
  expect(await colorsIn(join(installed.folder, 'second.png'))).toEqual([PAPER, INK]);

  const sample = await (await apiOf(server, ARTIST)).json<ImportedShots>('POST', '/films/sample');
  expect(sample.shots).toHaveLength(3);

  await pegbar('backup', 'studio.tar', ...data);
  await pegbar('restore', 'studio.tar', '--data', 'restored');
  await pegbar('check', '--data', 'restored');
}
