import { problemSchema, type Problem, type User } from '@pegbar/model';
import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

export interface Client {
  /** A buffer is sent as a PNG, and anything else as JSON. */
  send(method: string, path: string, body?: unknown): Promise<Response>;
  /** The answer to a request that must succeed. */
  json<Answer>(method: string, path: string, body?: unknown): Promise<Answer>;
  /** The answer to a request that must fail. */
  problem(method: string, path: string, body?: unknown): Promise<Problem>;
}

/** A multipart form with no file in it. */
export const EMPTY_FORM = Buffer.from(
  '--b\r\ncontent-disposition: form-data; name="path"\r\n\r\na\r\n--b--\r\n',
);

export function contentTypeOf(body: unknown): string {
  if (body === EMPTY_FORM) return 'multipart/form-data; boundary=b';
  return Buffer.isBuffer(body) ? 'image/png' : 'application/json';
}

export async function problemIn(response: Response): Promise<Problem> {
  expect(response.headers.get('content-type')).toMatch(/^application\/problem\+json/);
  const problem = problemSchema.parse(await response.json());
  expect(problem.status).toBe(response.status);
  return problem;
}

export function clientOf({ address }: { address: string }, token?: string): Client {
  const send: Client['send'] = (method, path, body) => {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (body === undefined) return fetch(address + path, { method, headers });
    headers.set('content-type', contentTypeOf(body));
    return fetch(address + path, {
      method,
      headers,
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
  };
  return {
    send,
    async json(method, path, body) {
      const response = await send(method, path, body);
      if (!response.ok) throw new Error(`${method} ${path} answered ${await response.text()}`);
      return response.json();
    },
    problem: async (method, path, body) => problemIn(await send(method, path, body)),
  };
}

export interface Person extends Client {
  readonly user: User;
  readonly token: string;
}

export async function signedIn(server: TestServer, email: string): Promise<Person> {
  const session = await server.signIn(email);
  return { ...clientOf(server, session.token), ...session };
}
