import { Busboy } from '@fastify/busboy';
import { insidePath, isLitter, MOST_FILES, quoted, sizeLabel } from '@pegbar/formats/archive';
import { LIMITS, mostBytesToImport, safeFileName } from '@pegbar/model';
import type { IncomingMessage } from 'node:http';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { addAbortSignal, type Readable } from 'node:stream';
import { codeOf } from '../../platform/errors.ts';
import { fieldProblem } from '../../platform/http/problem.ts';

const BROKEN_FORM = 'That is not a whole multipart form.';
const MOST_PATH_BYTES = 1_024;

/** A shot folder or a timesheet finds its files by name, so a name is changed only where it must be. */
function storedName(stated: string): string {
  const parts = insidePath(stated).split('/');
  return (process.platform === 'win32' ? parts.map((part) => safeFileName(part)) : parts).join('/');
}

async function save(path: string, name: string, bytes: AsyncIterable<Buffer>): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes, { flag: 'wx' });
  } catch (error) {
    const code = codeOf(error) ?? '';
    if (/^E(EXIST|ISDIR|NOTDIR)$/.test(code))
      throw fieldProblem(422, 'file', `Two files are named ${quoted(name)}.`);
    if (!/^(ENAMETOOLONG|ERR_INVALID_ARG_VALUE)$/.test(code)) throw error;
    throw fieldProblem(
      422,
      'file',
      `The name ${quoted(name)} is too long, or has a character that no name may have.`,
    );
  }
}

/**
 * Writes a form's files into a folder as they arrive, and gives their paths within it. A field `path` names the file
 * that follows it, since not every client can put a folder or another script into a file name.
 */
export async function receiveFiles(
  request: IncomingMessage,
  folder: string,
  mostFileBytes: number,
  signal: AbortSignal,
): Promise<string[]> {
  const mostBytes = Math.min(4 * mostFileBytes, LIMITS.unpackedBytes);
  const tooMuch = () => fieldProblem(413, 'body', `Import at most ${sizeLabel(mostBytes)} at once.`);
  if (Number(request.headers['content-length']) > mostBytes) throw tooMuch();

  const type = request.headers['content-type'] ?? '';
  if (!/boundary=/i.test(type)) throw fieldProblem(400, 'body', 'Send the files as a multipart form.');
  const form = new Busboy({
    headers: { 'content-type': type },
    preservePath: true,
    limits: { fieldSize: MOST_PATH_BYTES },
  });
  const arrived = Promise.withResolvers<void>();
  const failed = new AbortController();
  const names: string[] = [];
  let [allBytes, nextName, saved]: [number, string | undefined, Promise<void>] = [
    0,
    undefined,
    Promise.resolve(),
  ];

  async function* within(file: Readable, name: string): AsyncGenerator<Buffer> {
    const mostOfIt = mostBytesToImport(name, mostFileBytes);
    let bytes = 0;
    try {
      for await (const chunk of addAbortSignal(failed.signal, file) as AsyncIterable<Buffer>) {
        if ((bytes += chunk.length) > mostOfIt) break;
        yield chunk;
      }
    } catch {
      throw fieldProblem(400, 'body', BROKEN_FORM);
    }
    if (bytes > mostOfIt) {
      throw fieldProblem(
        413,
        'file',
        `Such a file is at most ${sizeLabel(mostOfIt)}, and ${quoted(name)} is larger.`,
      );
    }
  }

  async function take(file: Readable, stated: string): Promise<void> {
    const name = storedName(stated);
    if (name === '' || isLitter(name) || failed.signal.aborted) return void file.resume();
    if (names.push(name) > MOST_FILES)
      throw fieldProblem(413, 'body', `Import at most ${MOST_FILES} files at once.`);
    await save(join(folder, name), name, within(file, name));
  }

  form.on('field', (field, value) => {
    if (field === 'path') nextName = value;
  });
  form.on('file', (_field, file, fileName) => {
    const stated = nextName ?? fileName ?? '';
    nextName = undefined;
    // The form fails along with it, and whoever reads it hears of it too.
    file.on('error', () => {});
    // One at a time, so that a thousand small files do not take a thousand handles.
    saved = saved.then(() => take(file, stated));
    saved.catch(arrived.reject);
  });
  form.on('error', () => arrived.reject(fieldProblem(400, 'body', BROKEN_FORM)));
  form.on('finish', () => arrived.resolve());
  signal.addEventListener('abort', () => arrived.reject(signal.reason));
  request.on('data', (chunk: Buffer) => (allBytes += chunk.length) > mostBytes && arrived.reject(tooMuch()));
  request.pipe(form);

  try {
    signal.throwIfAborted();
    await arrived.promise;
    await saved;
  } catch (error) {
    failed.abort();
    // A browser reads no answer until it has sent all.
    request.unpipe(form).resume();
    await Promise.allSettled([saved]);
    throw error;
  }
  return names;
}
