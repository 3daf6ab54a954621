import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { threadId } from 'node:worker_threads';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createJobs } from './jobs.ts';

const folder = await mkdtemp(join(tmpdir(), 'pegbar-jobs-'));
const DOUBLE = pathToFileURL(join(folder, 'double.mjs'));
await writeFile(
  DOUBLE,
  `import { threadId } from 'node:worker_threads';
   export default (n) => (n < 0 ? process.exit(1) : { doubled: 2 * n, threadId });`,
);
afterAll(() => rm(folder, { recursive: true }));

function oneThread() {
  const jobs = createJobs({ threads: 1, mostWaiting: 1 });
  onTestFinished(() => jobs.close());
  return jobs;
}

test('a job runs on another thread', async () => {
  const result = await oneThread().run(DOUBLE, async () => 21);
  expect(result).toEqual({ doubled: 42, threadId: expect.toSatisfy((id) => id !== threadId) });
});

test('a waiting job prepares nothing, and one too many is refused', async () => {
  const jobs = oneThread();
  const prepare = vi.fn<() => Promise<number>>(async () => 2);
  const [running, waiting] = [jobs.run(DOUBLE, async () => 1), jobs.run(DOUBLE, prepare)];
  await expect(jobs.run(DOUBLE, prepare)).rejects.toMatchObject({ body: { status: 503 } });
  expect(prepare).not.toHaveBeenCalled();
  expect(await Promise.all([running, waiting])).toMatchObject([{ doubled: 2 }, { doubled: 4 }]);
});

test('a job that runs past its limit is stopped, and the next one gets a new thread', async () => {
  const endless = pathToFileURL(join(folder, 'endless.mjs'));
  await writeFile(endless, 'export default () => { for (;;); };');
  const jobs = oneThread();
  await expect(jobs.run(endless, async () => 0, 100)).rejects.toMatchObject({ name: 'AbortError' });
  expect(await jobs.run(DOUBLE, async () => 4)).toMatchObject({ doubled: 8 });
});

test('a thread that dies fails only its own job', async () => {
  const jobs = oneThread();
  await expect(jobs.run(DOUBLE, async () => -1)).rejects.toThrow('exited');
  expect(await jobs.run(DOUBLE, async () => 4)).toMatchObject({ doubled: 8 });
});

test('no job starts after closing', async () => {
  const jobs = oneThread();
  await jobs.close();
  await expect(jobs.run(DOUBLE, async () => 1)).rejects.toThrow('The server is stopping.');
});
