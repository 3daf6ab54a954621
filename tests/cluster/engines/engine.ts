import { spawn, type SpawnOptions } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_MS = 90_000;
const KEPT_LOG_CHARACTERS = 4_000;
/** Below the ports that a system hands out, so that nothing takes one while its engine is down. */
const PORTS = [20_000, 32_000] as const;

/** Its input ends when this process does, however that is. It then kills what it was last told of, and removes $0. */
const WATCHDOG =
  'while read line; do target=$line; done; [ -z "$target" ] || { kill $target; sleep 2; }; rm -rf "$0"';

/** A server of another make, on loopback, with a folder of its own. */
export interface Engine {
  /** The `PEGBAR_*` settings that lead to it. */
  readonly env: Record<string, string>;
  /** Ends it as a crash would. */
  kill(): Promise<void>;
  /** After `kill`: on the same port, with the same data. */
  start(): Promise<void>;
  /** Ends it, and removes its data. */
  close(): Promise<void>;
}

interface Program {
  readonly file: string;
  readonly args: readonly string[];
  readonly options?: SpawnOptions;
  /** One that also ends the processes which it has started. */
  readonly killSignal: NodeJS.Signals;
  /** Rejects until it is ready. */
  readonly probe: () => Promise<unknown>;
}

const handedOut = new Set<number>();

export async function freePort(): Promise<number> {
  for (;;) {
    const port = randomInt(...PORTS);
    const server = createServer().listen(port, '127.0.0.1');
    if (!(await once(server, 'listening').catch(() => undefined))) continue;
    await once(server.close(), 'close');
    if (handedOut.size < handedOut.add(port).size) return port;
  }
}

/** Makes a folder for `prepare`, and runs the program that it gives. Neither outlives this process. */
export async function startEngine(
  prepare: (folder: string) => Promise<Program & Pick<Engine, 'env'>>,
): Promise<Engine> {
  const folder = await mkdtemp(join(tmpdir(), 'pegbar-engine-'));
  const watchdog = spawn('sh', ['-c', WATCHDOG, folder], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  const hasCleanedUp = once(watchdog, 'exit');
  let running: { signal(): void; readonly exited: Promise<unknown> } | undefined;

  async function kill(): Promise<void> {
    running?.signal();
    await running?.exited;
    running = undefined;
  }

  async function close(): Promise<void> {
    await kill();
    watchdog.stdin.end();
    await hasCleanedUp;
  }

  async function start({ file, args, options, killSignal, probe }: Program): Promise<void> {
    const child = spawn(file, args, { ...options, cwd: folder, stdio: ['ignore', 'pipe', 'pipe'] });
    watchdog.stdin.write(`-s ${killSignal.slice(3)} ${child.pid}\n`);
    const exited = once(child, 'close').finally(() => watchdog.stdin.write('\n'));
    running = { signal: () => child.kill(killSignal), exited: exited.catch(() => undefined) };
    let log = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (log = (log + text).slice(-KEPT_LOG_CHARACTERS)));
    }
    for (const untilMs = Date.now() + START_MS; ; await sleep(50)) {
      try {
        await probe();
        return;
      } catch (cause) {
        if (child.exitCode === null && Date.now() < untilMs) continue;
        throw new Error(`${file} did not start.\n${log}`, { cause });
      }
    }
  }

  try {
    const program = await prepare(folder);
    await start(program);
    return { env: program.env, kill, start: () => start(program), close };
  } catch (error) {
    await close();
    throw error;
  }
}
