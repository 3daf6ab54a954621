import type { DeviceStore } from '@pegbar/sync';
import { readFile } from 'node:fs/promises';
import { stripTypeScriptTypes } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from './support/fixtures.ts';

declare const openDeviceStore: (name: string) => DeviceStore;

const SOURCE = new URL('../../apps/studio/src/platform/device-store.web.ts', import.meta.url);
const IDB = new URL('../../node_modules/idb/build/index.js', import.meta.url);

// The app's module, alone on an empty page, over the browser's real IndexedDB.
test.beforeEach(async ({ page }) => {
  const source = stripTypeScriptTypes(await readFile(SOURCE, 'utf8'));
  const body = `<script type="importmap">{ "imports": { "idb": "/idb.js" } }</script>
    <script type="module">${source}; window.openDeviceStore = openDeviceStore;</script>`;
  await page.route('/idb.js', (route) => route.fulfill({ path: fileURLToPath(IDB) }));
  await page.route('/store', (route) => route.fulfill({ body, contentType: 'text/html' }));
  await page.goto('/store');
});

test('the device store keeps its calls in order while it opens, and its values through a reload', async ({
  page,
}) => {
  const answers = await page.evaluate(() => {
    // Some builds of WebKit lack it, even on a secure page.
    Reflect.deleteProperty(Navigator.prototype, 'storage');
    const store = openDeviceStore('test');
    const partOfHeap = Uint8Array.of(9, 1, 2, 9).subarray(1, 3);
    return Promise.all([
      store.write({
        put: [
          ['shot/1', 'first'],
          ['shots', 'other'],
        ],
      }),
      store.get('shot/1'),
      store.write({
        remove: ['shot/1'],
        put: [
          ['shot/2', partOfHeap],
          ['shot/1', 'second'],
        ],
      }),
      store.keys('shot/'),
    ]);
  });
  expect(answers).toEqual([true, 'first', true, ['shot/1', 'shot/2']]);

  await page.reload();
  const entries = await page.evaluate(async () =>
    (await openDeviceStore('test').entries('shot/')).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : [...new Uint8Array(value.buffer)],
    ]),
  );
  expect(entries).toEqual([
    ['shot/1', 'second'],
    ['shot/2', [1, 2]],
  ]);
});

test("another connection's key stops a guarded write whole, and the guard leaves no trace", async ({
  page,
}) => {
  const answers = await page.evaluate(async () => {
    const [mine, other] = [openDeviceStore('test'), openDeviceStore('test')];
    const before = await mine.write({ put: [['early', '']], unless: 'taken' });
    const keysBefore = await other.keys('');
    await other.write({ put: [['taken', 'by another tab']] });
    const after = await mine.write({ put: [['late', '']], remove: ['early'], unless: 'taken' });
    const stale = await mine.write({ remove: ['early'], onlyIf: ['taken', undefined] });
    const current = await mine.write({ put: [['early', 'again']], onlyIf: ['taken', 'by another tab'] });
    return { before, keysBefore, after, stale, current, entries: await mine.entries('') };
  });
  expect(answers).toEqual({
    before: true,
    keysBefore: ['early'],
    after: false,
    stale: false,
    current: true,
    entries: [
      ['early', 'again'],
      ['taken', 'by another tab'],
    ],
  });
});
