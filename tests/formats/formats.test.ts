import { layersIn } from '@pegbar/model';
import { startTestServer } from '@pegbar/server/testing';
import { readdirSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../apps/server/src/features/backup/restore-backup.ts';
import { clientOf } from '../../apps/server/src/testing/client.ts';
import { problemsIn } from '../../apps/server/src/testing/small-studio.ts';
import { drive, OFFLINE, testDevice } from '../../packages/editor/src/testing/index.ts';
import { FIXTURES, INK, INK_HEX, pathsIn, readStore, SPOTS, type Facts } from './fixture-files.ts';

const NONE = [0, 0, 0, 0];

/** In the order of `SPOTS`. */
async function pixelsOf(shot: Awaited<ReturnType<typeof drive>>): Promise<number[][]> {
  const pixels: number[][] = [];
  for (const [x, y] of Object.values(SPOTS)) pixels.push(await shot.pixel(x, y));
  return pixels;
}

describe.each(readdirSync(FIXTURES))('what Pegbar %s stored', (version) => {
  const paths = pathsIn(join(FIXTURES, version));

  /** Today's server, at the time when the fixture was made, with the sign-in that the data holds. */
  async function serve(
    fill = (dataDir: string): Promise<unknown> => cp(paths.data, dataDir, { recursive: true }),
  ) {
    const facts = JSON.parse(await readFile(paths.facts, 'utf8')) as Facts;
    const server = await startTestServer();
    onTestFinished(() => server.close());
    await server.stop();
    await rm(server.dataDir, { recursive: true });
    await fill(server.dataDir);
    server.advanceClock(Date.parse(facts.madeAt) - Date.now());
    await server.start();
    const session = await server.services.database.read((db) =>
      db.selectFrom('sessions').select('id').where('userId', '=', facts.userId).executeTakeFirstOrThrow(),
    );
    const token = await server.services.tokens.renew(session.id);

    async function answersNow(): Promise<Facts['answers']> {
      const ask = async (path: string) => [path, await clientOf(server, token).json('GET', path)];
      return Object.fromEntries(await Promise.all(Object.keys(facts.answers).map(ask)));
    }
    return { server, token, facts, answersNow };
  }

  test('its data folder is served as it was, and is sound', async () => {
    const { server, token, facts, answersNow } = await serve();
    expect(await answersNow()).toMatchObject(facts.answers);
    expect(await problemsIn(server.dataDir)).toEqual([]);
    expect(await pixelsOf(await drive(server, token, facts.shotId))).toEqual([INK, NONE, NONE, INK]);
  });

  test('its backup restores to the same, under a new epoch', async () => {
    const { server, facts, answersNow } = await serve((dataDir) =>
      restoreBackup(paths.backup, dataDir, { keepSignIns: true }),
    );
    const { epoch } = server.services.installation;
    const before = JSON.stringify(facts.answers);
    expect(before).not.toContain(epoch);
    // A restore also empties the mail queue.
    const wanted = JSON.parse(before, (name, value) =>
      name === 'epoch' ? epoch : name === 'mail' ? undefined : value,
    );
    expect(await answersNow()).toMatchObject(wanted);
    expect(await problemsIn(server.dataDir)).toEqual([]);
  });

  test("its device's store opens with no network", async () => {
    const { server, token, facts } = await serve();
    const shot = await drive(server, token, facts.shotId, {
      store: await readStore(paths.deviceStore),
      network: OFFLINE,
    });
    const { settings, preferences, offline } = shot.workspace;
    expect(await pixelsOf(shot)).toEqual([INK, NONE, NONE, INK]);
    expect(shot.saveState()).toMatchObject({ pendingOps: 0 });
    expect([settings.state.getState().color.hex, preferences.getState().railSide]).toEqual([INK_HEX, 'left']);
    await offline.update();
    const kept = offline.state.getState().films.get(facts.filmId)!;
    expect([kept.length, await offline.hasWhole(facts.filmId, kept)]).toEqual([2, true]);
  });

  test('its outbox and journal show their strokes, which then reach the server once', async () => {
    const { server, token, facts } = await serve();
    const store = await readStore(paths.outbox);
    const numbers = (await store.entries('outbox/')).map(([, entry]) => JSON.parse(entry as string).number);
    expect(numbers).toEqual([expect.any(Number), undefined, undefined]);
    expect(await store.keys('journal/')).toHaveLength(2);

    const shot = await drive(server, token, facts.shotId, { store, network: OFFLINE });
    expect(await pixelsOf(shot)).toEqual([INK, INK, INK, NONE]);
    shot.network.intercept = undefined;
    expect(await shot.save()).toBe('saved');
    const other = await shot.openElsewhere();
    expect(await pixelsOf(other)).toEqual([INK, INK, INK, NONE]);
    expect([layersIn(other.content().sequences).length, shot.messages]).toEqual([1, []]);
    expect(await problemsIn(server.dataDir)).toEqual([]);
  });

  test('the copy that a device kept through a restore becomes a new shot, with its stroke', async () => {
    const { server, token } = await serve();
    const { workspace } = await testDevice(server, token, { store: await readStore(paths.afterRestore) });
    await workspace.shots.checkEpoch();
    const stranded = workspace.shots.stranded.getState();
    expect(stranded).toMatchObject([{ cause: 'restored' }]);
    const { id } = await stranded[0]!.saveAsNewShot();
    expect(await pixelsOf(await drive(server, token, id))).toEqual([INK, INK, NONE, INK]);
  });
});
