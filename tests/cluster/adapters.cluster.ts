import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { requireShot } from '../../apps/server/src/features/shots/shot-rows.ts';
import { takeOps } from '../../apps/server/src/features/shots/take-ops.ts';
import { openPostgres } from '../../apps/server/src/platform/cluster/postgres.ts';
import { publishAfterCommit } from '../../apps/server/src/platform/database/after-commit.ts';
import type { Queries } from '../../apps/server/src/platform/database/database.ts';
import { EngineUnavailable } from '../../apps/server/src/platform/errors.ts';
import { PIECE_BYTES, readPieces, storePieces } from '../../apps/server/src/platform/file-pieces.ts';
import { readSettings } from '../../apps/server/src/platform/settings/settings.ts';
import { openStorage } from '../../apps/server/src/platform/storage.ts';
import { signedIn } from '../../apps/server/src/testing/client.ts';
import { placeOn, testEngines } from '../../apps/server/src/testing/cluster-place.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { keysStoredIn } from '../../apps/server/src/testing/stored-keys.ts';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server.ts';
import { freePort } from './engines/engine.ts';
import { startProxy } from './support/proxy.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const openWith = (settings: Record<string, string>) =>
  openStorage(readSettings({ ...server.env, ...settings }, {}));

test('a save does not wait for one that is under way in another shot of its film', async () => {
  const admin = await signedIn(server, 'admin@example.com');
  const slow = await newShot(admin);
  const quick = await newShot(admin, slow.filmId);
  const { database, contents } = server.services;
  const edit = { userId: admin.user.id, at: new Date().toISOString() };
  let meanwhile: Promise<unknown> | undefined;
  await database.write(async (db) => {
    await takeOps(db, contents, await requireShot(db, slow.id), { ops: [slow.hold(5)] }, edit);
    await (meanwhile ??= quick.send({ ops: [quick.hold(7)] }));
  });
  const lengths = [await slow.snapshot(), await quick.snapshot()].map(({ shot }) => shot.frameCount);
  expect(lengths).toEqual([5, 7]);
});

test('writes that all collide all end, as if in turn, and each is announced once', async () => {
  const { database, bus } = server.services;
  const heard: number[] = [];
  onTestFinished(bus.subscribe('counted', (text) => heard.push(Number(text))));
  const count = () =>
    database.write(async (db) => {
      const { length } = await db.selectFrom('wrongCodes').select('email').execute();
      await db
        .insertInto('wrongCodes')
        .values({ email: String(length), triedAt: '' })
        .execute();
      publishAfterCommit(db, 'counted', String(length));
    });
  await Promise.all(Array.from({ length: 60 }, count));
  expect(heard.sort((a, b) => a - b)).toEqual([...Array(60).keys()]);
});

test('a write whose failed query was swallowed is not acknowledged, and a lost connection is an outage', async () => {
  const { database } = server.services;
  const twice = { id: 1, secret: '', epoch: '' } as const;
  const swallowing = database.write((db) =>
    db
      .insertInto('installation')
      .values(twice)
      .execute()
      .catch(() => 'ignored'),
  );
  await expect(swallowing).rejects.toThrow(/abort/i);

  const operator = new Client(server.env.PEGBAR_DATABASE_URL);
  await operator.connect();
  onTestFinished(() => operator.end());
  const cutOff = database.write(async (db) => {
    const { pid } = await db
      .selectNoFrom(({ fn }) => fn<number>('pg_backend_pid').as('pid'))
      .executeTakeFirstOrThrow();
    await operator.query('select pg_terminate_backend($1, 30000)', [pid]);
  });
  await expect(cutOff).rejects.toThrow(EngineUnavailable);
  await database.ping();
});

