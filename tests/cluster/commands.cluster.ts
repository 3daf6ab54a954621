import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkData } from '../../apps/server/src/features/backup/check-data.ts';
import { moveToCluster } from '../../apps/server/src/features/move/move-to-cluster.ts';
import { readSettings } from '../../apps/server/src/platform/settings/settings.ts';
import { MOVED_NAME } from '../../apps/server/src/platform/storage.ts';
import { clientOf } from '../../apps/server/src/testing/client.ts';
import { placeOn, testEngines } from '../../apps/server/src/testing/cluster-place.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { startProviderStandIn } from '../../apps/server/src/testing/provider-stand-in.ts';
import { studioForThisTest } from '../../apps/server/src/testing/small-studio.ts';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server.ts';
import { fillServer } from '../formats/fill-server.ts';
import { ServerProcess } from '../browser/support/server-process.ts';
import { startProxy } from './support/proxy.ts';
import { runPegbar } from './support/run-pegbar.ts';

vi.setConfig({ testTimeout: 180_000 });

async function emptyCluster() {
  const place = await placeOn(testEngines()!, { isEmpty: true });
  onTestFinished(() => place.remove());
  return {
    env: { ...place.env, PEGBAR_DATA_DIR: await tempFolder() },
    cluster: readSettings(place.env, {}).cluster!,
  };
}

async function serverOn(env: Record<string, string>, options = {}): Promise<TestServer> {
  const server = await startTestServer(env, options);
  onTestFinished(() => server.close());
  return server;
}

/** A studio with something of every kind, and the way to ask any server for all that shows of it. */
async function fullStudio(options: { embedded: boolean }) {
  const providers = await startProviderStandIn();
  onTestFinished(() => providers.close());
  const server = await serverOn(providers.settings, options);
  const { admin, paths } = await fillServer(server, providers);
  const answersOf = (asked: TestServer) =>
    Promise.all(paths.map((path) => clientOf(asked, admin.token).json('GET', path)));
  return { server, answersOf, answers: await answersOf(server) };
}

test('pegbar move takes a whole studio across, keeps it signed in, and is harmless when run again', async () => {
  const [{ server, answers, answersOf }, { env }] = [
    await fullStudio({ embedded: true }),
    await emptyCluster(),
  ];
  const { epoch } = server.services.installation;
  const move = () => runPegbar(env, 'move', '--data', server.dataDir);
  expect(await move()).toEqual({
    code: 1,
    out: '',
    err: expect.stringMatching(/^A server or a command is using .*\n$/),
  });

  await server.stop();
  expect(await move()).toEqual({
    code: 0,
    out: expect.stringMatching(/^Moved and verified \d+ records and \d+ files/),
    err: '',
  });
  await expect(server.start()).rejects.toThrow('has moved');
  const moved = await serverOn(env);
  expect([await answersOf(moved), moved.services.installation.epoch]).toEqual([answers, epoch]);

  const { out: token } = await runPegbar(env, 'token', 'new@example.com');
  expect(await move()).toEqual({
    code: 0,
    out: expect.stringMatching(/already moved.*\n.*no problems\.\n$/),
    err: '',
  });
  expect(await clientOf(moved, token.trim()).json('GET', '/me')).toMatchObject({ email: 'new@example.com' });

  // Someone goes back to the folder, and the two have parted.
  await rm(join(server.dataDir, MOVED_NAME));
  expect(await move()).toMatchObject({ code: 1, err: expect.stringContaining('already holds other work') });
  await server.start();
});

