import { expect, test, vi } from 'vitest';
import { manualClock, memoryStore } from '../testing/index.ts';
import { DeviceCache } from './device-cache.ts';

const key = (n) => `films/f/layers/l/${n}.png`;
const png = (n, bytes = 100) => [`png/${key(n)}`, new Uint8Array(bytes)];
const pngsIn = async (store) =>
  (await store.keys('png/')).map((stored) => Number(/(\d+)\.png/.exec(stored)[1]));
const DAY_MS = 24 * 3_600_000;

function openTab(store = memoryStore(), clock = manualClock()) {
  const cache = new DeviceCache({ store, clock, newId: () => crypto.randomUUID(), now: () => clock.now() });
  async function download(...numbers) {
    for (const n of numbers) {
      clock.advance(1);
      await cache.store.write({ put: [png(n)] });
    }
  }
  return { cache, store, clock, download };
}

/** Takes only so many bytes of files. */
function smallDevice(bytes) {
  const store = memoryStore();
  let queue = Promise.resolve();
  const sizeOf = (entries) =>
    entries.reduce((sum, [at, value]) => sum + (at.startsWith('p') ? value.length : 0), 0);
  const inTurn = (work) => (queue = queue.then(work, work));
  async function write(change) {
    const fits = sizeOf(await store.entries('p')) + sizeOf(change.put ?? []) <= bytes;
    if (!fits) throw new DOMException('No room', 'QuotaExceededError');
    return store.write(change);
  }
  return {
    ...store,
    get: (at) => inTurn(() => store.get(at)),
    write: (change) => inTurn(() => write(change)),
  };
}

test('over the limit, the files that were used longest ago go, by themselves once the pen rests', async () => {
  const { cache, store, clock, download } = openTab();
  await cache.setLimit(450);
  cache.startTidying();
  await download(1, 2, 3, 4, 5, 6);
  clock.advance(9_000);
  await cache.store.get(png(1)[0]);
  await cache.store.write({ put: [['outbox/s/1', '{}']] });
  clock.advance(9_000);
  await new Promise(setImmediate);
  expect(await pngsIn(store)).toHaveLength(6);
  clock.advance(1_000);
  await expect.poll(() => pngsIn(store), { interval: 1 }).toEqual([1, 4, 5, 6]);
});

test('a stroke costs one write and no read, and a scan of 50,000 files a few calls', async () => {
  const { cache, store } = openTab();
  await cache.store.write({ put: Array.from({ length: 50_000 }, (_, n) => png(n, 1)) });
  const reads = ['get', 'keys', 'entries'].map((name) => vi.spyOn(store, name));
  const write = vi.spyOn(store, 'write');
  const stroke = cache.store.write({ put: [['outbox/s/1', key(7)]] });
  expect([write, ...reads].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0, 0]);
  await stroke;
  expect(await cache.setLimit(40_000)).toMatchObject({ cachedBytes: 36_000, workBytes: 1 });
  expect(reads.flatMap(({ mock }) => mock.calls).length).toBeLessThan(25);
});

test('files that were stored without a row are measured', async () => {
  const { cache, store } = openTab();
  await store.write({ put: [png(1, 70), ['used/png/nothing', '500 0']] });
  expect((await cache.tidy()).cachedBytes).toBe(70);
  expect(await store.keys('used/')).toEqual([`used/png/${key(1)}`]);
});

test('a full device gives up only some of its cache for a stroke, whose write keeps its place', async () => {
  const { cache, store, download } = openTab(smallDevice(800));
  await download(1, 2, 3, 4, 5, 6, 7, 8);
  const answers = [];
  const stroke = [
    ['outbox/s/1', key(9)],
    [`patch/${key(9)}`, new Uint8Array(150)],
  ];
  await Promise.all([
    cache.store.write({ put: stroke }).then(() => answers.push('stroke')),
    cache.store.write({}).then(() => answers.push('later write')),
    cache.store.get('outbox/s/1').then((value) => answers.push(value)),
  ]);
  expect(answers.filter((answer) => answer !== key(9))).toEqual(['stroke', 'later write']);
  expect(answers).toContain(key(9));
  expect(await pngsIn(store)).toEqual([3, 4, 5, 6, 7, 8]);
});

test('a write is not tried again over a later one to the same key', async () => {
  const { cache, store, download } = openTab(smallDevice(200));
  await download(1, 2);
  const first = cache.store.write({ put: [['setting', 'old'], png(3)] });
  await Promise.all([
    expect(first).rejects.toThrow('No room'),
    cache.store.write({ put: [['setting', 'new']] }),
  ]);
  expect(await store.get('setting')).toBe('new');
});

test('a failure of another kind leaves the cache alone', async () => {
  const { cache, store, download } = openTab();
  await download(1);
  vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('The connection was closed.'));
  await expect(cache.store.write({ put: [png(2)] })).rejects.toThrow('closed');
  expect(await pngsIn(store)).toEqual([1]);
});

test("where tabs cannot see each other, a silent one's undo history is held for a week", async () => {
  const drawing = openTab({ ...memoryStore(), runs: undefined });
  const { cache, store, clock } = openTab(drawing.store, drawing.clock);
  await drawing.download(1, 2);
  drawing.cache.holdFiles('s', () => [key(1)]);
  await drawing.cache.store.write({ put: [['outbox/s/1', key(1)]] });
  await drawing.cache.store.write({ remove: ['outbox/s/1'] });
  clock.advance(6 * DAY_MS);
  await cache.freeUp();
  expect(await pngsIn(store)).toEqual([1]);
  clock.advance(2 * DAY_MS);
  await cache.freeUp();
  expect([await pngsIn(store), await store.keys('held/')]).toEqual([[], []]);
});
