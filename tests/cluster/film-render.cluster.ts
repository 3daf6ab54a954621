import type { Sound } from '@pegbar/model';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signedIn } from '../../apps/server/src/testing/client.ts';
import { endOfExport } from '../../apps/server/src/testing/finished-export.ts';
import { makeWav } from '../../apps/server/src/testing/sound-files.ts';
import { isStored, keysStoredIn } from '../../apps/server/src/testing/stored-keys.ts';
import { startTestServer } from '../../apps/server/src/testing/test-server.ts';
import { greysIn, smallFilm } from './support/small-film.ts';
import { startWorkerProcess } from './support/worker-process.ts';

test(
  'a film is rendered a shot a job, and after a change only that shot is',
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer({ PEGBAR_SERVERS_RENDER: 'off' });
    onTestFinished(() => server.close());
    const worker = await startWorkerProcess(server.env);
    onTestFinished(() => worker.stop().then(() => undefined));
    const admin = await signedIn(server, 'admin@example.com');
    const film = await smallFilm(admin, 3);
    const sound = await admin.json<Sound>(
      'POST',
      `/films/${film.id}/sounds`,
      makeWav({ seconds: 1, valueAt: () => 0.1 }),
    );
    await admin.json('PUT', `/films/${film.id}/soundtrack`, { name: 'Score', sound });
    const shotIds = film.shots.map(({ id }) => id);
    const cached = () => readdir(join(worker.dataDir, 'exports', 'cache', film.id));
    const exported = async (request?: object) =>
      endOfExport(admin, (await film.startExport(request)).id, 100);

    const whole = await exported();
    expect([await greysIn(admin, whole), worker.shotsTaken(whole.id).sort()]).toEqual([
      film.greys,
      shotIds.toSorted(),
    ]);

    // Without the sound, the cache gains only pictures: one from the job, and none that the export had to make itself.
    await admin.send('DELETE', `/films/${film.id}/soundtrack`);
    const before = await cached();
    await film.shots[0]!.send({ ops: [film.shots[0]!.hold(4)] });
    const changed = await exported();
    expect([await greysIn(admin, changed), worker.shotsTaken(changed.id)]).toEqual([
      [1, 1, 1, ...film.greys],
      [shotIds[0]],
    ]);
    expect(await cached()).toHaveLength(before.length + 1);

    const part = await exported({ format: 'mov', burnIn: true, frames: { first: 4, last: 5 } });
    expect([await greysIn(admin, part), worker.shotsTaken(part.id).length]).toEqual([[1, 2], 2]);
    expect(await cached()).toHaveLength(before.length + 3);

    expect(await worker.stop('SIGTERM')).toBe(0);
    expect(await keysStoredIn(server, `films/${film.id}/renders`)).toHaveLength(2 * 6);
    server.advanceClock(4 * 24 * 60 * 60_000);
    await server.services.chores.run('collect files');
    expect(await isStored(server, `films/${film.id}/renders`)).toBe(false);
  },
);
