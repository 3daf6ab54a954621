import { once } from 'node:events';
import { connect } from 'node:net';
import { condaProgram } from '../../../bin/launcher/conda-program.mjs';
import { freePort, startEngine, type Engine } from './engine.ts';

const VALKEY = {
  title: 'Valkey',
  spec: 'valkey-server=9',
  folder: 'valkey-9',
  program: 'bin/valkey-server',
  advice: 'The cluster tests need Valkey from conda-forge',
};

export async function startValkey(): Promise<Engine> {
  const [file, port] = [await condaProgram(VALKEY, process.env), await freePort()];
  return startEngine(async () => ({
    file,
    args: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    killSignal: 'SIGKILL',
    probe() {
      const socket = connect(port, '127.0.0.1');
      return once(socket, 'connect').finally(() => socket.destroy());
    },
    env: { PEGBAR_VALKEY_URL: `valkey://127.0.0.1:${port}` },
  }));
}
