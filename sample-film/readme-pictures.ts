import type { ImportedShots } from '@pegbar/model';
import { chromium, type Page } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { findFfmpeg } from '../bin/launcher/ffmpeg.mjs';
import { ROOT, SERVER_MAIN } from '../bin/launcher/places.mjs';
import config from '../playwright.config.ts';
import { apiOf } from '../tests/browser/support/api.ts';
import { skipGestureHint } from '../tests/browser/support/gesture-hint.ts';
import { ServerProcess } from '../tests/browser/support/server-process.ts';
import { button, signIn } from '../tests/browser/support/studio.ts';
import { SAMPLE_FILM } from './film-file.ts';

const PICTURES = join(ROOT, 'docs/pictures');
const EMAIL = 'artist@example.com';

function halved(key: string, value: unknown): unknown {
  if (key === 'transform') return (value as number[]).map((each) => each / 2);
  return key === 'x' || key === 'y' ? (value as number) / 2 : value;
}

/** The last shot at half its size, since an export has the size of its shot. */
async function exportGif(scratch: string): Promise<void> {
  const { 'film.json': _film, ...files } = unzipSync(await readFile(SAMPLE_FILM));
  const shot = JSON.parse(Buffer.from(files['shots/3.json']!).toString(), halved) as object;
  files['shot.json'] = Buffer.from(JSON.stringify({ ...shot, width: 640, height: 360 }));
  const small = join(scratch, 'small.pegbar');
  await writeFile(small, zipSync(files));
  const render = [SERVER_MAIN, 'render', small, '--out', join(PICTURES, 'night-light.gif')];
  execFileSync(process.execPath, render, {
    stdio: 'inherit',
    env: { ...process.env, PEGBAR_FFMPEG: findFfmpeg(process.env) },
  });
}

/** Three rows that show the whole shot, and the frog in its leap. */
async function arrangeEditor(page: Page): Promise<void> {
  const grip = (await page.getByTestId('timeline-grip').boundingBox())!;
  await page.mouse.move(grip.x + grip.width / 2, grip.y + 3);
  await page.mouse.down();
  await page.mouse.move(grip.x + grip.width / 2, grip.y + 100, { steps: 4 });
  await page.mouse.up();
  await page.mouse.move(202, 780);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 150);
  await page.keyboard.up('Control');
  for (let step = 0; step < 60; step++) await page.keyboard.press('ArrowRight');
  await button(page, 'Layers').click();
  await page.mouse.move(0, 0);
}

async function photographEditor(server: ServerProcess): Promise<void> {
  const { shots } = await (await apiOf(server, EMAIL)).json<ImportedShots>('POST', '/films/sample');
  await using browser = await chromium.launch(config.use?.launchOptions);
  const page = await browser.newPage({
    viewport: { width: 1366, height: 960 },
    hasTouch: true,
    serviceWorkers: 'block',
    deviceScaleFactor: 1.5,
  });
  await skipGestureHint(page.context());
  await signIn(page, server, EMAIL, `${server.url}/shot/${shots[0]!.id}`);
  await page.locator('[data-frame]').waitFor({ state: 'attached' });
  await arrangeEditor(page);
  // Thumbnails come one by one, so it waits until the screen has stopped changing.
  let [picture, before] = [await page.screenshot(), Buffer.alloc(0) as Buffer];
  while (!picture.equals(before)) {
    await page.waitForTimeout(3_000);
    [picture, before] = [await page.screenshot(), picture];
  }
  await sharp(picture).webp({ quality: 90, smartSubsample: true }).toFile(join(PICTURES, 'editor.webp'));
}

await mkdir(PICTURES, { recursive: true });
const server = await ServerProcess.create();
try {
  await exportGif(server.dataFolder);
  await server.start();
  await photographEditor(server);
} finally {
  await server.dispose();
}
