import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createSessionTokens } from './features/auth/session-tokens.ts';
import { createContentStore } from './features/shots/content-store.ts';
import { createChores } from './platform/chores.ts';
import type { Clock } from './platform/clock.ts';
import { codeOf, OperatorError } from './platform/errors.ts';
import { ffmpegAt } from './platform/ffmpeg.ts';
import { createHttpApp } from './platform/http/create-http-app.ts';
import { createJobs } from './platform/jobs.ts';
import { lanAddress } from './platform/lan-address.ts';
import { openMailer } from './platform/mail/open-mailer.ts';
import type { Settings } from './platform/settings/settings.ts';
import { openStorage } from './platform/storage.ts';
import { addRoutes } from './routes.ts';
import type { Services } from './services.ts';

const STOP_GRACE_MS = 3_000;

interface Surroundings {
  /** Writes on the operator's console. */
  readonly print: (text: string) => void;
  readonly clock: Clock;
  readonly log: (line: string) => void;
}

export interface RunningServer {
  readonly port: number;
  /** The address for other devices, if the server listens on a network or has a public address. */
  readonly sharedUrl: string | undefined;
  readonly services: Services;
  /** Makes a request with no socket, for simulations. */
  readonly inject: FastifyInstance['inject'];
  stop(): Promise<void>;
}

async function listen(app: FastifyInstance, { port, lan }: Settings): Promise<void> {
  try {
    await app.listen({ port, host: lan ? '0.0.0.0' : '127.0.0.1' });
  } catch (error) {
    if (codeOf(error) === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is in use; stop what is using it, or choose another with --port.`,
      );
    }
    if (codeOf(error) === 'EACCES') {
      throw new OperatorError(`You may not listen on port ${port}; choose one above 1023 with --port.`);
    }
    throw error;
  }
}

/** Lets requests under way finish. One that is cut off was never acknowledged, so its device sends it again. */
async function closeGracefully(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 20);
  const closeAll = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(closeIdle);
    clearTimeout(closeAll);
  }
}

export async function startServer(
  settings: Settings,
  { print, clock, log }: Surroundings,
): Promise<RunningServer> {
  const app = await createHttpApp(settings, log);
  const storage = await openStorage(settings);
  const jobs = createJobs();
  const chores = createChores((chore, err) => app.log.error({ err, chore }, 'A chore failed.'));
  const mailer = openMailer({ ...storage, settings, chores, clock, print, log: app.log });
  app.addHook('onClose', () => Promise.all([jobs.close(), chores.close(), mailer.close()]));
  const stop = () => closeGracefully(app).finally(() => storage.close());

  // Kept once known: a server that is closing no longer has an address.
  let { port } = settings;
  const lanHost = settings.lan ? lanAddress(networkInterfaces()) : undefined;
  const sharedUrl = () => settings.publicUrl ?? (lanHost && `http://${lanHost}:${port}`);
  try {
    const services: Services = {
      ...storage,
      settings,
      contents: createContentStore(),
      tokens: await createSessionTokens(storage, clock),
      jobs,
      chores,
      ffmpeg: ffmpegAt(settings.ffmpeg),
      mailer,
      clock,
      publicUrl: () => sharedUrl() ?? `http://localhost:${port}`,
    };
    await addRoutes(app, services);
    await listen(app, settings);
    ({ port } = app.server.address() as AddressInfo);
    return { port, sharedUrl: sharedUrl(), services, inject: app.inject.bind(app), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
