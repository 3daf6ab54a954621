import type { MemberFilm, Shot } from '@pegbar/model';
import type { Locator, Page } from '@playwright/test';
import { createServerApi } from '@pegbar/sync';
import { expect, test } from './support/fixtures.ts';
import { line, type Point } from './support/paths.ts';
import type { ServerProcess } from './support/server-process.ts';
import { button, signIn } from './support/studio.ts';

const EMAIL = 'ada@example.com';
const LONG_PRESS_MS = 500;

async function openFilmWith(page: Page, server: ServerProcess, names: readonly string[]) {
  const api = createServerApi({ address: server.url, token: await server.token(EMAIL), fetch });
  const film = await api.json<MemberFilm>('POST', '/films', { title: 'Pilot' });
  const path = `/films/${film.id}/shots`;
  const shots: Shot[] = [];
  for (const name of names) shots.push(await api.json<Shot>('POST', path, { name }));
  await signIn(page, server, EMAIL, `${server.url}/film/${film.id}`);
  return { api, shots, saved: async () => (await api.json<Shot[]>('GET', path)).map(({ name }) => name) };
}

/** Waits until it has stopped sliding. */
async function middleOf(card: Locator): Promise<Point> {
  await card.hover({ trial: true });
  const { x, y, width, height } = (await card.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** In reading order, by where the cards lie. */
function shownOrder(page: Page): Promise<string[]> {
  return page.getByTestId(/^card of /).evaluateAll((cards) =>
    cards
      .map((card) => ({
        name: card.dataset.testid!.slice('card of '.length),
        box: card.getBoundingClientRect(),
      }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ name }) => name),
  );
}

async function choose(page: Page, shot: string, item: string): Promise<void> {
  await button(page, shot).click({ button: 'right' });
  await page.getByRole('menuitem', { name: item }).click();
}

test('check 4: shots are ordered and duplicated by touch, and then by mouse, pen and keyboard', async ({
  page,
  server,
  fingers,
  pen,
}) => {
  const { saved } = await openFilmWith(page, server, ['A', 'B', 'C']);
  // A drag shows its order before the drop, and a sliding card passes through others, so the server is asked too.
  async function shows(...names: string[]) {
    await expect.poll(saved).toEqual(names);
    await expect.poll(() => shownOrder(page)).toEqual(names);
  }
  const path = async (from: string, to: string) =>
    line(await middleOf(button(page, from)), await middleOf(button(page, to)), 4);

  const [start, ...rest] = await path('C', 'A');
  await fingers.down([start!]);
  await fingers.move([start!], LONG_PRESS_MS);
  for (const point of rest) await fingers.move([point]);
  await fingers.up();
  await shows('C', 'A', 'B');
  await fingers.hold(1, await middleOf(button(page, 'A')));
  await page.getByRole('menuitem', { name: 'Duplicate' }).tap();
  await shows('C', 'A', 'A copy', 'B');
  await page.reload();
  await shows('C', 'A', 'A copy', 'B');

  const [from, ...onward] = await path('B', 'C');
  await page.mouse.move(from!.x, from!.y);
  await page.mouse.down();
  for (const { x, y } of onward) await page.mouse.move(x, y);
  await page.mouse.up();
  await shows('B', 'C', 'A', 'A copy');
  await pen.stroke(await path('C', 'A copy'));
  await shows('B', 'A', 'A copy', 'C');
  await button(page, 'B').press('Alt+ArrowRight');
  await shows('A', 'B', 'A copy', 'C');
  await expect(button(page, 'B')).toBeFocused();

  await choose(page, 'A', 'Delete');
  await button(page, 'Delete').click();
  await shows('B', 'A copy', 'C');

  await page.route('**/shots/*', (route) => route.abort());
  await choose(page, 'C', 'Move earlier');
  await expect(page.getByText('The shot was not moved.')).toBeVisible();
  await shows('B', 'A copy', 'C');
});

test("a drag scrolls a long list, and keeps other people's changes", async ({ page, server }) => {
  const names = Array.from({ length: 32 }, (_, i) => `S${i + 1}`);
  const { api, shots, saved } = await openFilmWith(page, server, names);
  const from = await middleOf(button(page, 'S1'));
  await expect(button(page, 'S32')).toHaveCount(0);
  const { width, height } = page.viewportSize()!;

  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(width - 60, height + 200, { steps: 3 });
  await api.json('DELETE', `/shots/${shots[31]!.id}`);
  await api.json('PATCH', `/shots/${shots[2]!.id}`, { position: 0 });
  await expect(page.getByText('31 shots ·')).toBeVisible();
  await expect(button(page, 'S30')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect.poll(saved).toEqual(['S3', 'S2', ...names.slice(3, 31), 'S1']);
  await expect(button(page, 'S1')).toBeInViewport();
});
