import { graphics, pixelAt } from '@pegbar/render/testing';
import { expect, type Page } from '@playwright/test';
import { apiOf } from './api.ts';
import type { Point } from './paths.ts';
import type { ServerProcess } from './server-process.ts';
import { button, signIn } from './studio.ts';

export const PAPER = [255, 255, 255];
export const INK = [30, 27, 32];
const BACKDROP = [20, 21, 23];
const SHOT = { width: 1280, height: 720 };

interface Box extends Point {
  readonly width: number;
  readonly height: number;
}

async function screenshotOf(page: Page, clip: Box) {
  return graphics.decodeImage(await page.screenshot({ clip, scale: 'css' }));
}

/** The colour on the screen at a point of the page. */
export async function screenColor(page: Page, { x, y }: Point): Promise<number[]> {
  const image = await screenshotOf(page, { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 });
  const color = pixelAt(image, 0, 0).slice(0, 3);
  image.dispose();
  return color;
}

/** Finds the fitted paper by looking at the screen. */
async function findPaper(page: Page): Promise<Box | undefined> {
  const area = (await page.getByRole('img', { name: 'Canvas' }).boundingBox())!;
  const image = await screenshotOf(page, area);
  const isPaper = (x: number, y: number) => String(pixelAt(image, x, y).slice(0, 3)) !== String(BACKDROP);
  // Outwards from the middle, since controls float on the backdrop around it.
  const [x, y] = [image.width() >> 1, image.height() >> 1];
  let [left, top, bottom] = [x, y, y];
  while (left > 0 && isPaper(left - 1, y)) left--;
  while (top > 0 && isPaper(x, top - 1)) top--;
  while (bottom < image.height() - 1 && isPaper(x, bottom + 1)) bottom++;
  image.dispose();
  if (left === x) return undefined;
  const height = bottom - top + 1;
  return { x: area.x + left, y: area.y + top, width: (height * SHOT.width) / SHOT.height, height };
}

/** The artwork on the screen, addressed in the shot's own pixels, for as long as the view stays fitted. */
export class ShotCanvas {
  readonly #page: Page;
  readonly paper: Box;

  private constructor(page: Page, paper: Box) {
    this.#page = page;
    this.paper = paper;
  }

  /** Waits for the editor to show its paper. */
  static async on(page: Page): Promise<ShotCanvas> {
    let paper: Box | undefined;
    await page.locator('[data-frame]').waitFor({ state: 'attached' });
    await expect.poll(async () => (paper = await findPaper(page))).toBeDefined();
    return new ShotCanvas(page, paper!);
  }

  /** Where a pixel of the shot is on the page. */
  at(x: number, y: number): Point {
    const scale = this.paper.width / SHOT.width;
    return { x: this.paper.x + x * scale, y: this.paper.y + y * scale };
  }

  color(x: number, y: number): Promise<number[]> {
    return screenColor(this.#page, this.at(x, y));
  }

  async expectColor(x: number, y: number, color: number[]): Promise<void> {
    await expect.poll(() => this.color(x, y), `the colour at ${x}, ${y}`).toEqual(color);
  }

  picture(): Promise<Buffer> {
    return this.#page.screenshot({ clip: this.paper });
  }
}

export async function expectSaved(page: Page): Promise<void> {
  await expect(button(page, 'Saved')).toBeVisible();
}

/** Makes a film with one shot through the API, for tests that are about the editor. Gives the editor's address. */
async function createShot(server: ServerProcess, email: string): Promise<string> {
  const api = await apiOf(server, email);
  const film = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  const shot = await api.json<{ id: string }>('POST', `/films/${film.id}/shots`, { name: '010' });
  return `${server.url}/shot/${shot.id}`;
}

export async function openNewShot(
  page: Page,
  server: ServerProcess,
  email = 'artist@example.com',
): Promise<ShotCanvas> {
  await signIn(page, server, email, await createShot(server, email));
  return ShotCanvas.on(page);
}
