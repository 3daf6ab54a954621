import type { ServerProcess } from '../../../../tests/browser/support/server-process.ts';

export type { ServerProcess };

/** The browser tests' real server process. Node loads it, because Jest cannot run ES modules. */
export async function startServer(): Promise<ServerProcess> {
  const load = process.getBuiltinModule('node:module').createRequire(__filename);
  const server: ServerProcess = await load(
    '../../../../tests/browser/support/server-process.ts',
  ).ServerProcess.create();
  await server.start();
  return server;
}
