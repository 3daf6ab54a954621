import type { ProviderStandIn } from '../../../server/src/testing/provider-stand-in.ts';
import type { ServerProcess } from '../../../../tests/browser/support/server-process.ts';

export type { ServerProcess };

/** Node loads these, because Jest cannot run ES modules. */
const load = process.getBuiltinModule('node:module').createRequire(__filename);

/** The browser tests' real server process. */
export async function startServer(settings: Record<string, string> = {}): Promise<ServerProcess> {
  const server: ServerProcess = await load(
    '../../../../tests/browser/support/server-process.ts',
  ).ServerProcess.create(settings);
  await server.start();
  return server;
}

export function startProviderStandIn(): Promise<ProviderStandIn> {
  return load('../../../server/src/testing/provider-stand-in.ts').startProviderStandIn();
}
