import { afterAll, beforeAll, expect, test } from 'vitest';
import { problemIn, signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

const JSON_TYPE = 'application/json';

test.each([
  ['malformed JSON', JSON_TYPE, '{"title":', 400, 'body', 'not valid JSON'],
  ['an empty body', JSON_TYPE, '', 400, 'body', 'body: This is required.'],
  ['a poisoned prototype', JSON_TYPE, '{"title":"A","__proto__":{"x":1}}', 400, 'body', 'not valid JSON'],
  ['JSON that is no object', JSON_TYPE, '[]', 400, 'body', 'expected object'],
  ['a missing field', JSON_TYPE, '{}', 400, 'title', 'title: This is required.'],
  ['plain text', 'text/plain', '{"title":"A"}', 415, 'content-type', JSON_TYPE],
  ['a form', 'application/x-www-form-urlencoded', 'title=A', 415, 'content-type', JSON_TYPE],
  ['too large a body', JSON_TYPE, `{"title":"${'x'.repeat(2 ** 20)}"}`, 413, 'body', 'at most 1 MB'],
])(
  '%s is a problem that names its field, and changes nothing',
  async (_name, type, body, status, field, detail) => {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
    const problem = await problemIn(
      await fetch(`${server.address}/films`, { method: 'POST', headers, body }),
    );
    expect(problem).toMatchObject({ status, errors: [{ field }], detail: expect.stringContaining(detail) });
    expect(await admin.json('GET', '/films')).toEqual([]);
  },
);

test.each([
  ['an unknown route', 'POST', '/nothing', 404],
  ['an unknown method', 'PUT', '/films', 404],
  ['a badly escaped address', 'GET', '/films/%zz', 400],
  ['an overlong address', 'GET', `/${'x'.repeat(20_000)}`, 431],
])('%s is a problem too', async (_name, method, path, status) => {
  expect((await admin.problem(method, path)).status).toBe(status);
});

test('a fault of our own is explained in the log, and not in the answer', async () => {
  await server.services.database.write((db) => db.schema.dropTable('signInMails').execute());
  const problem = await admin.problem('POST', '/auth/email', { email: 'a@example.com' });
  expect(problem).toMatchObject({ status: 500, detail: expect.not.stringContaining('signInMails') });
  expect(server.log.join('')).toMatch(/no such table: signInMails|signInMails.. does not exist/);
});

test.each([JSON_TYPE, 'application/x-www-form-urlencoded'])(
  'a request that needs no body may still say that it is %s',
  async (type) => {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
    const send = async (method: string, path: string) =>
      (await fetch(server.address + path, { method, headers })).status;
    const shot = await newShot(admin);
    expect(await send('POST', `/shots/${shot.id}/duplicate`)).toBe(201);
    expect(await send('POST', `/shots/${shot.id}/lock`)).toBe(200);
    expect(await send('DELETE', `/films/${shot.filmId}`)).toBe(204);
  },
);
