import { Random } from '@pegbar/model/testing';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { versionsToThin } from './thinning-rule.ts';

const START_MS = Date.parse('2030-01-01T00:00:00Z');

type Kept = { name: string | null; keptAt: string };

function thinned(versions: readonly Kept[], nowMs: number): Kept[] {
  const gone = new Set(versionsToThin(versions, nowMs));
  return versions.filter((version) => !gone.has(version));
}

/** Bursts of work with pauses of up to a month, newest first. */
function randomHistory(random: Random) {
  let nowMs = START_MS;
  const versions = random.list(1, 80, (): Kept => {
    nowMs += random.integer(0, random.pick([20 * MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 30 * DAY_MS]));
    return { name: random.chance(0.1) ? 'Approved' : null, keptAt: timestamp(nowMs) };
  });
  return { versions: versions.reverse(), nowMs };
}

test('the newest, the named and those of the last day always stay', () => {
  for (let seed = 1; seed <= 200; seed++) {
    const random = new Random(seed);
    const history = randomHistory(random);
    const nowMs = history.nowMs + random.integer(0, random.pick([DAY_MS, 800 * DAY_MS]));
    const safe = history.versions.filter(
      ({ name, keptAt }, i) => i === 0 || name !== null || nowMs - Date.parse(keptAt) <= DAY_MS,
    );
    const lost = versionsToThin(history.versions, nowMs).filter((version) => safe.includes(version));
    expect(lost, `seed ${seed}`).toEqual([]);
  }
});

test('thinning often leaves the same versions as thinning once', () => {
  for (let seed = 1; seed <= 200; seed++) {
    const random = new Random(seed);
    const history = randomHistory(random);
    let { versions, nowMs } = history;
    for (let run = 0; run < 6; run++) {
      nowMs += random.integer(0, random.pick([DAY_MS, 200 * DAY_MS]));
      versions = thinned(versions, nowMs);
    }
    expect(versions, `seed ${seed}`).toEqual(thinned(history.versions, nowMs));
  }
});

test('two years of a version every ten minutes leave one an hour, a day, a week, then four weeks', () => {
  const versions = Array.from({ length: 730 * 144 }, (_, i) => ({
    name: null,
    keptAt: timestamp(START_MS - (i + 0.5) * 10 * MINUTE_MS),
  }));
  const agesDays = thinned(versions, START_MS).map(({ keptAt }) => (START_MS - Date.parse(keptAt)) / DAY_MS);
  const between = (from: number, to: number) => agesDays.filter((age) => from < age && age <= to).length;
  expect(between(0, 1)).toBe(144);
  expect(between(1, 7)).toBe(6 * 24);
  expect(between(7, 90)).toBe(83);
  expect(between(90, 90 + 39 * 7)).toBe(39);
  expect(between(365, 365 + 13 * 28)).toBe(13);
});
