import { graphics, pixelAt } from '@pegbar/render/testing';
import type { Page } from '@playwright/test';
import type { ServerProcess } from './server-process.ts';

/** Pixels of the open shot's first frame, as the server renders it. */
export async function savedColors(page: Page, server: ServerProcess, ...points: [number, number][]) {
  const headers = { authorization: `Bearer ${await server.token('artist@example.com')}` };
  const answer = await fetch(`${page.url().replace('/shot/', '/shots/')}/frames/1.png`, { headers });
  const image = await graphics.decodeImage(new Uint8Array(await answer.arrayBuffer()));
  return points.map(([x, y]) => pixelAt(image, x, y).slice(0, 3));
}
