import { graphics, pixelAt } from '@pegbar/render/testing';
import assert from 'node:assert/strict';
import { apiOf } from '../browser/support/api.ts';
import { line, type Point } from '../browser/support/paths.ts';
import type { ServerProcess } from '../browser/support/server-process.ts';
import type { Page } from './page.ts';

const EMAIL = 'animator@example.com';
const PAPER = [255, 255, 255];
const INK = [30, 27, 32];
const BLUE = [58, 123, 213];
const CANVAS = '//*[@data-frame][@data-frame!=""]';

const beside = ({ x, y }: Point, across: number, down = 0) => ({ x: x + across, y: y + down });

/** Each step goes on from the one before. Both drawings cross the middle of the paper: one level, one upright. */
export function mainJob(page: Page, server: ServerProcess): Record<string, () => Promise<unknown>> {
  async function seeDrawing(number: 1 | 2, xpath = CANVAS, within = 0) {
    const middle = await page.middleOf(xpath);
    const [level, upright] = number === 1 ? [INK, PAPER] : [PAPER, BLUE];
    await page.seeColors(
      [
        [beside(middle, 100), level],
        [beside(middle, 0, 80), upright],
      ],
      within,
    );
  }
  async function draw(across: number, down: number) {
    const middle = await page.middleOf(CANVAS);
    await page.drag(line(beside(middle, -across, -down), beside(middle, across, down)));
  }

  return {
    async 'Sign in by code'() {
      await page.open(server.url);
      await page.enter('Email', EMAIL);
      await page.enter('Code', (await server.signInMail(EMAIL)).code);
      await page.read('Create your first film');
    },
    async 'Make a film and a shot'() {
      await page.press('New film');
      await page.enter('Title', 'Pilot');
      await page.press('New shot');
      await page.enter('Name', 'Cross');
      await page.press('Cross');
    },
    async 'Draw, undo and redo'() {
      // Its middle is 32 px.
      await page.press('Brush width');
      await draw(200, 0);
      await seeDrawing(1);
      await page.press('Undo');
      await page.seeColors([[await page.middleOf(CANVAS), PAPER]]);
      await page.press('Redo');
      await seeDrawing(1);
    },
    async 'Add a drawing, in another colour'() {
      await page.press('Add drawing');
      await page.read('frame 3 · 0s');
      await page.press('Colour');
      await page.enter('Hex', '#3A7BD5');
      await page.press('Close');
      await draw(0, 150);
      await seeDrawing(2);
    },
    async Play() {
      await page.press('Play forward');
      for (const number of [1, 2, 1] as const) await seeDrawing(number);
      await page.press('Pause');
    },
    async 'See Saved, and find the ink on the server'() {
      await page.see('Saved');
      const api = await apiOf(server, EMAIL);
      const shotId = new URL(await page.url()).pathname.split('/').at(-1);
      for (const [frame, color] of [
        [1, INK],
        [3, BLUE],
      ] as const) {
        const image = await graphics.decodeImage(await api.download(`/shots/${shotId}/frames/${frame}.png`));
        assert.deepEqual(pixelAt(image, 640, 360), [...color, 255]);
        image.dispose();
      }
    },
    async 'Reload, and find the ink'() {
      await page.open(await page.url());
      await seeDrawing(1);
      await page.press('Next drawing');
      await seeDrawing(2);
    },
    async 'Draw with the server stopped, and save once it is back'() {
      const spot = beside(await page.middleOf(CANVAS), -200, -100);
      await server.stop();
      await page.drag(line(beside(spot, -40), beside(spot, 40)));
      await page.see('Save failed');
      await server.start();
      await page.see('Saved');
      await page.open(await page.url());
      await page.press('Next drawing');
      await page.seeColors([[spot, BLUE]]);
    },
    async 'Open the panels'() {
      for (const name of ['Layers', 'Brush settings', 'Onion skin settings', 'Notes']) {
        await page.press(name);
        await page.press('Close');
      }
      const spot = beside(await page.middleOf(CANVAS), 0, 190);
      await page.seeColors([[spot, PAPER]]);
      await page.press('More');
      await page.press('Zoom and turn');
      await page.press('Zoom in');
      await page.seeColors([[spot, BLUE]]);
    },
    async 'Play the reel'() {
      const picture = '//*[@data-testid="player picture"]';
      await page.press('Back');
      await page.press('Play film');
      await page.read('frame 4 · 0s');
      await seeDrawing(2, picture, 12);
      await page.press('Previous shot');
      await seeDrawing(1, picture, 12);
    },
    async 'No errors in the page'() {
      assert.deepEqual(await page.errors(), []);
    },
  };
}
