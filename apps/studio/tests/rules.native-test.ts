import { expect, test } from '@jest/globals';
import { idSchema, LINKED_PAGES } from '@pegbar/model';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Shortcut } from '@/features/editor/shortcut';
import { keysFor, SHORTCUT_GROUPS } from '@/features/editor/shortcuts';
import { nextShotName } from '@/features/shots/next-shot-name';
import { serverAddressSchema } from '@/features/sign-in/server-address';
import { newId } from '@/platform/new-id';
import { placeBeside } from '@/ui/overlay/placement';
import { timeAgo } from '@/ui/wording';
import withAppLinks from '../app.config';

test.each([
  [' 192.168.1.20:4024/ ', 'http://192.168.1.20:4024'],
  ['Studio.local', 'http://studio.local'],
  ['[fd00::1]:4024', 'http://[fd00::1]:4024'],
  ['pegbar.example.com', 'https://pegbar.example.com'],
  ['HTTP://pegbar.example.com/sign-in?token=abc', 'http://pegbar.example.com'],
  ['', undefined],
  ['ftp://example.com', undefined],
  ['ada@example.com', undefined],
])('the server address "%s" means %s', (typed, address) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(address);
});

test.each([
  [[], 'Shot 010'],
  [['Ball', 'Bird'], 'Shot 030'],
  [['Shot 010', '045 Storm'], 'Shot 050'],
])('after the shots %j comes %s', (names, next) => {
  expect(nextShotName(names)).toBe(next);
});

test.each([
  ['2027-01-20T12:00:30Z', 'just now'],
  ['2027-01-20T11:59:00Z', '1 minute ago'],
  ['2027-01-20T09:00:00Z', '3 hours ago'],
  ['2027-01-14T11:00:00Z', '6 days ago'],
])('at noon on 20 January, %s was %s', (timestamp, words) => {
  expect(timeAgo(timestamp, Date.parse('2027-01-20T12:00:00Z'))).toBe(words);
});

test('a popover goes below its button, or above it at the foot of the window, and stays on screen', () => {
  const bounds = { x: 0, y: 0, width: 1000, height: 800 };
  const place = (x: number, y: number) =>
    placeBeside({ x, y, width: 40, height: 40 }, { width: 300, height: 200 }, bounds, 10);
  expect(place(480, 0)).toEqual({ left: 350, top: 50, maxHeight: 750 });
  expect(place(960, 750)).toEqual({ left: 700, top: 540, maxHeight: 740 });
});

test('a popover whose button is under the keyboard ends above the keyboard', () => {
  const aboveKeyboard = { x: 0, y: 0, width: 1000, height: 400 };
  const place = placeBeside(
    { x: 480, y: 700, width: 40, height: 40 },
    { width: 300, height: 200 },
    aboveKeyboard,
    10,
  );
  expect(place).toEqual({ left: 350, top: 200, maxHeight: 400 });
});

test('in a short window a long menu covers its button, and a short one does not', () => {
  const button = { x: 400, y: 200, width: 44, height: 44 };
  const place = (height: number) =>
    placeBeside(button, { width: 232, height }, { x: 0, y: 8, width: 844, height: 374 }, 4);
  expect(place(540)).toMatchObject({ top: 8, maxHeight: 374 });
  expect(place(300)).toMatchObject({ top: 82, maxHeight: 374 });
  expect(place(100)).toMatchObject({ top: 248 });
});

test('no two shortcuts share a key or a name, and arrow keys are shown as arrows', () => {
  const shortcuts = Object.values(SHORTCUT_GROUPS).flatMap((group) => Object.entries<Shortcut>(group));
  const repeatedIn = (list: string[]) => list.filter((each, index) => list.indexOf(each) !== index);
  expect(repeatedIn(shortcuts.map(([name]) => name))).toEqual([]);
  // Space moves the view, and ? opens the list of keys.
  expect(repeatedIn(['space', '?', ...shortcuts.flatMap(([, { combos }]) => combos)])).toEqual([]);
  expect([keysFor('Sequence above'), keysFor('Sequence below'), keysFor('Move later')]).toEqual([
    '↑',
    '↓',
    'Ctrl+→',
  ]);
});

test('an installed app claims the links of every page that it has', () => {
  const pages = readdirSync(join(__dirname, '../app'))
    .filter((name) => !/^([_+]|index)/.test(name))
    .map((name) => (name.endsWith('.tsx') ? `/${name.slice(0, -4)}` : `/${name}/`));
  expect([...LINKED_PAGES].sort()).toEqual(pages.sort());

  process.env.PEGBAR_PUBLIC_URL = 'https://studio.test';
  const { android } = withAppLinks({ config: {} } as never);
  delete process.env.PEGBAR_PUBLIC_URL;
  expect(android?.intentFilters?.[0]?.data).toMatchObject(LINKED_PAGES.map((pathPrefix) => ({ pathPrefix })));
});

test('new ids differ, and are ids that the server takes', () => {
  const ids = Array.from({ length: 100 }, () => idSchema.parse(newId()));
  expect(new Set(ids).size).toBe(100);
});