test('a query that gets no answer is given up, unless its write runs alone', async () => {
  const { settings, bus } = server.services;
  const silentFor = (seconds: number) => (db: Queries) =>
    db.selectNoFrom(({ fn, lit }) => fn('pg_sleep', [lit(seconds)]).as('slept')).execute();
  // A busy machine can keep any query waiting this long, so those that must get through are tried again.
  const surely = <Result>(attempt: () => Promise<Result>) => vi.waitFor(attempt, 50_000);
  const database = await surely(() => openPostgres(settings.cluster!, bus, { silenceMs: 500 }));
  onTestFinished(() => database.close());
  await surely(() => database.write(silentFor(1.2), { alone: true }));
  await expect(database.read(silentFor(600))).rejects.toThrow(EngineUnavailable);
  await surely(() => database.ping());
});

test('a folder of more files than one listing holds is listed and removed whole, and its neighbour stays', async () => {
  const { files } = server.services;
  const keys = Array.from({ length: 1_005 }, (_, i) => `films/a/${i}.png`);
  const store = (key: string) => files.putOnce(key, Buffer.from(key)).then(() => undefined);
  await Readable.from([...keys, 'films/ab/1.png']).forEach(store, { concurrency: 16 });
  expect((await keysStoredIn(server, 'films/a')).sort()).toEqual(keys.sort());
  await files.removeFolder('films/a');
  expect(await keysStoredIn(server, 'films')).toEqual(['films/ab/1.png']);
});

test('a file in pieces gives any range', async () => {
  const { files } = server.services;
  const [bytes, path] = [randomBytes(PIECE_BYTES + 10), join(await tempFolder(), 'file')];
  await writeFile(path, bytes);
  expect(await storePieces(files, 'pieces/a', path, new AbortController().signal)).toBe(bytes.length);
  for (const [start, end] of [
    [0, bytes.length - 1],
    [5, PIECE_BYTES - 1],
    [PIECE_BYTES - 1, PIECE_BYTES],
    [PIECE_BYTES + 2, PIECE_BYTES + 4],
  ] as const) {
    const read = await buffer(readPieces(files, 'pieces/a', { start, end }));
    expect(read.equals(bytes.subarray(start, end + 1))).toBe(true);
  }
});

test('a wrong setting is refused in a sentence that names the engine, and holds no password', async () => {
  const { PEGBAR_S3_URL: bucket, PEGBAR_DATABASE_URL: database } = server.env;
  const closed = `:hunter2@127.0.0.1:${await freePort()}`;
  const refusals: [Record<string, string>, RegExp][] = [
    [
      { PEGBAR_DATABASE_URL: `postgres://a${closed}/b` },
      /^Cannot use PostgreSQL: connect ECONNREFUSED [\d.:]+\.$/,
    ],
    [{ PEGBAR_DATABASE_URL: `${database}x` }, /^Cannot use PostgreSQL: database "\w+" does not exist\.$/],
    [{ PEGBAR_VALKEY_URL: `valkey://${closed}` }, /^Cannot use Valkey: connect ECONNREFUSED [\d.:]+\.$/],
    [{ PEGBAR_S3_SECRET_ACCESS_KEY: 'hunter2' }, /^Cannot use S3: it answered 403 SignatureDoesNotMatch\.$/],
  ];
  for (const [settings, sentence] of refusals) await expect(openWith(settings)).rejects.toThrow(sentence);

  const stranger = await placeOn(testEngines()!);
  onTestFinished(() => stranger.remove());
  await expect(openWith({ PEGBAR_DATABASE_URL: stranger.env.PEGBAR_DATABASE_URL! })).rejects.toThrow(
    "another database's files",
  );

  // A signed header cannot be dropped on the way, so this store forgets a file as soon as it is asked to keep it.
  const forgetful = await startProxy([Number(new URL(bucket!).port)]);
  onTestFinished(() => forgetful.close());
  forgetful.rules.treat = () => server.services.files.remove('studio/written-once.txt').then(() => 'pass');
  await expect(openWith({ PEGBAR_S3_URL: forgetful.address + new URL(bucket!).pathname })).rejects.toThrow(
    'If-None-Match',
  );
});
