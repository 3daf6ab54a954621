import { once } from 'node:events';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { clientOf, problemIn } from '../../testing/client.ts';
import { startTestServer } from '../../testing/index.ts';

const TOKEN = 'a-long-secret-for-prometheus';

async function serve(env: Record<string, string> = {}) {
  const server = await startTestServer(env);
  onTestFinished(() => server.close());
  const get = (path: string, token?: string) =>
    fetch(server.address + path, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  return { server, get };
}

test.each([
  ['database', 503, { detail: 'The database does not answer.' }],
  ['files', 503, { detail: 'The file store does not answer.' }],
  ['bus', 200, { status: 'degraded' }],
] as const)(
  'without its %s a server stays healthy, and its readiness says what is wrong',
  async (part, status, body) => {
    const { server, get } = await serve();
    vi.spyOn(server.services[part], 'ping').mockRejectedValueOnce(new Error('10.0.0.7 refused'));
    const down = await get('/ready');
    expect([down.status, await down.json()]).toMatchObject([status, body]);
    expect((await get('/health')).status).toBe(200);
    expect(await (await get('/ready')).json()).toEqual({ status: 'ok' });
  },
);

test('there are no metrics until the operator sets a token, and then only that token reads them', async () => {
  expect((await problemIn(await (await serve()).get('/metrics', TOKEN))).status).toBe(404);
  const { server, get } = await serve({ PEGBAR_METRICS_TOKEN: TOKEN });
  const { token } = await server.signIn('admin@example.com');
  for (const wrong of [undefined, token, TOKEN.slice(1)]) {
    expect((await problemIn(await get('/metrics', wrong))).status).toBe(401);
  }
  expect((await get('/metrics', TOKEN)).headers.get('content-type')).toContain('version=0.0.4');
});

test('metrics count requests by their route and open sockets, and name no record', async () => {
  const { server, get } = await serve({ PEGBAR_METRICS_TOKEN: TOKEN });
  const metrics = async () => (await get('/metrics', TOKEN)).text();
  const admin = clientOf(server, (await server.signIn('admin@example.com')).token);
  const { id } = await admin.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
  await admin.json('GET', `/films/${id}`);
  await admin.send('POST', `/nowhere/${id}`);
  const socket = new WebSocket(`${server.address}/ws/films/${id}`);
  await once(socket, 'open');

  const text = await metrics();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'pegbar_request_duration_seconds_count{method="GET",route="/films/:id",status="200"} 1',
      'pegbar_request_duration_seconds_count{method="other",route="other",status="404"} 1',
      'pegbar_sockets 1',
      'pegbar_backlog{of="exports"} 0',
      'pegbar_backlog{of="mail"} 0',
      expect.stringMatching(/^process_resident_memory_bytes \d+$/),
    ]),
  );
  expect(text).not.toContain(id);
  socket.close();
  await expect.poll(metrics, { timeout: 10_000 }).toContain('pegbar_sockets 0');
});

test("the hosting page's table has every variable that the server reads, and no other", () => {
  const variablesIn = (text: string) => [...new Set(text.match(/\bPEGBAR_[A-Z0-9_]+/g))].toSorted();
  const sources = globSync(join(import.meta.dirname, '../../platform/settings/*settings.ts'));
  const page = readFileSync(new URL('../../../../../docs/hosting.md', import.meta.url), 'utf8');
  expect(variablesIn(page.match(/^\| `PEGBAR_[^|]+/gm)!.join())).toEqual(
    variablesIn(sources.map((file) => readFileSync(file, 'utf8')).join()),
  );
});
