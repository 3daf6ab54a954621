import { startTestServer, type TestServer } from '@pegbar/server/testing';
import { cp, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { restoreBackup } from '../../apps/server/src/features/backup/restore-backup.ts';
import { writeBackup } from '../../apps/server/src/features/backup/write-backup.ts';
import { withSqlite } from '../../apps/server/src/platform/database/sqlite.ts';
import { startMailServer } from '../../apps/server/src/testing/mail-server.ts';
import { startProviderStandIn } from '../../apps/server/src/testing/provider-stand-in.ts';
import { drive, OFFLINE, until } from '../../packages/editor/src/testing/index.ts';
import { fillServer } from './fill-server.ts';
import { INK_HEX, pathsIn, SPOTS, writeJson, writeStore, type Facts } from './fixture-files.ts';

type Paths = ReturnType<typeof pathsIn>;

function strokeThrough({ pen }: Awaited<ReturnType<typeof drive>>, [x, y]: readonly [number, number]): void {
  pen.stroke([x - 10, y], [x + 35, y]);
}

/** Stores one device twice: with all its work saved, and as a crash leaves it. */
async function drawOnDevice(server: TestServer, token: string, filmId: string, shotId: string, paths: Paths) {
  const shot = await drive(server, token, shotId);
  const { settings, preferences, fillSettings, brushes, offline } = shot.workspace;
  settings.setColor({ hex: INK_HEX });
  preferences.setState({ railSide: 'left' });
  fillSettings.setState({ ...fillSettings.getState() });
  strokeThrough(shot, SPOTS.saved);
  await shot.save();
  await offline.keepFilm(filmId);
  await offline.update();
  await brushes.tips.fetchMissing();
  // Settings are stored after a pause, the onion skin's only once the server has answered.
  await vi.waitUntil(() => (shot.wait(500), shot.store.get(`onion/${shotId}`)), 20_000);
  await writeStore(paths.deviceStore, shot.store);

  // The PNG gets through, and then the batch that names it is lost.
  shot.network.intercept = (request, send) => (request.endsWith('/ops') ? OFFLINE(request, send) : send());
  strokeThrough(shot, SPOTS.numbered);
  await until(
    () => shot.saveState().status === 'failed',
    () => shot.editor.replica.saveNow(),
  );
  strokeThrough(shot, SPOTS.journalled);
  shot.editor.toolMode.choose('eraser');
  shot.pen.stroke([SPOTS.erased[0], 85], [SPOTS.erased[0], 115]);
  await shot.idle();
  await writeStore(paths.outbox, shot.store);
}

/** Stores a device whose saved stroke the server has lost, by going back to the backup. */
async function outliveRestore(server: TestServer, token: string, shotId: string, paths: Paths) {
  // The first device's lock lapses.
  server.advanceClock(120_000);
  const shot = await drive(server, token, shotId);
  shot.workspace.settings.setColor({ hex: INK_HEX });
  strokeThrough(shot, SPOTS.numbered);
  await shot.save();
  await server.stop();
  await rm(server.dataDir, { recursive: true });
  await restoreBackup(paths.backup, server.dataDir, { keepSignIns: true });
  await server.start();
  await shot.workspace.shots.checkEpoch();
  await writeStore(paths.afterRestore, shot.store);
}

/** Makes one of each stored format, in an empty or new folder. Call it inside a test. */
export async function makeFixture(folder: string): Promise<void> {
  const paths = pathsIn(folder);
  await mkdir(folder, { recursive: true });
  const [providers, mailServer] = await Promise.all([startProviderStandIn(), startMailServer({ onConnect })]);
  const server = await startTestServer({ ...providers.settings, ...mailServer.env });
  onTestFinished(async () => {
    await server.close();
    await Promise.all([providers.close(), mailServer.stop()]);
  });

  const { admin, filmId, shotId, paths: shown } = await fillServer(server, providers);
  await drawOnDevice(server, admin.token, filmId, shotId, paths);
  const answers: Facts['answers'] = {};
  for (const path of shown) answers[path] = await admin.json('GET', path);
  const facts: Facts = { madeAt: new Date().toISOString(), userId: admin.user.id, filmId, shotId, answers };
  await writeJson(paths.facts, facts);

  // Copied while the server is idle but running, since stopping it would end the claims of its sockets.
  await cp(server.dataDir, paths.data, {
    recursive: true,
    filter: (path) => !/(\.incoming|-shm)$/.test(path),
  });
  // Opening the copy folds its log in.
  await withSqlite(join(paths.data, 'pegbar.sqlite'), () => Promise.resolve());
  await writeBackup(server.dataDir, paths.backup);
  await outliveRestore(server, admin.token, shotId, paths);
}

/** A mail server that is busy, so that mail stays in the queue. */
function onConnect(_: unknown, done: (error: Error) => void): void {
  done(Object.assign(new Error('Try again later'), { responseCode: 421 }));
}
