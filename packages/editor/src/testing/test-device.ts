import { graphics } from '@pegbar/render/testing';
import type { TestServer } from '@pegbar/server/testing';
import { createServerApi, socketRealtime, type DeviceStore } from '@pegbar/sync';
import { manualClock, memoryStore } from '@pegbar/sync/testing';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { testSockets } from '../live/testing/test-sockets.ts';
import { recordingOutput } from '../sound/testing/recording-output.ts';
import { openWorkspace } from '../workspace.ts';

/** Stands between a device and the server. Throwing is a lost request, or after `send()` a lost answer. */
export type Interceptor = (request: string, send: () => Promise<Response>) => Promise<Response>;

export const OFFLINE: Interceptor = () => Promise.reject(new TypeError('fetch failed'));

export interface DeviceOptions {
  /** Give another device's store to be a second tab, or the same app after a crash. */
  readonly store?: DeviceStore;
  readonly network?: Interceptor;
  readonly random?: () => number;
  /** Gives it real sockets. Without them it hears of nobody else. */
  readonly live?: boolean;
  /** Opens the shot without taking its lock. */
  readonly watch?: boolean;
}

let devices = 0;

function seeded(seed: number): () => number {
  let state = seed;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

const userIdIn = (token: string) =>
  (JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()) as { sub: string }).sub;

/** The app without its screens: real pixels and a real server, with time moved by hand. */
export async function testDevice(server: TestServer, token: string, options: DeviceOptions = {}) {
  const { store = memoryStore(), random = seeded(++devices * 7_919_993) } = options;
  const clock = manualClock();
  const audio = recordingOutput(clock);
  const messages: string[] = [];
  const requests: string[] = [];
  const frames: (() => void)[] = [];
  const network: { intercept?: Interceptor | undefined } = { intercept: options.network };
  const api = createServerApi({
    address: server.address,
    token,
    fetch(url, init) {
      const request = `${init?.method} ${(url as string).slice(server.address.length)}`;
      requests.push(request);
      const send = () => fetch(url, init);
      return network.intercept ? network.intercept(request, send) : send();
    },
  });
  let downloads = 0;
  function download(path: string, onAnswer?: () => void): Promise<Uint8Array> {
    downloads++;
    return api.download(path, onAnswer).finally(() => downloads--);
  }
  const sockets = testSockets();
  const workspace = await openWorkspace({
    graphics,
    audio,
    userId: userIdIn(token),
    store,
    api: { ...api, download },
    clock,
    random,
    realtime: options.live ? socketRealtime({ ...sockets, api, clock, random }) : undefined,
    newId: randomUUID,
    requestFrame: (run) => frames.push(run),
    notify: (message) => messages.push(message),
  });
  onTestFinished(() => workspace.close());

  /** Lets the display show one frame. */
  const drawFrame = () => frames.splice(0).forEach((run) => run());

  return {
    workspace,
    audio,
    store,
    api,
    clock,
    network,
    sockets,
    messages,
    requests,
    downloadsUnderWay: () => downloads,
    drawFrame,
  };
}
