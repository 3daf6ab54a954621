import type { Page } from '@playwright/test';
import { expect, test } from './fixtures.ts';
import { line } from './paths.ts';

// The other browser tests trust that these fixtures behave as real pens, fingers and servers do.

/** Records pointer events, and takes `busyMs` over each landing, as a loaded machine would. */
async function recordPointers(page: Page, busyMs = 0) {
  await page.setContent('<body style="margin: 0; height: 100vh; touch-action: none">');
  const events = await page.evaluateHandle((delayMs) => {
    const seen: PointerEvent[] = [];
    for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const) {
      addEventListener(type, (event) => seen.push(event));
    }
    addEventListener('pointerdown', () => {
      for (const endMs = performance.now() + delayMs; performance.now() < endMs;);
    });
    return seen;
  }, busyMs);
  return () =>
    events.evaluate((seen) =>
      seen.map(({ type, pointerId, pointerType, clientX, pressure, tiltX, timeStamp }) => ({
        type,
        pointerId,
        pointerType,
        x: clientX,
        pressure,
        tiltX,
        atMs: Math.round(timeStamp - seen[0]!.timeStamp),
      })),
    );
}

test('the pen gives the page each sample with its pressure, tilt and time', async ({ page, pen }) => {
  const recorded = await recordPointers(page);
  await pen.stroke([
    { x: 100, y: 50, pressure: 0.25 },
    { x: 120.5, y: 50, pressure: 0.75, tiltX: 30 },
  ]);
  expect(await recorded()).toMatchObject([
    { type: 'pointerdown', pointerType: 'pen', x: 100, pressure: 0.25, atMs: 0 },
    { type: 'pointermove', pointerType: 'pen', x: 120.5, pressure: 0.75, tiltX: 30, atMs: 8 },
    { type: 'pointerup', pointerType: 'pen', pressure: 0, atMs: 16 },
  ]);
});

test('a three-finger tap is dated as a tap, however slowly the page handles it', async ({
  page,
  fingers,
}) => {
  const recorded = await recordPointers(page, 200);
  await fingers.tap(3, { x: 300, y: 200 });
  const touches = (type: string, atMs: number) =>
    [240, 300, 360].map((x) => ({ type, pointerType: 'touch', x, atMs }));
  expect(await recorded()).toMatchObject([...touches('pointerdown', 0), ...touches('pointerup', 60)]);
});

test('each finger of a drag follows its own path, on a second device too', async ({ openDevice }) => {
  const { page, fingers } = await openDevice();
  const recorded = await recordPointers(page);
  await fingers.drag([
    line({ x: 300, y: 200 }, { x: 200, y: 200 }, 2),
    line({ x: 400, y: 200 }, { x: 500, y: 200 }, 2),
  ]);
  const events = await recorded();
  const pathOf = (first: (typeof events)[number]) =>
    events
      .filter(({ pointerId }) => pointerId === first.pointerId)
      .map(({ type, x }) => `${type} ${x}`)
      .join(', ');
  expect(events.slice(0, 2).map(pathOf)).toEqual([
    'pointerdown 300, pointermove 250, pointermove 200, pointerup 200',
    'pointerdown 400, pointermove 450, pointermove 500, pointerup 500',
  ]);
});

test('an uncaught error in any page is collected, to fail its test', async ({
  page,
  openDevice,
  pageErrors,
}) => {
  await page.setContent('<script>throw new Error("first")</script>');
  await (await openDevice()).page.setContent('<script>Promise.reject(new Error("second"))</script>');
  await expect.poll(() => pageErrors.map(({ message }) => message)).toEqual(['first', 'second']);
  pageErrors.length = 0;
});

test('the server prints each sign-in, and keeps its port and accounts through a restart', async ({
  server,
  request,
}) => {
  const email = 'ada@example.com';
  await request.post('/auth/email', { data: { email } });
  const first = await server.signInMail(email);
  await request.post('/auth/email', { data: { email } });
  const { code, link } = await server.signInMail(email);
  expect(link).not.toBe(first.link);
  expect(link).toContain(`${server.url}/sign-in`);
  const { user } = await (await request.post('/auth/email/verify', { data: { email, code } })).json();

  const headers = { authorization: `Bearer ${await server.token(email)}` };
  await server.restart();
  expect(await (await request.get('/me', { headers })).json()).toMatchObject({ id: user.id, email });
});
