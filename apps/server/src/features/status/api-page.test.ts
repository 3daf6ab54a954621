import { execFile, spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { makePng } from '../../testing/png.ts';

interface Operation {
  summary?: string;
  description: string;
  security: unknown[];
  parameters?: { in: string; name: string }[];
  responses: Record<string, unknown>;
}

const PAGE = new URL('../../../../../docs/api.md', import.meta.url);
const hasTools =
  spawnSync('sh', ['-c', 'bash --version && jq --version && curl --json {} --version']).status === 0;

let server: TestServer;
let paths: Record<string, Record<string, Operation>>;
beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = await clientOf(server).json<{ paths: typeof paths }>('GET', '/openapi.json'));
});
afterAll(() => server.close());

test("the API page's script builds a shot and renders it", async ({ skip }) => {
  skip(!hasTools, 'It needs bash, jq and curl 7.82.');
  const script = /```sh\n(api\(\)[^`]+)```/.exec(await readFile(PAGE, 'utf8'))![1]!;
  const cwd = server.dataDir;
  await writeFile(join(cwd, 'ball.png'), makePng({ shade: 100 }));
  const { token } = await server.signIn('you@example.com');
  const env = { PATH: process.env.PATH, PEGBAR_URL: server.address, PEGBAR_TOKEN: token };
  await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], { cwd, env });

  const frame = await sharp(join(cwd, 'frame.png')).extractChannel(0).raw().toBuffer();
  const isInked = (y: number) => frame[y * 1280 + 600]! < 255;
  expect([100, 300, 500].map(isInked)).toEqual([false, false, true]);
});

function isDescribed(
  path: string,
  { summary, parameters = [], responses, security, description }: Operation,
) {
  const inAddress = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name!);
  const declared = parameters.filter((each) => each.in === 'path').map(({ name }) => name);
  return (
    Boolean(summary) &&
    declared.sort().join() === inAddress.sort().join() &&
    /^[1-3]\d\d.*,default$/.test(Object.keys(responses).join()) &&
    (security.length === 0) === (description === 'Needs no token.')
  );
}

test('every operation says what it does, what its address holds, what it answers, and who may call it', () => {
  const flawed = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([method, each]) =>
      isDescribed(path, each) ? [] : `${method} ${path}`,
    ),
  );
  expect(flawed).toEqual([]);
  expect(JSON.stringify(paths)).not.toContain('readOnly');
  expect(paths['/films/{id}/sounds']!.post).toHaveProperty('requestBody');
  const audiences = [
    paths['/shots/{id}']!.get,
    paths['/shots/{id}']!.delete,
    paths['/brush-presets/{id}']!.get,
  ];
  expect(audiences.map((operation) => operation!.description)).toEqual([
    "For the film's members.",
    "For the film's admins.",
    'Only for the person that it belongs to.',
  ]);
});
