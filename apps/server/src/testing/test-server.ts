import { emailSchema, type Role, type Session } from '@pegbar/model';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFfmpeg } from '../../../../bin/launcher/ffmpeg.mjs';
import { accountFor } from '../features/account/users.ts';
import { addMember } from '../features/team/members.ts';
import { timestamp } from '../platform/clock.ts';
import { readSettings } from '../platform/settings/settings.ts';
import { startServer, type RunningServer } from '../server.ts';
import type { Services } from '../services.ts';
import { newClusterPlace } from './cluster-place.ts';

export interface TestServer {
  /** Such as `http://127.0.0.1:40123`. */
  readonly address: string;
  readonly dataDir: string;
  /** Its `PEGBAR_*` settings, with which a command or another server reaches the same data. */
  readonly env: Record<string, string>;
  /** What the server printed: one entry for each mail. */
  readonly mail: readonly string[];
  readonly log: readonly string[];
  /** The running server's own parts, for what no route does. */
  readonly services: Services;
  /** As `pegbar token` does it: with no mail, whatever the rules for signing up. */
  signIn(email: string): Promise<Session>;
  addMember(filmId: string, userId: string, role: Role): Promise<void>;
  advanceClock(ms: number): void;
  stop(): Promise<void>;
  /** After `stop`: on the same port, with the same data. */
  start(): Promise<void>;
  /** Stops it, and removes its data. */
  close(): Promise<void>;
}

/**
 * A real server on a free loopback port, with data of its own. `env` holds `PEGBAR_*` settings. Under
 * `npm run test:cluster` its data is on the cluster's engines, unless the test is about the `embedded` ones.
 */
export async function startTestServer(
  env: Record<string, string> = {},
  { embedded = false } = {},
): Promise<TestServer> {
  const place = embedded || env.PEGBAR_DATABASE_URL ? undefined : await newClusterPlace();
  const variables = { PEGBAR_FFMPEG: findFfmpeg(process.env), ...place?.env, ...env };
  const dataDir = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
  const mail: string[] = [];
  const log: string[] = [];
  let clockOffsetMs = 0;
  const clock = () => Date.now() + clockOffsetMs;
  const startOn = (port: number) =>
    startServer(readSettings(variables, { port: String(port), data: dataDir }), {
      print: (text) => mail.push(text),
      clock,
      log: (line) => log.push(line),
    });

  let running: RunningServer | undefined = await startOn(0);
  const { port } = running;
  const address = `http://127.0.0.1:${port}`;

  function services(): Services {
    if (!running) throw new Error('The test server is stopped.');
    return running.services;
  }

  async function stop(): Promise<void> {
    const stopping = running;
    running = undefined;
    await stopping?.stop();
  }

  return {
    address,
    dataDir,
    env: { ...place?.env, ...env, PEGBAR_DATA_DIR: dataDir },
    mail,
    log,
    get services() {
      return services();
    },
    async signIn(email) {
      const { database, tokens } = services();
      const user = await database.write((db) => accountFor(db, emailSchema.parse(email), timestamp(clock())));
      return { token: await tokens.issue(user.id), user };
    },
    addMember: (filmId, userId, role) =>
      services().database.write((db) =>
        addMember(db, { filmId, userId, role, joinedAt: timestamp(clock()) }),
      ),
    advanceClock(ms) {
      clockOffsetMs += ms;
    },
    stop,
    async start() {
      running ??= await startOn(port);
    },
    async close() {
      await stop();
      await place?.remove();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
