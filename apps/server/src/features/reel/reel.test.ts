import { loadImage } from '@napi-rs/canvas';
import { shotReelSchema, type Op } from '@pegbar/model';
import { afterAll, expect, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { newShot } from '../../testing/new-shot.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { reelFolderOf } from './picture-store.ts';

const server = await startTestServer();
afterAll(() => server.close());
const ada = await signedIn(server, 'ada@example.com');

async function paintedShot(filmId?: string) {
  const shot = await newShot(ada, filmId);
  await shot.send({ ops: [shot.paint(await shot.upload(1)), shot.hold(4)] });
  const holds = async () => shotReelSchema.parse(await ada.json('GET', `/shots/${shot.id}/reel`)).holds;
  const ask = (picture: string, query = '') =>
    ada.send('GET', `/shots/${shot.id}/reel/pictures/${picture}.jpg${query}`);
  return {
    ...shot,
    holds,
    ask,
    change: (...ops: Op[]) => shot.send({ ops }),
    async render() {
      const { picture } = (await holds())[0]!;
      return { picture, jpeg: Buffer.from(await (await ask(picture)).arrayBuffer()) };
    },
    async stored() {
      const keys = [];
      for await (const key of server.services.files.keysIn(reelFolderOf(shot))) keys.push(key);
      return keys;
    },
  };
}

test('a guide is in the picture, a hidden sequence is not, and a cut length is obeyed', async () => {
  const shot = await paintedShot();
  const [plain] = await shot.holds();
  await shot.change({ type: 'updateSequence', sequenceId: shot.sequenceId, set: { guide: true } });
  await ada.json('PATCH', `/shots/${shot.id}`, { cutFrames: 9 });
  const [guide, blank] = await shot.holds();
  expect([guide, blank?.firstFrame]).toEqual([plain, 5]);
  await shot.change({ type: 'updateSequence', sequenceId: shot.sequenceId, set: { hidden: true } });
  expect(await shot.holds()).toEqual([{ picture: blank!.picture, firstFrame: 1 }]);
});

test('a picture is stored once it is asked for, and served from there after a restart', async () => {
  const shot = await paintedShot();
  await shot.holds();
  expect(await shot.stored()).toEqual([]);
  const { picture, jpeg } = await shot.render();
  expect(await loadImage(jpeg)).toMatchObject({ width: 1280, height: 720 });
  const small = await (await shot.ask(picture, '?size=small')).bytes();
  expect(await loadImage(small)).toMatchObject({ width: 640, height: 360 });

  await server.services.files.remove(shot.picture(1).bitmapKey!);
  await server.stop();
  await server.start();
  expect((await shot.render()).jpeg).toEqual(jpeg);
});

test('a change drops only the pictures that it outdates, and deleting a shot drops the rest', async () => {
  const shot = await paintedShot();
  const other = await paintedShot(shot.filmId);
  const [{ picture }] = [await shot.render(), await other.render()];
  await shot.change(shot.hold(7));
  await shot.holds();
  expect(await shot.stored()).toHaveLength(1);

  await shot.change(shot.paint(await shot.upload(2), shot.picture(1)));
  expect((await shot.ask(picture)).status).toBe(404);
  await expect.poll(() => shot.stored(), { timeout: 20_000 }).toEqual([]);
  expect(await other.stored()).toHaveLength(1);
  await ada.send('DELETE', `/shots/${other.id}`);
  expect(await other.stored()).toEqual([]);
});
