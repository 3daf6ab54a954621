import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const POLL_MS = 100;

/** Gives the first answer that is truthy. One that throws counts as not yet. */
export async function until<Value>(what: string, attempt: () => Promise<Value>): Promise<NonNullable<Value>> {
  let cause: unknown;
  for (const deadlineMs = Date.now() + PATIENCE_MS; Date.now() < deadlineMs; await sleep(POLL_MS)) {
    const value = await attempt().catch((error: unknown) => void (cause = error));
    if (value) return value;
  }
  throw new Error(`Waited in vain for ${what}.`, { cause });
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function command(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, ...(body && { body: JSON.stringify(body) }) });
  const { value } = (await response.json()) as { value: ReturnType<typeof JSON.parse> };
  if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
  return value;
}

/** WebKitGTK's own browser on a screen that nobody sees, driven by W3C WebDriver. */
export async function openWebKit(size: { width: number; height: number }) {
  const port = await freePort();
  const screen = `-screen 0 ${size.width + 100}x${size.height + 200}x24`;
  const args = ['-a', '-s', screen, 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`];
  // In a group of its own, so that the screen and the browser end with it.
  const driver = spawn('xvfb-run', args, { detached: true, stdio: 'ignore' });
  const ended = once(driver, 'exit').then(() => {
    throw new Error('WebKit did not start. Install webkit2gtk-driver, xvfb and xauth.');
  });
  const stop = () => driver.pid && driver.exitCode === null && process.kill(-driver.pid);
  process.once('exit', stop).once('SIGINT', () => process.exit(130));

  const address = `http://127.0.0.1:${port}`;
  await Promise.race([ended, until('the driver', () => command('GET', `${address}/status`))]);
  const { sessionId, capabilities } = await command('POST', `${address}/session`, { capabilities: {} });
  const send = (method: string, path: string, body?: object) =>
    command(method, `${address}/session/${sessionId}${path}`, body);
  await send('POST', '/window/rect', size);
  return {
    version: String(capabilities.browserVersion),
    send,
    async close(): Promise<void> {
      await send('DELETE', '').finally(() => {
        process.off('exit', stop);
        stop();
      });
    },
  };
}

export type WebKit = Awaited<ReturnType<typeof openWebKit>>;
