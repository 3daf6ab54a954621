import { problemSchema } from '@pegbar/model';
import { z } from 'zod';
import { OperatorError } from '../platform/errors.ts';
import { variablesIn } from '../platform/settings/variables.ts';

const DEFAULT_ADDRESS = 'http://localhost:4024';

const addressSchema = z
  .url({ protocol: /^https?$/, error: 'must be an address, such as https://pegbar.example.com' })
  .transform((text) => new URL(text).origin);
const tokenSchema = z
  .string()
  .trim()
  .regex(/^[\w.-]+$/, 'must be a token, as “pegbar token” prints it');

/** Nothing answered, or a proxy did for a server that is stopped. Trying again may help. */
export class ServerAway extends OperatorError {}

/** A failure is an `OperatorError` with the server's own sentence, or the reason of the request's signal. */
export interface RemoteServer {
  /** The body may be a stream or a `Blob`, so that a large file is never in memory. */
  send(
    path: string,
    init?: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> },
  ): Promise<Response>;
  json<Answer>(method: string, path: string, body?: unknown, signal?: AbortSignal): Promise<Answer>;
}

/** The server that `PEGBAR_URL` names, as the user of `PEGBAR_TOKEN`. */
export function remoteServer(env: NodeJS.ProcessEnv): RemoteServer {
  const variable = variablesIn(env);
  const address = variable('PEGBAR_URL', addressSchema) ?? DEFAULT_ADDRESS;
  const token = variable('PEGBAR_TOKEN', tokenSchema);
  if (!token) throw new OperatorError('Set PEGBAR_TOKEN to a token, which “pegbar token EMAIL” prints.');
  const away = () => new ServerAway(`Cannot reach ${address}; check PEGBAR_URL, and that the server runs.`);
  const notOurs = () => new OperatorError(`${address} does not answer as Pegbar does; check PEGBAR_URL.`);

  async function refusalIn(response: Response): Promise<OperatorError> {
    const problem = problemSchema.safeParse(await response.json().catch(() => undefined)).data;
    if (!problem) return response.status >= 500 ? away() : notOurs();
    if (problem.status === 401) return new OperatorError(`${address} does not accept PEGBAR_TOKEN.`);
    return new OperatorError(problem.detail);
  }

  const send: RemoteServer['send'] = async (path, init = {}) => {
    const headers = { ...init.headers, authorization: `Bearer ${token}` };
    const request = { ...init, headers, duplex: 'half', redirect: 'manual' } as const;
    const response = await fetch(address + path, request).catch(() => {
      init.signal?.throwIfAborted();
      throw away();
    });
    if (!response.ok) throw await refusalIn(response);
    return response;
  };

  return {
    send,
    async json<Answer>(method: string, path: string, body?: unknown, signal?: AbortSignal) {
      const content = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
      const response = await send(path, {
        method,
        signal: signal ?? null,
        ...(body !== undefined && content),
      });
      if (response.status === 204) return undefined as Answer;
      return (await response.json().catch((error: unknown) => {
        signal?.throwIfAborted();
        throw error instanceof SyntaxError ? notOurs() : away();
      })) as Answer;
    },
  };
}
