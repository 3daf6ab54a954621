import {
  IMPORT_LINES_TYPE,
  problemSchema,
  PROTOCOL,
  PROTOCOL_HEADER,
  type ImportLine,
  type ImportProgress,
} from '@pegbar/model';
import { ProblemError, UnreachableError, type ServerApi } from '@pegbar/sync';
import type { ChosenFile } from '@/platform/chosen-file';

/** The server tells its progress several times a second. */
const LONGEST_SILENCE_MS = 60_000;

export interface Progress extends Omit<ImportProgress, 'stage'> {
  readonly stage: 'sending' | ImportProgress['stage'];
}

interface Watcher {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: Progress) => void;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function lastLineOf<Result>(text: string): ImportLine<Result> | undefined {
  const end = text.lastIndexOf('\n');
  return jsonIn(text.slice(text.lastIndexOf('\n', end - 1) + 1, end + 1)) as ImportLine<Result> | undefined;
}

/** A proxy in front of the server may answer with a page of its own. */
function refusalIn({ status, responseText }: XMLHttpRequest): ProblemError {
  const detail =
    status === 413 ? 'That is more than this server takes at once.' : `The server answered ${status}.`;
  return new ProblemError(
    problemSchema.safeParse(jsonIn(responseText)).data ?? { status, title: 'Error', detail },
  );
}

/** By XMLHttpRequest, since only that tells how an upload is going, in a browser and on a device. */
export function sendFiles<Result>(
  api: ServerApi,
  path: string,
  files: readonly ChosenFile[],
  { signal, onProgress }: Watcher,
): Promise<Result> {
  const form = new FormData();
  for (const { name, part } of files) {
    form.append('path', name);
    form.append('file', part);
  }
  const request = new XMLHttpRequest();
  let silence: ReturnType<typeof setTimeout> | undefined;
  let timedOut = false;
  function heard(progress: Progress): void {
    onProgress(progress);
    clearTimeout(silence);
    silence = setTimeout(() => {
      timedOut = true;
      request.abort();
    }, LONGEST_SILENCE_MS);
  }

  return new Promise<Result>((resolve, reject) => {
    request.upload.addEventListener('progress', ({ loaded, total }) =>
      heard({ stage: 'sending', done: loaded, total }),
    );
    request.addEventListener('progress', () => {
      const line = lastLineOf(request.responseText);
      if (line && 'progress' in line) heard(line.progress);
    });
    request.addEventListener('loadend', () => {
      clearTimeout(silence);
      const line = lastLineOf<Result>(request.responseText);
      if (request.status >= 300) reject(refusalIn(request));
      else if (line && 'result' in line) resolve(line.result);
      else if (line && 'problem' in line) reject(new ProblemError(line.problem));
      else reject(new UnreachableError(timedOut, undefined));
    });
    signal.addEventListener('abort', () => request.abort());
    request.open('POST', api.address + path);
    request.setRequestHeader('accept', IMPORT_LINES_TYPE);
    request.setRequestHeader('authorization', `Bearer ${api.token()}`);
    request.setRequestHeader(PROTOCOL_HEADER, String(PROTOCOL));
    heard({ stage: 'sending', done: 0 });
    request.send(form);
  });
}
