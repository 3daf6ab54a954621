import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { studioForThisTest } from '../testing/small-studio.ts';
import { tempFolder } from '../testing/temp-folder.ts';

test('the commands print results, warnings and failures where they belong, and exit accordingly', async () => {
  const [{ server, key }, cwd] = [await studioForThisTest(), await tempFolder()];
  const pegbar = (...args: string[]) =>
    new Promise((resolve) =>
      execFile(
        process.execPath,
        [join(import.meta.dirname, 'main.ts'), ...args],
        { cwd, env: {} },
        (error, out, err) => resolve({ code: error?.code ?? 0, out, err }),
      ),
    );
  await rm(join(server.dataDir, key));

  expect(await pegbar('backup', 'my backup', '--skip-damaged', '--data', server.dataDir)).toEqual({
    code: 0,
    out: expect.stringMatching(/^Wrote the database and 2 files to my backup \(0\.\d MB\)\.\n$/),
    err: `${key} is missing. It is left out.\n`,
  });
  expect(await pegbar('restore', 'my backup', '--data', 'restored')).toEqual({
    code: 0,
    out: expect.stringMatching(/^Restored the database and 2 files into .*restored, as of \d{4}-.*\.\n$/),
    err: expect.stringMatching(/2.png was damaged when .*\nEveryone must sign in again/),
  });
  expect(await pegbar('check', '--data', 'restored')).toEqual({
    code: 1,
    out: `${key} is missing.\n`,
    err: expect.stringMatching(/^Found 1 problem in .*restored\.\n$/),
  });
});
