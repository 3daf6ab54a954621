import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { REAL_IDS, ROUTES, type BodyMaker } from './access-table.ts';
import { contentTypeOf, type Client } from './client.ts';
import type { Scene } from './studio-scene.ts';

export type Request = [method: string, path: string, body: unknown];

/** The words that stand before the ids in a route's address, the guarded one first. */
export const recordsIn = (route: string) =>
  [...route.matchAll(/([a-z-]+)\/\{\w+\}/g)].map(([, kind]) => kind!);

/** A row of the table as a request. `otherIds` stand in for the scene's own. */
export async function requestFor(
  route: string,
  scene: Scene,
  caller: Client,
  otherIds: Record<string, string> = {},
): Promise<Request> {
  let line = route.replace('{revision}', '1').replace('{n}.wav', '0.wav');
  for (const kind of recordsIn(route)) {
    if (!REAL_IDS[kind]) throw new Error(`REAL_IDS needs an entry for "${kind}".`);
    const id = otherIds[kind] ?? (await REAL_IDS[kind](scene));
    line = line.replace(new RegExp(`${kind}/\\{\\w+\\}`), () => `${kind}/${id}`);
  }
  const [method, path] = line.split(' ') as [string, string];
  const body = ROUTES[route]?.[1];
  return [method, path, typeof body === 'function' ? await (body as BodyMaker)(scene, caller) : body];
}

/** Sends the address as it is written, which `fetch` would tidy, and holds the body back until `finish`. */
export function beginRequest({ address }: { address: string }, token: string, [method, path, body]: Request) {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(body === undefined ? '' : JSON.stringify(body));
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': contentTypeOf(body),
    'content-length': bytes.length,
  };
  const sending = request(address, { method, path, headers, agent: false });
  const status = once(sending, 'response').then(([response]) => (response as IncomingMessage).statusCode);
  sending.flushHeaders();
  return {
    status,
    finish() {
      sending.end(bytes);
      return status.finally(() => sending.destroy());
    },
  };
}
