import type { Shot } from '@pegbar/model';
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { newTeam } from '../testing/new-team.ts';
import { makePng } from '../testing/png.ts';
import { tempFolder } from '../testing/temp-folder.ts';
import { startTestServer } from '../testing/test-server.ts';

test('pegbar import prints the new shot’s id, warns of what is left out, and fails in one sentence', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { admin, filmId } = await newTeam(server);
  const cwd = await tempFolder();
  await mkdir(join(cwd, 'Vogel ü/bird'), { recursive: true });
  await writeFile(join(cwd, 'Vogel ü/bird/50%.png'), makePng());
  const sequences = [{ name: 'Bird', drawings: [{ holdFrames: 5, layers: [{ file: 'bird/50%.png' }] }] }];
  await writeFile(join(cwd, 'Vogel ü/shot.json'), JSON.stringify({ sequences, fps: 12 }));
  await writeFile(join(cwd, 'notes.txt'), 'Dear team,');
  const pegbarImport = (input: string) =>
    promisify(execFile)(
      process.execPath,
      [join(import.meta.dirname, 'main.ts'), 'import', input, '--film', filmId],
      {
        cwd,
        env: { PEGBAR_URL: server.address, PEGBAR_TOKEN: admin.token },
      },
    );

  const [done, failed] = await Promise.all([
    pegbarImport('Vogel ü'),
    pegbarImport('notes.txt').catch((error: unknown) => error),
  ]);
  const shots = await admin.json<Shot[]>('GET', `/films/${filmId}/shots`);
  expect(shots).toMatchObject([{ name: 'Vogel ü', frameCount: 10 }]);
  expect(done).toEqual({
    stdout: `${shots[0]!.id}\n`,
    stderr: 'Vogel ü: Its 12 frames a second are retimed to 24.\n',
  });
  expect(failed).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^“notes.txt” is not something that Pegbar imports.*\n$/),
  });
});
