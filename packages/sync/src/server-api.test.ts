import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerApi } from './server-api.ts';

/** 80 kbit/s. */
const MS_PER_BYTE = 0.1;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A slow link, which the requests that are under way share. Each is answered with `answer`. */
function slowApi(answer = '{}') {
  let sharing = 0;
  async function carry(bytes: number, signal: AbortSignal) {
    sharing++;
    try {
      for (let left = bytes; left > 0; left -= 100 / MS_PER_BYTE / sharing) {
        await new Promise((resolve) => setTimeout(resolve, 100));
        signal.throwIfAborted();
      }
    } finally {
      sharing--;
    }
  }
  return createServerApi({
    address: 'http://localhost',
    async fetch(_url, { body, signal }) {
      await carry(body?.length ?? 0, signal);
      const read = () => carry(answer.length, signal).then(() => answer);
      return { ok: true, status: 200, text: read, json: () => read().then(JSON.parse) };
    },
  });
}

async function outcomesOf(...requests: Promise<unknown>[]) {
  const settled = Promise.allSettled(requests);
  await vi.runAllTimersAsync();
  return (await settled).map((result) => (result.status === 'fulfilled' ? 'done' : result.reason.message));
}

test('a day of offline ops gets through a slow link', async () => {
  const batch = { ops: 'x'.repeat(300_000) };
  expect(await outcomesOf(slowApi().json('POST', '/ops', batch))).toEqual(['done']);
});

test('a long shot comes down a slow link', async () => {
  const api = slowApi(JSON.stringify('x'.repeat(300_000)));
  expect(await outcomesOf(api.json('GET', '/content'))).toEqual(['done']);
});

test('files that share a slow link all get through', async () => {
  const api = slowApi();
  const uploads = ['a', 'b', 'c', 'd'].map((key) => api.uploadPng(key, new Uint8Array(200_000), 4));
  expect(await outcomesOf(...uploads)).toEqual(['done', 'done', 'done', 'done']);
});

test('a server that does not answer is given up after ten seconds', async () => {
  const api = createServerApi({
    address: 'http://localhost',
    fetch: (_url, { signal }) => new Promise((_, fail) => signal.addEventListener('abort', fail)),
  });
  const started = Date.now();
  expect(await outcomesOf(api.json('GET', '/content'))).toEqual(['The server took too long to answer.']);
  expect(Date.now() - started).toBe(10_000);
});
