import type { User } from '@pegbar/model';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../testing/client.ts';
import { newShot } from '../testing/new-shot.ts';
import { tempFolder } from '../testing/temp-folder.ts';

const PATIENTLY = { timeout: 25_000 };

function pegbar(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], { env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, output, ended };
}

async function serve(data: string, args: string[] = [], env?: Record<string, string>) {
  const run = pegbar(['serve', '--port', '0', '--data', data, ...args], env);
  await vi.waitFor(() => expect(run.output.stdout).toContain('Ctrl+C'), PATIENTLY);
  const port = /http:\/\/localhost:(\d+)/.exec(run.output.stdout)![1]!;
  return { ...run, port, address: `http://127.0.0.1:${port}` };
}

const tokenFor = async (email: string, data: string) =>
  (await pegbar(['token', email, '--data', data]).ended).stdout.trim();

test('commands that race to create the data folder agree on its secret and its accounts', async () => {
  const data = join(await tempFolder(), 'new/data');
  const [server, ...tokens] = await Promise.all([
    serve(data),
    tokenFor('Ub@example.com', data),
    tokenFor('ub@example.com', data),
  ]);
  const [first, second] = await Promise.all(
    tokens.map((token) => clientOf(server, token).json<User>('GET', '/me')),
  );
  expect(first).toMatchObject({ email: 'ub@example.com' });
  expect(second).toEqual(first);
});

test('serve says how to sign in, prints mail, and finishes a request that is under way when it is stopped', async () => {
  const server = await serve(await tempFolder());
  expect(server.output.stdout).toMatch(/To sign in[^]*npm start -- --lan/);

  const slow = request(`${server.address}/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', host: 'forged.example.com', expect: '100-continue' },
  });
  await once(slow, 'continue');
  server.child.kill('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${server.address}/health`)).rejects.toThrow('fetch failed'),
    PATIENTLY,
  );
  slow.end('{"email":"ub@example.com"}');
  expect((await once(slow, 'response'))[0].statusCode).toBe(200);

  const { code, stdout, stderr } = await server.ended;
  expect([code, stderr]).toEqual([0, '']);
  expect(stdout).toMatch(/Mail to ub@example.com.*\n +Code: \d{6}\n/);
  expect(stdout).toContain(`Link: http://localhost:${server.port}/sign-in?token=`);
});

test('what was acknowledged outlives a kill', async () => {
  const data = await tempFolder();
  const [server, token] = await Promise.all([serve(data), tokenFor('ub@example.com', data)]);
  const shot = await newShot(clientOf(server, token));
  const picture = await shot.upload(1);
  await shot.send({ ops: [shot.paint(picture)] });
  server.child.kill('SIGKILL');
  await server.ended;

  const client = clientOf(await serve(data), token);
  expect((await shot.snapshot('', client)).sequences[0]!.drawings[0]!.layers).toMatchObject([picture]);
  expect((await client.send('GET', `/media/${picture.bitmapKey}`)).status).toBe(200);
});

test('--lan prints the shared address with its QR code', async () => {
  const server = await serve(await tempFolder(), ['--lan'], { PEGBAR_PUBLIC_URL: 'http://studio.test:4024' });
  expect(server.output.stdout).toMatch(
    /scan this code or open http:\/\/studio.test:4024\n\n(?:[█▀▄ ]{20,}\n){10,}/,
  );
});

test('a failure is one sentence, and a status that is not zero', async () => {
  const [data, damaged] = [await tempFolder(), await tempFolder()];
  const file = join(damaged, 'pegbar.sqlite');
  await writeFile(file, 'Not a database. '.repeat(100));
  const { port } = await serve(data);
  const failures: [string[], string][] = [
    [
      ['serve', '--port', port, '--data', data],
      `Port ${port} is in use; stop what is using it, or choose another with --port.`,
    ],
    [['serve', '--port', 'x', '--data', data], '--port must be a whole number from 0 to 65535.'],
    [
      ['token', 'a@b.test', '--data', file],
      `Cannot write to the data folder ${file}; choose another with --data.`,
    ],
    [
      ['token', 'a@b.test', '--data', damaged],
      `The database in ${damaged} is damaged; restore it from a backup.`,
    ],
    [['token', 'nobody', '--data', data], 'Enter an email address, such as name@example.com.'],
  ];
  expect(await Promise.all(failures.map(([args]) => pegbar(args).ended))).toEqual(
    failures.map(([, sentence]) => ({ code: 1, stdout: '', stderr: `${sentence}\n` })),
  );
}, 60_000);
