import { expect, test } from '@jest/globals';
import { openDeviceStore } from '@/platform/device-store';
import { newId } from '@/platform/new-id';
import { connections } from './support/native-sqlite';

const BYTES = Uint8Array.of(0, 255, 7);

test('text and bytes come back as they were written, from another connection', async () => {
  const name = newId();
  await openDeviceStore(name).write({
    put: [
      ['shot/2', BYTES],
      ['shot/1', '012'],
      ['shots', 'other'],
    ],
  });
  const reopened = openDeviceStore(name);
  expect(await reopened.entries('shot/')).toEqual([
    ['shot/1', '012'],
    ['shot/2', BYTES],
  ]);
  expect(await reopened.keys('')).toEqual(['shot/1', 'shot/2', 'shots']);
  expect(await reopened.get('missing')).toBeUndefined();
});

test('calls take effect in the order in which they were made, and removals before puts', async () => {
  const store = openDeviceStore(newId());
  const answers = await Promise.all([
    store.write({ put: [['key', 'first']] }),
    store.get('key'),
    store.write({ put: [['key', 'second']], remove: ['key'] }),
    store.get('key'),
  ]);
  expect(answers).toEqual([true, 'first', true, 'second']);
});

test('a write is stopped whole by its `unless` key, and only while that exists', async () => {
  const store = openDeviceStore(newId());
  expect(await store.write({ put: [['taken', '']], unless: 'taken' })).toBe(true);
  expect(await store.write({ put: [['late', '']], remove: ['taken'], unless: 'taken' })).toBe(false);
  expect(await store.keys('')).toEqual(['taken']);
});

test('a write with `onlyIf` is made only while that key has that value', async () => {
  const store = openDeviceStore(newId());
  expect(await store.write({ put: [['version', '1']], onlyIf: ['version', undefined] })).toBe(true);
  expect(await store.write({ remove: ['version'], onlyIf: ['version', '0'] })).toBe(false);
  expect(await store.get('version')).toBe('1');
});

test('a full disk refuses the whole write with its reason, and the store still works', async () => {
  const store = openDeviceStore(newId());
  await store.write({ put: [['kept', 'yes']] });
  const connection = connections.at(-1)!;
  expect(connection.prepare('PRAGMA journal_mode').get()).toMatchObject({ journal_mode: 'wal' });
  connection.exec('PRAGMA max_page_count = 8');

  const tooLarge = store.write({ remove: ['kept'], put: [['large', new Uint8Array(1_000_000)]] });
  await expect(tooLarge).rejects.toMatchObject({ message: 'database or disk is full' });
  await store.write({ put: [['small', 'fits']] });
  expect(await store.keys('')).toEqual(['kept', 'small']);
});
