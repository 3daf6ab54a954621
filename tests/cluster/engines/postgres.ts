import { execFile } from 'node:child_process';
import { chown } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { runOnPostgres } from '../../../apps/server/src/testing/cluster-place.ts';
import { condaProgram } from '../../../bin/launcher/conda-program.mjs';
import { freePort, startEngine, type Engine } from './engine.ts';

const POSTGRES = {
  title: 'PostgreSQL',
  spec: 'postgresql=18',
  folder: 'postgresql-18',
  program: 'bin/postgres',
  advice: 'The cluster tests need PostgreSQL from conda-forge',
};
const NOBODY = { uid: 65_534, gid: 65_534 };

/** With an empty database called `pegbar`. Without `flushes` it survives its own crash, but not the machine's. */
export async function startPostgres({ flushes = true } = {}): Promise<Engine> {
  // PostgreSQL refuses to run as root, and no other user can enter root's own cache folder.
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  const file: string = await condaProgram(POSTGRES, {
    ...process.env,
    ...(user && { XDG_CACHE_HOME: '/var/cache' }),
  });
  const port = await freePort();
  const url = `postgres://pegbar@127.0.0.1:${port}`;
  const query = (statement: string) => runOnPostgres(`${url}/postgres`, statement);

  const engine = await startEngine(async (folder) => {
    if (user) await chown(folder, user.uid, user.gid);
    const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
    // A language's order of text, as most hosts have, and not the bytes' order that SQLite has.
    const locale = ['--encoding=UTF8', '--locale-provider=icu', '--icu-locale=en-US'];
    const initdb = ['--pgdata=data', '--username=pegbar', '--auth=trust', '--no-sync', ...locale];
    await promisify(execFile)(join(dirname(file), 'initdb'), initdb, options);
    const settings = {
      port,
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      max_connections: 300,
      fsync: flushes,
    };
    return {
      file,
      args: ['-D', 'data', ...Object.entries(settings).map(([name, value]) => `--${name}=${value}`)],
      options,
      // An immediate shutdown: the next start recovers from the log.
      killSignal: 'SIGQUIT',
      probe: () => query('select 1'),
      env: { PEGBAR_DATABASE_URL: `${url}/pegbar` },
    };
  });
  await query('create database pegbar');
  return engine;
}
