import { problemSchema, PROTOCOL, PROTOCOL_HEADER, type Problem, type Sound } from '@pegbar/model';

const TIMEOUT_MS = 10_000;
/** A request gets this much longer for each of its bytes, so that a large one gets through a link of 80 kbit/s. */
const UPLOAD_MS_PER_BYTE = 0.1;
/** A download's size is unknown until it has started. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** The server answered with an error. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}

export class UnreachableError extends Error {
  readonly timedOut: boolean;

  constructor(timedOut: boolean, cause: unknown) {
    super(timedOut ? 'The server took too long to answer.' : 'The server cannot be reached.', { cause });
    this.timedOut = timedOut;
  }
}

export interface ServerAccess {
  /** Such as `http://localhost:4024`, with no slash at its end. */
  readonly address: string;
  /** A function, where the token is renewed while the API is in use. */
  readonly token?: string | (() => string) | undefined;
  readonly fetch: typeof fetch;
}

export interface ServerApi {
  readonly address: string;
  /** The sign-in's token as it is now, for a socket's first message. */
  token(): string | undefined;
  json<Answer>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body?: unknown,
  ): Promise<Answer>;
  /** `onAnswer` is called once the server has answered, and only the transfer is left. */
  download(path: string, onAnswer?: () => void): Promise<Uint8Array>;
  /** `uploadsAtOnce` counts this one and those that share the link with it. */
  uploadPng(key: string, png: Uint8Array, uploadsAtOnce?: number): Promise<void>;
  /** Has the server turn an image file into an upright sRGB PNG that fits within a size. */
  convertImage(
    file: Uint8Array,
    within: { width: number; height: number },
    signal?: AbortSignal,
  ): Promise<Uint8Array>;
  /** Has the server convert a sound file, and keep it for a film. */
  uploadSound(filmId: string, file: Uint8Array | Blob, signal?: AbortSignal): Promise<Sound>;
}

/** A proxy in front of the server may answer with a page of its own. */
async function problemIn(response: Response): Promise<Problem> {
  const { status } = response;
  const body: unknown = await response.json().catch(() => undefined);
  return (
    problemSchema.safeParse(body).data ?? { status, title: 'Error', detail: `The server answered ${status}.` }
  );
}

export function createServerApi({ address, token, fetch }: ServerAccess): ServerApi {
  const currentToken = typeof token === 'function' ? token : () => token;

  async function send<Answer>(
    path: string,
    init: {
      method: string;
      headers?: Record<string, string>;
      body?: BodyInit;
      signal?: AbortSignal | undefined;
    },
    timeoutMs: number,
    read: (response: Response) => Promise<Answer>,
  ): Promise<Answer> {
    const abort = new AbortController();
    const stop = () => abort.abort();
    let timer = setTimeout(stop, timeoutMs);
    if (init.signal?.aborted) stop();
    init.signal?.addEventListener('abort', stop);
    const bearer = currentToken();
    const headers = {
      ...init.headers,
      [PROTOCOL_HEADER]: String(PROTOCOL),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
    };
    try {
      const response = await fetch(address + path, { ...init, headers, signal: abort.signal });
      if (!response.ok) throw new ProblemError(await problemIn(response));
      // The server has answered. What is left is a download, such as a long shot.
      clearTimeout(timer);
      timer = setTimeout(stop, Math.max(timeoutMs, DOWNLOAD_TIMEOUT_MS));
      return await read(response);
    } catch (error) {
      throw error instanceof ProblemError ? error : new UnreachableError(abort.signal.aborted, error);
    } finally {
      clearTimeout(timer);
      init.signal?.removeEventListener('abort', stop);
    }
  }

  return {
    address,
    token: currentToken,
    json<Answer>(method: string, path: string, value?: unknown) {
      const body = value === undefined ? '' : JSON.stringify(value);
      return send(
        path,
        body ? { method, headers: { 'content-type': 'application/json' }, body } : { method },
        TIMEOUT_MS + body.length * UPLOAD_MS_PER_BYTE,
        async (response) => (response.status === 204 ? undefined : await response.json()) as Answer,
      );
    },
    download: (path, onAnswer) =>
      send(path, { method: 'GET' }, DOWNLOAD_TIMEOUT_MS, async (response) => {
        onAnswer?.();
        return new Uint8Array(await response.arrayBuffer());
      }),
    uploadPng: (key, png, uploadsAtOnce = 1) =>
      send(
        `/media/${key}`,
        { method: 'PUT', headers: { 'content-type': 'image/png' }, body: png as Uint8Array<ArrayBuffer> },
        TIMEOUT_MS + png.length * UPLOAD_MS_PER_BYTE * uploadsAtOnce,
        async (response) => {
          await response.text();
        },
      ),
    convertImage: (file, { width, height }, signal) =>
      send(
        `/images/convert?width=${width}&height=${height}`,
        {
          method: 'POST',
          headers: { 'content-type': 'application/octet-stream' },
          body: file as Uint8Array<ArrayBuffer>,
          signal,
        },
        DOWNLOAD_TIMEOUT_MS + file.length * UPLOAD_MS_PER_BYTE,
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
    uploadSound: (filmId, file, signal) =>
      send(
        `/films/${filmId}/sounds`,
        {
          method: 'POST',
          headers: { 'content-type': 'application/octet-stream' },
          body: file as Uint8Array<ArrayBuffer> | Blob,
          signal,
        },
        DOWNLOAD_TIMEOUT_MS + ('size' in file ? file.size : file.length) * UPLOAD_MS_PER_BYTE,
        async (response) => (await response.json()) as Sound,
      ),
  };
}
