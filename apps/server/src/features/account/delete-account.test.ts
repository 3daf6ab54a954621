import type { MemberFilm } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { whichStored } from '../../testing/stored-keys.ts';
import { COLLECT_FILES } from '../media/collector.ts';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

test("deleting an account removes its sign-ins, its tips and the films that were nobody else's", async () => {
  const [ada, elsewhere] = [
    await signedIn(server, 'ada@example.com'),
    await signedIn(server, 'ada@example.com'),
  ];
  const shot = await newShot(ada);
  const picture = await shot.upload(1);
  await shot.send({ ops: [shot.paint(picture)] });
  const png = Buffer.from(await (await ada.send('GET', `/media/${picture.bitmapKey}`)).arrayBuffer());
  const tip = `users/${ada.user.id}/tips/${randomUUID()}.png`;
  await ada.json('PUT', `/media/${tip}`, png);
  const stored = () => whichStored(server, [tip, picture.bitmapKey!]);
  expect(await stored()).toEqual([true, true]);

  expect((await ada.send('DELETE', '/me')).status).toBe(204);
  await server.services.chores.run(COLLECT_FILES);
  expect(await stored()).toEqual([false, false]);
  const again = await signedIn(server, 'ada@example.com');
  expect(await again.json('GET', '/films')).toEqual([]);
  expect((await elsewhere.problem('GET', '/me')).status).toBe(401);
});

test('the last admin of a shared film is refused by its name, and of two who race, one stays', async () => {
  const [ada, bob, cy] = await Promise.all(
    ['ada', 'bob', 'cy'].map((name) => signedIn(server, `${name}@example.com`)),
  );
  const film = await ada!.json<MemberFilm>('POST', '/films', { title: 'Pilot' });
  await ada!.json('POST', '/films', { title: 'Alone' });
  await server.addMember(film.id, cy!.user.id, 'artist');
  const { status, detail } = await ada!.problem('DELETE', '/me');
  expect([status, detail.includes('“Pilot”')]).toEqual([409, true]);
  expect(await ada!.json('GET', '/films')).toHaveLength(2);

  await server.addMember(film.id, bob!.user.id, 'admin');
  const answers = await Promise.all([ada, bob].map((admin) => admin!.send('DELETE', '/me')));
  expect(answers.map((answer) => answer.status).sort()).toEqual([204, 409]);
  expect(await cy!.json('GET', `/films/${film.id}/members`)).toHaveLength(2);
});
