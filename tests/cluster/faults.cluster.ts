import type { ExportJob } from '@pegbar/model';
import { createServerApi, ProblemError, UnreachableError } from '@pegbar/sync';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFailed, onTestFinished, test, vi } from 'vitest';
import { clientOf, type Client } from '../../apps/server/src/testing/client.ts';
import { testEngines } from '../../apps/server/src/testing/cluster-place.ts';
import { endOfExport } from '../../apps/server/src/testing/finished-export.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { openSocket } from '../../apps/server/src/testing/socket-client.ts';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import { ServerProcess } from '../browser/support/server-process.ts';
import { now } from '../durability/ledger.ts';
import { verifyServer } from '../durability/verify.ts';
import { startWorkload } from '../durability/workload.ts';
import { freePort, type Engine } from './engines/engine.ts';
import { startPostgres } from './engines/postgres.ts';
import { startValkey } from './engines/valkey.ts';
import { busyArtist, PATIENTLY } from './support/busy-artist.ts';
import { startProxy, type Treatment } from './support/proxy.ts';
import { runPegbar } from './support/run-pegbar.ts';
import { greysIn, smallFilm } from './support/small-film.ts';
import { startWorkerProcess, type WorkerProcess } from './support/worker-process.ts';

// Two servers behind a balancer that knows no sessions, and two workers. Each test breaks one thing under writes.

vi.setConfig({ testTimeout: 240_000, hookTimeout: 180_000 });

type Proxy = Awaited<ReturnType<typeof startProxy>>;
let postgres: Engine, valkey: Engine, s3: Proxy, balancer: Proxy;
let env: Record<string, string>;
let token: string;
let admin: Client;
const servers: ServerProcess[] = [];
const workers: WorkerProcess[] = [];
let seed = 0;

beforeAll(async () => {
  [postgres, valkey] = [await startPostgres(), await startValkey()];
  const bucket = new URL(testEngines()!.PEGBAR_S3_URL!);
  s3 = await startProxy([Number(bucket.port)]);
  env = {
    ...testEngines(),
    ...postgres.env,
    ...valkey.env,
    PEGBAR_S3_URL: s3.address + bucket.pathname,
    PEGBAR_S3_PREFIX: 'faults',
    PEGBAR_SERVERS_RENDER: 'off',
  };
  async function addServer(): Promise<void> {
    const server = await ServerProcess.create(env, undefined, await freePort());
    servers.push(server);
    await server.start();
  }
  const addWorker = async () => workers.push(await startWorkerProcess(env));
  // All at once on an empty database, as a first deployment does.
  await Promise.all([addServer(), addServer(), addWorker(), addWorker()]);
  balancer = await startProxy(servers.map(({ port }) => port));
  token = await servers[0]!.token('artist@example.com');
  admin = clientOf(balancer, token);
});

afterAll(async () => {
  await Promise.all([...servers.map((each) => each.dispose()), ...workers.map((each) => each.stop())]);
  for (const proxy of [s3, balancer]) proxy?.close();
  await Promise.all([postgres?.close(), valkey?.close()]);
});

const isOutage = (error: unknown) =>
  error instanceof UnreachableError || (error instanceof ProblemError && error.problem.status === 503);

interface Scene {
  readonly workload: Awaited<ReturnType<typeof startWorkload>>;
  readonly artists: readonly Awaited<ReturnType<typeof busyArtist>>[];
}

/** `fault` breaks something and brings it back. All that was acknowledged must then be there. */
async function underWrites(fault: (scene: Scene) => Promise<void>): Promise<void> {
  const first = await newShot(admin);
  const shots = [first, await newShot(admin, first.filmId)];
  const artists = await Promise.all(shots.map(({ id }) => busyArtist(balancer.address, token, id)));
  // The ledger lists an account's brush tips, so each run has an account of its own.
  const writerToken = await servers[0]!.token(`writer${++seed}@example.com`);
  const api = createServerApi({ address: balancer.address, token: writerToken, fetch });
  const workload = await startWorkload(api, seed, isOutage);
  onTestFailed(() => void workload.pause().catch(() => undefined));
  await workload.run(30);

  await fault({ workload, artists });

  await workload.pause();
  await Promise.all(artists.map((artist) => artist.finish()));
  workload.resume();
  await workload.run(20);
  await workload.end();
  await verifyServer(api, workload.ledger, now());
  expect(await runPegbar({ ...env, PEGBAR_DATA_DIR: await tempFolder() }, 'check')).toEqual({
    code: 0,
    out: expect.stringMatching(/^Checked the database, [\d,]+ shots and [\d,]+ files: no problems\.\n$/),
    err: '',
  });
  expect(workers.map((worker) => worker.isRunning())).toEqual([true, true]);
}

