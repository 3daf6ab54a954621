import { brushSchema, formatTipKey, LIMITS, type BrushPreset } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { makePng } from '../../testing/png.ts';

const brush = brushSchema.parse({
  tipKey: 'round',
  width: 8,
  spacing: 0.1,
  rotation: 0,
  squash: 1,
  opacity: 1,
  flow: 0.3,
});
const newTipKey = ({ user }: Person) => formatTipKey({ userId: user.id, tipId: crypto.randomUUID() });
let server: TestServer;
let ada: Person;

beforeAll(async () => {
  server = await startTestServer();
  ada = await signedIn(server, 'ada@example.com');
});
afterAll(() => server.close());

test('changing one field of a saved brush resets no other', async () => {
  const saved = await ada.json<BrushPreset>('POST', '/brush-presets', { ...brush, tool: 'eraser' });
  expect(saved).toMatchObject({ ...brush, userId: ada.user.id, name: 'Saved brush' });
  await ada.json('PATCH', `/brush-presets/${saved.id}`, { name: 'Soft' });
  await ada.json('PATCH', `/brush-presets/${saved.id}`, { width: 40 });
  expect(await ada.json('GET', '/brush-presets')).toEqual([{ ...saved, name: 'Soft', width: 40 }]);
  expect((await ada.problem('PATCH', `/brush-presets/${saved.id}`, { width: 1025 })).status).toBe(400);
});

test('of two sets of tool settings the later stands, whichever arrives first', async () => {
  const settings = (hex: string, changedAt: string) => ({
    brush,
    eraser: brush,
    color: { hex, alpha: 1 },
    changedAt,
  });
  const earlier = settings('#111111', '2027-01-01T10:00:00Z');
  const later = settings('#222222', '2027-01-01T10:00:00.500Z');
  expect(await ada.json('GET', '/me/tool-settings')).toBeNull();
  expect(await ada.json('PUT', '/me/tool-settings', earlier)).toEqual(earlier);
  expect(await ada.json('PUT', '/me/tool-settings', later)).toEqual(later);
  expect(await ada.json('PUT', '/me/tool-settings', earlier)).toEqual(later);
  expect(await ada.json('GET', '/me/tool-settings')).toEqual(later);
});

test('a tip is written once, listed, and gone when it is deleted', async () => {
  const key = formatTipKey({ userId: ada.user.id, tipId: 'soft-2' });
  const put = async (png: Buffer) => (await ada.send('PUT', `/media/${key}`, png)).status;
  expect([await put(makePng()), await put(makePng()), await put(makePng({ shade: 1 }))]).toEqual([
    200, 200, 409,
  ]);
  expect(await ada.json('GET', '/brush-tips')).toEqual([{ key }]);
  expect(Buffer.from(await (await ada.send('GET', `/media/${key}`)).bytes())).toEqual(makePng());

  await ada.send('DELETE', `/media/${key}`);
  expect(await ada.json('GET', '/brush-tips')).toEqual([]);
  expect((await ada.problem('GET', `/media/${key}`)).status).toBe(404);
});

test('a tip that is too wide is refused', async () => {
  const { detail } = await ada.problem('PUT', `/media/${newTipKey(ada)}`, makePng({ width: 1025 }));
  expect(detail).toBe('A brush tip is 1 to 1024 px a side.');
});

test('one tip too many is refused, and leaves no file', async () => {
  const ub = await signedIn(server, 'ub@example.com');
  const row = { userId: ub.user.id, sizeBytes: 1, sha256: '', uploadedAt: '2027-01-01T00:00:00Z' };
  const rows = Array.from({ length: LIMITS.tipsOfUser }, () => ({ ...row, key: newTipKey(ub) }));
  await server.services.database.write((db) => db.insertInto('brushTips').values(rows).execute());

  const path = `/media/${newTipKey(ub)}`;
  expect((await ub.problem('PUT', path, makePng())).detail).toBe('You can keep at most 200 brush tips.');
  expect((await ub.problem('GET', path)).status).toBe(404);
});