test('a move that fails leaves the folder in use, and can be made again', async () => {
  const [{ server, key, admin }, { env, cluster }] = [
    await studioForThisTest({ embedded: true }),
    await emptyCluster(),
  ];
  await server.stop();
  const move = (options = {}) => moveToCluster(server.dataDir, cluster, options);

  const triedOut = await serverOn(env);
  await expect(move()).rejects.toThrow("Stop the cluster's servers");
  await triedOut.stop();

  const aside = join(await tempFolder(), 'aside');
  await cp(join(server.dataDir, key), aside);
  await rm(join(server.dataDir, key));
  await expect(move()).rejects.toThrow(`${key} is missing; run "pegbar check"`);
  await cp(aside, join(server.dataDir, key));

  const stopping = new AbortController();
  const onProgress = (done: number, total: number) => done === total && stopping.abort(new Error('Stopped.'));
  await expect(move({ signal: stopping.signal, onProgress })).rejects.toThrow('Stopped.');
  await server.start();
  await admin.json('POST', '/films', { title: 'Made meanwhile' });
  await server.stop();

  expect(await move()).toMatchObject({ files: 3 });
  expect(await clientOf(await serverOn(env), admin.token).json('GET', '/films')).toHaveLength(2);
  const other = await studioForThisTest({ embedded: true });
  await other.server.stop();
  await expect(moveToCluster(other.server.dataDir, cluster)).rejects.toThrow('already holds other work');
});

test("a running cluster's backup restores into another cluster, and into a folder", async () => {
  const { server, answers, answersOf } = await fullStudio({ embedded: false });
  const [file, { env, cluster }] = [join(await tempFolder(), 'backup'), await emptyCluster()];
  expect(await runPegbar(server.env, 'backup', file)).toMatchObject({ code: 0, err: '' });

  const embedded = await serverOn({}, { embedded: true });
  await embedded.stop();
  await rm(embedded.dataDir, { recursive: true });
  const restore = (settings: Record<string, string>) =>
    runPegbar(settings, 'restore', file, '--keep-sign-ins');
  expect(await Promise.all([restore(env), restore(embedded.env)])).toMatchObject([
    { code: 0, err: '' },
    { code: 0, err: '' },
  ]);
  await embedded.start();
  for (const restored of [await serverOn(env), embedded]) {
    const { epoch } = restored.services.installation;
    expect(epoch).not.toBe(server.services.installation.epoch);
    const asBefore = JSON.stringify(await answersOf(restored)).replaceAll(
      epoch,
      server.services.installation.epoch,
    );
    expect(JSON.parse(asBefore)).toEqual(answers);
  }
  expect(await checkData(cluster, () => undefined)).toMatchObject({ problems: 0 });
  expect(await restore(env)).toMatchObject({
    code: 1,
    err: expect.stringContaining('already holds other work'),
  });
});

test('pegbar check names a file that the bucket has lost, or has changed', async () => {
  const { server, key, earlierKey } = await studioForThisTest();
  const { files } = server.services;
  const bytes = (await files.read(earlierKey))!;
  for (const each of [key, earlierKey]) await files.remove(each);
  await files.putOnce(earlierKey, bytes.reverse());
  expect(await runPegbar(server.env, 'check')).toEqual({
    code: 1,
    out: `${earlierKey} has changed since it was stored.\n${key} is missing.\n`,
    err: 'Found 2 problems in the cluster.\n',
  });
});

test('a server stops when it is told to, though S3 hangs', async () => {
  const { env } = await emptyCluster();
  const bucket = new URL(testEngines()!.PEGBAR_S3_URL!);
  const s3 = await startProxy([Number(bucket.port)]);
  onTestFinished(() => s3.close());
  const server = await ServerProcess.create({ ...env, PEGBAR_S3_URL: s3.address + bucket.pathname });
  onTestFinished(() => server.dispose());
  await server.start();
  const shot = await newShot(clientOf({ address: server.url }, await server.token('artist@example.com')));

  const isHeld = Promise.withResolvers<void>();
  s3.rules.treat = ({ method }) => (method === 'PUT' ? new Promise(() => isHeld.resolve()) : 'pass');
  const upload = shot.upload(1).then(
    () => 'acknowledged',
    () => 'cut off',
  );
  await isHeld.promise;
  await server.stop();
  expect(await upload).toBe('cut off');
  expect(server.output).toContain('Pegbar stopped without an answer from its storage.');
});
