import { FormatError } from '@pegbar/formats';
import { IMPORT_LINES_TYPE, type ImportedShots, type ImportLine, type MemberFilm } from '@pegbar/model';
import { Command } from 'commander';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import type { Watcher } from '../features/backup/stored-files.ts';
import { OperatorError } from '../platform/errors.ts';
import { HttpProblem } from '../platform/http/problem.ts';
import { showLosses } from './export-outcome.ts';
import { formFor } from './import-form.ts';
import { withLocalReading } from './local-reading.ts';
import { shareDone, terminalWatcher } from './long-work.ts';
import { remoteServer } from './remote-server.ts';

interface ImportFlags {
  readonly film: string;
  readonly name?: string;
  readonly panels?: true;
}

async function resultIn(
  { body }: Response,
  { signal, onProgress }: Required<Watcher>,
): Promise<ImportedShots> {
  try {
    for await (const text of createInterface({ input: Readable.fromWeb(body as ReadableStream) })) {
      const line = JSON.parse(text) as ImportLine<ImportedShots>;
      if ('result' in line) return line.result;
      if ('problem' in line) throw new OperatorError(line.problem.detail);
      const { stage, done, total } = line.progress;
      if (stage === 'reading' && total) onProgress(done, total);
    }
  } catch (error) {
    if (error instanceof OperatorError) throw error;
  }
  signal.throwIfAborted();
  throw new OperatorError(
    'The connection broke before the server had answered; look at the film before you try again.',
  );
}

async function importInputs(inputs: string[], { film: filmId, name, panels }: ImportFlags): Promise<void> {
  const server = remoteServer(process.env);
  const watcher = terminalWatcher(shareDone);
  const { signal } = watcher;
  const path = `/films/${encodeURIComponent(filmId)}`;
  // Asked first, so that a wrong id or token costs no upload.
  const film = await server.json<MemberFilm>('GET', path, undefined, signal);
  if (film.role !== 'admin') throw new OperatorError("Only the film's admins can add shots.");

  await withLocalReading(signal, async (options) => {
    const { form, losses } = await formFor(inputs, { ...options, name, fitTo: film });
    const query = new URLSearchParams({
      ...(name !== undefined && { name }),
      ...(panels && { panels: 'true' }),
    });
    const init = { method: 'POST', headers: { accept: IMPORT_LINES_TYPE }, body: form, signal };
    const result = await resultIn(await server.send(`${path}/shots/import?${query}`, init), watcher);
    showLosses([...losses, ...result.losses]);
    for (const { id } of result.shots) console.log(id);
  }).catch((error: unknown) => {
    throw error instanceof FormatError || error instanceof HttpProblem
      ? new OperatorError(error.message)
      : error;
  });
}

export const importCommand = new Command('import')
  .description('add files or a folder to a film on the server of PEGBAR_URL, and print each new shot’s id')
  .argument('<input...>', 'a shot folder, a .pegbar, PSD, OpenRaster or XDTS file, images, a GIF or a video')
  .requiredOption('--film <id>', 'the film, of which the user of PEGBAR_TOKEN is an admin')
  .option('--name <name>', 'for a shot that has none, in place of its file’s')
  .option('--panels', 'make a shot of each image, as for a storyboard')
  .action(importInputs);
