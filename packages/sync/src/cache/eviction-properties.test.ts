import { Random } from '@pegbar/model/testing';
import { expect, test } from 'vitest';
import { manualClock, memoryStore } from '../testing/index.ts';
import { DeviceCache } from './device-cache.ts';

// Tabs draw, undo, save, keep and crash at random, between any two store calls of each other's evictions. The test
// keeps its own account of what is needed, and checks it at each removal.

const SEEDS = Number(process.env.PEGBAR_CACHE_SEEDS ?? 150);
const STEPS = 120;
const LIMIT_BYTES = 300;
const UNDO_STEPS = 3;
const bytes = new Uint8Array(100);

function simulate(seed) {
  const random = new Random(seed);
  const disk = memoryStore();
  const clock = manualClock();
  const tabs = [];
  const paused = [];
  const wronglyRemoved = [];
  const journal = new Map();
  let [count, evictions] = [0, 0];
  const newKey = () => `films/f/layers/l/${++count}.png`;
  const shots = ['a', 'b', 'c'].map((id) => ({ id, confirmed: newKey(), outbox: [], isKept: false }));
  const shown = (shot) => shot.outbox.at(-1)?.key ?? shot.confirmed;

  function needed() {
    const open = tabs.flatMap((tab) => tab.open ?? []);
    const keys = new Set([
      ...shots.flatMap((shot) => (shot.isKept || shot.outbox.length > 0 ? shot.confirmed : [])),
      ...shots.flatMap(({ outbox }) => outbox.map(({ key }) => key)),
      ...open.flatMap(({ shot, history, made }) => [shot.confirmed, ...history, ...made]),
    ]);
    for (const key of keys) if (journal.has(key)) keys.add(journal.get(key));
    return keys;
  }

  function openTab() {
    const tab = { isWorking: false };
    const gated = (call) => async (argument) => {
      if (!tab.isWorking) await new Promise((resume) => paused.push({ tab, resume }));
      return call(argument);
    };
    function write(change) {
      const must = needed();
      const doomed = change.onlyIf
        ? change.remove.filter((at) => /^(png|journal|patch|unsent)\//.test(at))
        : [];
      const wrong = doomed.filter((at) => must.has(at.slice(at.indexOf('/') + 1)));
      return disk.write(change).then((isWritten) => {
        if (isWritten) wronglyRemoved.push(...wrong);
        if (isWritten) evictions += doomed.length;
        if (isWritten) for (const at of doomed) journal.delete(at.slice('journal/'.length));
        return isWritten;
      });
    }
    const store = {
      runs: { ...disk.runs, join: (id) => (tab.leave = disk.runs.join(id)) },
      get: gated((at) => disk.get(at)),
      keys: gated((at) => disk.keys(at)),
      entries: gated((at) => disk.entries(at)),
      write: (change) => (change.onlyIf ? gated(write)(change) : write(change)),
    };
    tab.cache = new DeviceCache({ store, clock, newId: () => random.id(), now: () => clock.now() });
    tabs.push(tab);
    return tab;
  }

  const put = (tab, entries, remove = []) => tab.cache.store.write({ put: entries, remove });

  function submit(tab, key, also = []) {
    const { shot } = tab.open;
    const [at, saw] = [`outbox/${shot.id}/${String(++count).padStart(6, '0')}`, shown(shot)];
    shot.outbox.push({ at, key });
    return put(tab, [[at, JSON.stringify({ saw, key })], ...also]);
  }

  function edit(tab, key, also) {
    tab.open.history = [...tab.open.history, shown(tab.open.shot)].slice(-UNDO_STEPS);
    return submit(tab, key, also);
  }

  const inEditor = {
    stroke(tab) {
      const [key, base] = [newKey(), shown(tab.open.shot)];
      journal.set(key, base);
      const header = JSON.stringify({ base: { key: base } });
      return edit(tab, key, [
        [`journal/${key}`, header],
        [`patch/${key}`, bytes],
        [`unsent/${key}`, ''],
      ]);
    },
    makeFile(tab) {
      const key = newKey();
      tab.open.made.push(key);
      return put(tab, [
        [`png/${key}`, bytes],
        [`unsent/${key}`, ''],
      ]);
    },
    commitFile: (tab) => tab.open.made.length > 0 && edit(tab, tab.open.made.pop()),
    undo: (tab) => tab.open.history.length > 0 && submit(tab, tab.open.history.pop()),
    async close(tab) {
      const { release, made } = tab.open;
      tab.open = undefined;
      await put(
        tab,
        [],
        made.flatMap((key) => [`png/${key}`, `unsent/${key}`]),
      );
      release();
    },
  };

  const anywhere = {
    open(tab, shot) {
      if (tab.open) return;
      const open = (tab.open = { shot, history: [], made: [] });
      open.release = tab.cache.holdFiles(shot.id, () => open.history);
    },
    download: (tab, shot) => put(tab, [[`png/${random.chance(0.5) ? shot.confirmed : newKey()}`, bytes]]),
    collapse: (tab, shot) =>
      put(
        tab,
        [],
        shot.outbox.splice(0, shot.outbox.length - 1).map(({ at }) => at),
      ),
    save(tab, shot) {
      const key = (shot.confirmed = shown(shot));
      journal.delete(key);
      const sent = [
        ...shot.outbox.splice(0).map(({ at }) => at),
        `journal/${key}`,
        `patch/${key}`,
        `unsent/${key}`,
      ];
      return put(
        tab,
        [
          [`png/${key}`, bytes],
          [`shot/${shot.id}/0`, key],
        ],
        sent,
      );
    },
    keep(tab, shot) {
      shot.isKept = !shot.isKept;
      const at = shot.id === 'a' ? 'kept/film/f' : `kept/shot/${shot.id}`;
      return shot.isKept ? put(tab, [[at, shot.id === 'a' ? '["a"]' : 'f']]) : put(tab, [], [at]);
    },
    evict: (tab) => void (random.chance(0.5) ? tab.cache.freeUp() : tab.cache.tidy()).catch(() => undefined),
    crash(tab) {
      if (!random.chance(0.3)) return;
      tab.leave();
      tabs.splice(tabs.indexOf(tab), 1);
      openTab();
    },
  };

  /** Lets the evictions that are under way make some store calls. */
  async function resume(calls) {
    for (let i = 0; i < calls && paused.length > 0; i++) {
      const [next] = paused.splice(random.integer(0, paused.length - 1), 1);
      if (tabs.includes(next.tab)) next.resume();
      for (let turns = 0; turns < 12; turns++) await Promise.resolve();
    }
  }

  return async function run() {
    await disk.write({
      put: [
        ['cache-limit', String(LIMIT_BYTES)],
        ...shots.map(({ id, confirmed }) => [`shot/${id}/0`, confirmed]),
      ],
    });
    for (const { confirmed } of shots) await disk.write({ put: [[`png/${confirmed}`, bytes]] });
    while (tabs.length < 3) openTab();
    for (let step = 0; step < STEPS; step++) {
      clock.advance(1);
      const tab = random.pick(tabs);
      await random.pick(Object.values(tab.open && random.chance(0.5) ? inEditor : anywhere))(
        tab,
        random.pick(shots),
      );
      await resume(random.integer(0, 25));
    }

    // A last run, with all others gone, leaves only what is needed and what fits.
    for (const tab of tabs.splice(0)) tab.leave();
    const last = Object.assign(openTab(), { isWorking: true });
    await last.cache.tidy();
    const texts = (await disk.entries('outbox/')).map(([, text]) => JSON.parse(text).saw);
    const excused = new Set([...needed(), ...texts]);
    for (const key of excused) if (journal.has(key)) excused.add(journal.get(key));
    const spare = async (prefix) =>
      (await disk.keys(prefix)).filter((at) => !excused.has(at.slice(prefix.length)));
    const left = (await Promise.all(['journal/', 'patch/', 'unsent/', 'held/'].map(spare))).flat();
    return { wronglyRemoved, left, spareBytes: (await spare('png/')).length * bytes.length, evictions };
  };
}

test('eviction never takes what work or keeping needs, and leaves nothing else beyond the limit', async () => {
  let evictions = 0;
  for (let seed = 1; seed <= SEEDS; seed++) {
    const result = await simulate(seed)();
    expect({ seed, ...result }).toMatchObject({ seed, wronglyRemoved: [], left: [] });
    expect(result.spareBytes, `seed ${seed}`).toBeLessThanOrEqual(LIMIT_BYTES);
    evictions += result.evictions;
  }
  expect(evictions).toBeGreaterThan(10 * SEEDS);
}, 600_000);
