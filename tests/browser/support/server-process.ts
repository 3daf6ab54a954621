import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFfmpeg } from '../../../bin/launcher/ffmpeg.mjs';
import { SERVER_MAIN } from '../../../bin/launcher/places.mjs';

const PATIENCE_MS = 30_000;
const POLL_MS = 25;

interface SignInMail {
  readonly code: string;
  readonly link: string;
}

/** The developer's own settings could point a test at their data or their mail server. */
function environmentWith(settings: Record<string, string>): NodeJS.ProcessEnv {
  const kept = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('PEGBAR_') || name === 'PEGBAR_WEB_DIR',
  );
  return { ...Object.fromEntries(kept), PEGBAR_FFMPEG: findFfmpeg(process.env), ...settings };
}

/** `pegbar serve` in a process of its own, on a free port and an empty data folder. */
export class ServerProcess {
  readonly dataFolder: string;
  /** The script that is run. */
  readonly #main: string;
  readonly #env: NodeJS.ProcessEnv;
  readonly #mailsRead = new Map<string, number>();
  #child: ChildProcess | undefined;
  #output = '';
  /** Until the first start, 0 asks for any free one. */
  #port = 0;

  static async create(
    settings: Record<string, string> = {},
    main?: string,
    port = 0,
  ): Promise<ServerProcess> {
    const server = new ServerProcess(await mkdtemp(join(tmpdir(), 'pegbar-test-')), settings, main);
    server.#port = port;
    return server;
  }

  constructor(dataFolder: string, settings: Record<string, string>, main = SERVER_MAIN) {
    this.dataFolder = dataFolder;
    this.#main = main;
    this.#env = environmentWith(settings);
  }

  get port(): number {
    return this.#port;
  }

  get url(): string {
    return `http://localhost:${this.#port}`;
  }

  /** All that it has printed, across restarts. */
  get output(): string {
    return this.#output;
  }

  /** Resolves once it answers. After `stop`, it comes back on the same port with the same data. */
  async start(): Promise<void> {
    if (this.#child) throw new Error('The server is already running.');
    const args = [this.#main, 'serve', '--port', String(this.port), '--data', this.dataFolder];
    const printedBefore = this.#output.length;
    const child = spawn(process.execPath, args, { env: this.#env, stdio: ['ignore', 'pipe', 'pipe'] });
    this.#child = child;
    child.once('close', () => (this.#child = undefined));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.#output += text));
    }
    const announcedPort = () =>
      /running at http:\/\/localhost:(\d+)\s/.exec(this.#output.slice(printedBefore))?.[1];
    this.#port = Number(await this.#waitFor('start', announcedPort));
  }

  /** 'SIGKILL' is a crash: the server has no time to finish anything. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.#child) return;
    const closed = once(this.#child, 'close');
    this.#child.kill(signal);
    await closed;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Waits for the next sign-in mail to `email` that no call has returned yet. */
  async signInMail(email: string): Promise<SignInMail> {
    const read = this.#mailsRead.get(email) ?? 0;
    const mail = await this.#waitFor(`print a sign-in mail to ${email}`, () => this.#mailsTo(email)[read]);
    this.#mailsRead.set(email, read + 1);
    return mail;
  }

  /** A bearer token, by signing in as a script would. It creates the account if needed. */
  async token(email: string): Promise<string> {
    const post = (path: string, body: object) =>
      fetch(this.url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    await post('/auth/email', { email });
    const { code } = await this.signInMail(email);
    return ((await (await post('/auth/email/verify', { email, code })).json()) as { token: string }).token;
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.dataFolder, { recursive: true, force: true });
  }

  #mailsTo(email: string): SignInMail[] {
    const mails = this.#output.matchAll(/^Mail to (\S+): .*\s+Code: (\d{6})\s+Link: (\S+)\s/gm);
    return [...mails]
      .filter(([, to]) => to === email.trim().toLowerCase())
      .map(([, , code, link]) => ({ code: code!, link: link! }));
  }

  async #waitFor<T>(action: string, attempt: () => T): Promise<NonNullable<T>> {
    for (const deadlineMs = Date.now() + PATIENCE_MS; this.#child && Date.now() < deadlineMs;) {
      const result = attempt();
      if (result) return result;
      await sleep(POLL_MS);
    }
    throw new Error(`The server did not ${action}. It printed:\n${this.output}`);
  }
}
