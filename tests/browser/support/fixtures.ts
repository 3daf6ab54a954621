import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { Fingers } from './fingers.ts';
import { skipGestureHint } from './gesture-hint.ts';
import { InputClock } from './input-clock.ts';
import { Pen } from './pen.ts';
import { ServerProcess } from './server-process.ts';

export interface Device {
  readonly page: Page;
  readonly pen: Pen;
  readonly fingers: Fingers;
}

interface Fixtures {
  /** `PEGBAR_*` variables for the server: `test.use({ serverSettings: { … } })`. */
  serverSettings: Record<string, string>;
  /** The hint of a device's first visit to the editor. It lies over the paper, so most tests do without. */
  showsGestureHint: boolean;
  /** This test's own server. Relative addresses go to it. */
  server: ServerProcess;
  /** Any that is still listed when the test ends fails it. */
  pageErrors: Error[];
  /** The test's `page`, with its pen and fingers. */
  device: Device;
  pen: Pen;
  fingers: Fingers;
  /** Opens another browser, which shares no storage with the first. */
  openDevice: (options?: BrowserContextOptions) => Promise<Device>;
}

async function deviceOf(page: Page): Promise<Device> {
  const session = await page.context().newCDPSession(page);
  const clock = new InputClock();
  return { page, pen: new Pen(session, clock), fingers: new Fingers(session, clock) };
}

function collectErrors(context: BrowserContext, errors: Error[]): BrowserContext {
  return context.on('weberror', (event) => errors.push(event.error()));
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  showsGestureHint: [false, { option: true }],

  server: async ({ serverSettings }, provide, testInfo) => {
    const server = await ServerProcess.create(serverSettings);
    try {
      await server.start();
      await provide(server);
      if (testInfo.status !== testInfo.expectedStatus)
        await testInfo.attach('server', { body: server.output });
    } finally {
      await server.dispose();
    }
  },
  baseURL: ({ server }, provide) => provide(server.url),

  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(
      errors.map(({ stack, message }) => stack || message),
      'Uncaught errors in the page',
    ).toEqual([]);
  },
  context: async ({ context, pageErrors, showsGestureHint }, provide) => {
    if (!showsGestureHint) await skipGestureHint(context);
    await provide(collectErrors(context, pageErrors));
  },

  device: async ({ page }, provide) => provide(await deviceOf(page)),
  pen: ({ device }, provide) => provide(device.pen),
  fingers: ({ device }, provide) => provide(device.fingers),

  openDevice: async ({ browser, pageErrors, showsGestureHint }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = collectErrors(await browser.newContext(options), pageErrors);
      contexts.push(context);
      if (!showsGestureHint) await skipGestureHint(context);
      return deviceOf(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
