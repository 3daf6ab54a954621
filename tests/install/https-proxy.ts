import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../../bin/launcher/places.mjs';

/** It listens on loopback alone, signs its own certificate, and leaves the system's trust as it is. */
const ON_THIS_MACHINE = [
  'admin off',
  'default_bind 127.0.0.1',
  'local_certs',
  'skip_install_trust',
  'auto_https disable_redirects',
  'grace_period 100ms',
];

/** Caddy with deploy/Caddyfile, from `port` to `serverPort`. It keeps its files in `folder`. */
export async function startProxy(folder: string, port: number, serverPort: number) {
  const deployed = await readFile(join(ROOT, 'deploy/Caddyfile'), 'utf8');
  await writeFile(join(folder, 'Caddyfile'), deployed.replace('{\n', `{\n${ON_THIS_MACHINE.join('\n')}\n`));
  const env = {
    HOME: folder,
    PEGBAR_DOMAIN: `localhost:${port}`,
    PEGBAR_UPSTREAM: `127.0.0.1:${serverPort}`,
  };
  const child = spawn(process.env.TEST_CADDY!, ['run'], { cwd: folder, env });
  const closed = once(child, 'close');
  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (log += text));
  const proxy = {
    log: () => log,
    async [Symbol.asyncDispose]() {
      child.kill();
      await closed;
    },
  };
  await expect.poll(proxy.log).toContain('certificate obtained successfully');
  return proxy;
}
