import type { MemberFilm } from '@pegbar/model';
import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { newShot } from '../testing/new-shot.ts';
import { studioForThisTest } from '../testing/small-studio.ts';
import { tempFolder } from '../testing/temp-folder.ts';

async function terminal() {
  const [studio, cwd] = [await studioForThisTest(), await tempFolder()];
  const env = { PEGBAR_URL: `${studio.server.address}/`, PEGBAR_TOKEN: studio.admin.token };
  function pegbarExport(...args: string[]) {
    let interrupt!: () => void;
    const ended = new Promise((resolve) => {
      const main = join(import.meta.dirname, 'main.ts');
      const child = execFile(process.execPath, [main, 'export', ...args], { cwd, env }, (error, out, err) =>
        resolve({ code: error?.code ?? 0, out, err: err.replace(/^\d+ %…\n/gm, '') }),
      );
      interrupt = () => child.kill('SIGINT');
    });
    return { ended, interrupt };
  }
  return { ...studio, cwd, pegbarExport };
}

test('a folder is unpacked, a refusal is one sentence, and the server keeps nothing', async () => {
  const { admin, cwd, pegbarExport } = await terminal();
  const film = await admin.json<MemberFilm>('POST', '/films', { title: 'Small', width: 16, height: 16 });
  const shot = await newShot(admin, film.id);
  await shot.send({ ops: [shot.hold(3)] });

  const done = pegbarExport('--shot', shot.id, '--frames', '2-3', '--out', 'my frames/');
  const refused = pegbarExport('--film', film.id, '--frames', '2-9', '--out', 'film.mp4');
  expect(await done.ended).toEqual({ code: 0, out: 'my frames/\n', err: '' });
  expect(await refused.ended).toEqual({
    code: 1,
    out: '',
    err: expect.stringMatching(/^There is no frame 9.*\n$/),
  });
  expect(await readdir(cwd)).toEqual(['my frames']);
  expect(await readdir(join(cwd, 'my frames'))).toHaveLength(2);
  expect(await admin.json('GET', '/exports')).toEqual([]);
});

test('Ctrl+C cancels the export, and leaves no file', async () => {
  const { admin, server, shot, cwd, pegbarExport } = await terminal();
  // It stays in the queue.
  await server.services.chores.close();
  const { ended, interrupt } = pegbarExport('--shot', shot.id, '--out', 'shot.mp4');
  await vi.waitUntil(async () => (await admin.json<unknown[]>('GET', '/exports')).length > 0, 20_000);
  interrupt();
  expect(await ended).toEqual({ code: 1, out: '', err: 'Stopped before the end; nothing was changed.\n' });
  expect([await readdir(cwd), await admin.json('GET', '/exports')]).toEqual([[], []]);
});
