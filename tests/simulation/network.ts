import type { Request } from './simulated-server.ts';
import type { World } from './world.ts';

export const ADDRESS = 'http://simulated';

/** When the app gives up on an answer. */
const TIMEOUT_MS = 10_000;
const FAULTS = [
  'lost request',
  'lost answer',
  'repeated request',
  'delayed request',
  'delayed answer',
] as const;

/** Usually a moment, and now and then past the app's timeout or a lock's life. */
export function longDelay({ random }: World): number {
  return random.integer(100, random.pick([1_000, 4_000, 20_000, 90_000]));
}

/** One tab's requests. Those that are under way when it dies may still arrive. */
export function simulatedLink(world: World, name: string, isConnected: () => boolean) {
  const { random, timeline, server } = world;
  const waiting = new Set<() => void>();
  let isCut = false;

  function send(request: Request, resolve: (response: Response) => void, fail: () => void): void {
    const fault = random.chance(world.faultChance) ? random.pick(FAULTS) : undefined;
    const what = `${name} ${request.method} ${request.path.replace(/[0-9a-f-]{36}/g, '*')}`;
    if (fault) world.note(fault, what);
    const delay = (when: typeof fault) => (fault === when ? longDelay(world) : random.integer(2, 40));
    const lose = () => void timeline.after(random.pick([5, TIMEOUT_MS]), fail);

    if (fault === 'lost request') return lose();
    if (fault === 'repeated request') timeline.after(longDelay(world), () => server.answer(request));
    if (fault) timeline.after(TIMEOUT_MS, fail);
    timeline.after(delay('delayed request'), async () => {
      const answer = await server.answer(request);
      world.note('request', `${what} ${answer?.statusCode ?? 'found the server down'}`);
      if (!answer) return fail();
      const { statusCode: status, rawPayload } = answer;
      if (status === 423 && request.path.endsWith('/ops')) world.note('write refused by a lock');
      if (status === 400 || status >= 500) world.fail(`${what} answered ${answer.body}`);
      if (fault === 'lost answer') return lose();
      const response = new Response(status === 204 ? null : new Uint8Array(rawPayload), { status });
      timeline.after(delay('delayed answer'), () => (isConnected() ? resolve(response) : fail()));
    });
  }

  const fetch: typeof globalThis.fetch = (url, init = {}) =>
    new Promise((resolve, reject) => {
      const fail = () => {
        waiting.delete(fail);
        reject(new TypeError('fetch failed'));
      };
      if (isCut) return fail();
      waiting.add(fail);
      if (!isConnected()) return void timeline.after(1, fail);
      const { method = 'GET', headers, body } = init as Partial<Request>;
      send({ method, path: (url as string).slice(ADDRESS.length), headers, body }, resolve, fail);
    });

  return {
    fetch,
    cut(): void {
      isCut = true;
      for (const fail of waiting) fail();
    },
  };
}