/** The writers each stop at their first failure, and the artists' icons say so. */
async function everyoneHasFailed({ workload, artists }: Scene): Promise<void> {
  await workload.run(Infinity);
  await vi.waitUntil(() => artists.every((artist) => artist.status() === 'failed'), PATIENTLY);
}

/** Starts a film's export, and gives it once both workers are in the middle of a shot. They stay so until `release`. */
async function exportHeldMidway() {
  const film = await smallFilm(admin, 3);
  const { promise: released, resolve } = Promise.withResolvers<Treatment>();
  let held = 0;
  s3.rules.treat = ({ method, url }) =>
    method === 'GET' && url!.includes(`/films/${film.id}/layers/`) ? (held++, released) : 'pass';
  const release = () => resolve('pass');
  onTestFinished(release);
  const { id } = await film.startExport();
  await vi.waitUntil(
    () => held >= 2 && workers.every((worker) => worker.shotsTaken(id).length > 0),
    PATIENTLY,
  );

  async function expectWhole(): Promise<void> {
    const job: ExportJob = await endOfExport(admin, id, 200);
    expect(job).toMatchObject({ status: 'done', failure: null });
    expect(await greysIn(admin, job)).toEqual(film.greys);
  }
  return { id, film, release, expectWhole };
}

function isJoining({ dataDir }: WorkerProcess): boolean {
  const work = join(dataDir, 'exports', 'work');
  return existsSync(work) && readdirSync(work).length > 0;
}

test('a server is killed', () =>
  underWrites(async ({ workload }) => {
    for (const server of servers) {
      await server.stop('SIGKILL');
      await workload.run(Infinity);
      await server.start();
      workload.resume();
      await workload.run(30);
    }
  }));

test.each([
  ['a shot', false],
  ['the film', true],
])('the worker that has %s is killed mid-render', (_, hasTheFilm) =>
  underWrites(async ({ workload }) => {
    const { id, film, release, expectWhole } = await exportHeldMidway();
    const index = workers.findIndex((worker) => isJoining(worker) === hasTheFilm);
    const [victim, other] = [workers[index]!, workers[1 - index]!];
    await victim.stop('SIGKILL');
    release();
    await workload.run(30);
    await workload.pause();
    await expectWhole();
    expect(new Set(other.shotsTaken(id))).toEqual(new Set(film.shots.map((shot) => shot.id)));
    workers[index] = await startWorkerProcess(env);
  }),
);

test('PostgreSQL crashes and comes back', () =>
  underWrites(async (scene) => {
    const { release, expectWhole } = await exportHeldMidway();
    await postgres.kill();
    release();
    await everyoneHasFailed(scene);
    expect(await admin.problem('GET', '/films')).toMatchObject({ status: 503 });
    await postgres.start();
    await expectWhole();
    for (const worker of workers) expect(worker.log()).not.toContain('secretKey');
  }));

test('Valkey crashes and comes back', () =>
  underWrites(async ({ workload }) => {
    const [shot, [near, far]] = [
      await newShot(admin),
      servers.map(({ port }) => ({ address: `http://127.0.0.1:${port}` })),
    ];
    const watch = () => openSocket(far!, `/ws/shots/${shot.id}`, token);
    const save = (frames: number) => shot.send({ ops: [shot.hold(frames)] }, clientOf(near!, token));
    const before = await watch();
    await before.next('welcome');

    await valkey.kill();
    const failures = workload.failures();
    await workload.run(30);
    expect(workload.failures()).toBe(failures);
    await workload.pause();
    // Without the bus, a viewer still comes to hear of a save.
    await before.next('revised', { revision: (await save(5)).shot.revision });

    await valkey.start();
    expect(await before.closed).toBe(1012);
    let frames = 5;
    await vi.waitFor(async () => {
      const after = await watch();
      await after.next('welcome');
      await save(++frames);
      await vi.waitUntil(() => after.all('update').length > 0, 5_000);
    }, PATIENTLY);
  }));

test('S3 refuses, cuts connections and loses answers for a while', () =>
  underWrites(async (scene) => {
    const { release, expectWhole } = await exportHeldMidway();
    let requests = 0;
    s3.rules.treat = () => (['refuse', 'cut', 'lose answer'] as const)[requests++ % 3]!;
    release();
    await everyoneHasFailed(scene);
    await vi.waitUntil(() => workers.some((worker) => worker.log().includes('Cannot use S3')), PATIENTLY);
    s3.rules.treat = () => 'pass';
    await expectWhole();
  }));
