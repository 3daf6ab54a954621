import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

async function newKey() {
  const key = (await newShot(admin)).picture(1).bitmapKey!;
  return { key, path: `/media/${key}` };
}
const download = async (path: string) => Buffer.from(await (await admin.send('GET', path)).arrayBuffer());

test('a bitmap is stored under its key, and comes back the same and uncached', async () => {
  const { key, path } = await newKey();
  const png = makePng({ width: 1280, height: 720 });
  const sha256 = createHash('sha256').update(png).digest('hex');
  expect(await admin.json('PUT', path, png)).toEqual({ key, sizeBytes: png.length, sha256 });
  expect(await server.services.files.read(key)).toEqual(png);
  expect(await download(path)).toEqual(png);
  const { headers } = await admin.send('GET', path);
  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/png', 'no-store']);
});

test('of racing uploads to one key, one picture wins, and only its bytes succeed again', async () => {
  const { path } = await newKey();
  const pngs = [1, 2, 3, 4].map((shade) => makePng({ shade }));
  const upload = () => Promise.all(pngs.map(async (png) => (await admin.send('PUT', path, png)).status));
  const statuses = await upload();
  expect([...statuses].sort()).toEqual([200, 409, 409, 409]);
  expect(await upload()).toEqual(statuses);
  expect(await download(path)).toEqual(pngs[statuses.indexOf(200)]);
});

test('what is not a whole PNG is refused, and leaves its key free', async () => {
  const { path } = await newKey();
  for (const body of [Buffer.from('<svg/>'), makePng().subarray(0, -1), Buffer.alloc(0), undefined]) {
    expect(await admin.problem('PUT', path, body)).toMatchObject({
      status: 400,
      errors: [{ field: 'body' }],
    });
  }
  expect(await admin.problem('PUT', path, {})).toMatchObject({
    status: 415,
    detail: 'Send the body as image/png.',
  });
  expect((await admin.problem('GET', path)).status).toBe(404);
  expect((await admin.send('PUT', path, makePng())).status).toBe(200);
});

test('no path climbs out of its film', async () => {
  const { filmId, layerId } = await newShot(admin);
  const tails = [
    '..%2F..%2F..%2Fx/1.png',
    `${layerId}/..%2F..%2F1.png`,
    `${layerId}/01.png`,
    `${layerId}/1.png%00`,
    '..%5C/1.png',
  ];
  for (const tail of tails) {
    const path = `/media/films/${filmId}/layers/${tail}`;
    expect([400, 404]).toContain((await admin.problem('PUT', path, makePng())).status);
    expect([400, 403, 404]).toContain((await admin.problem('GET', path)).status);
  }
  await expect(server.services.files.read('films/../pegbar.sqlite')).rejects.toThrow('not a file key');
  await expect(server.services.files.read('pegbar.sqlite')).rejects.toThrow('not a file key');
});

test('a full disk answers 507 and leaves no part of the file', async ({ skip }) => {
  skip(server.services.settings.cluster !== undefined, 'A cluster keeps no files on this disk.');
  const { path } = await newKey();
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const flush = vi.spyOn(fs, 'fsync').mockImplementationOnce((_file, done) => done(full));
  expect(await admin.problem('PUT', path, makePng())).toMatchObject({
    status: 507,
    detail: "The server's disk is full.",
  });
  flush.mockRestore();
  expect(await readdir(join(server.dataDir, '.incoming'))).toEqual([]);
  expect((await admin.send('PUT', path, makePng({ shade: 9 }))).status).toBe(200);
});
