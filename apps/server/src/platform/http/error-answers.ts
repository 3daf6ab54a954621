import type { ConnectionError, FastifyReply, FastifyRequest } from 'fastify';
import type { Socket } from 'node:net';
import { codeOf, EngineUnavailable, isStorageFull } from '../errors.ts';
import { fieldProblem, HttpProblem } from './problem.ts';

export const PROBLEM_TYPE = 'application/problem+json';

function statusOf(error: unknown): number {
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

export function problemFor(error: unknown, request: FastifyRequest): HttpProblem {
  if (error instanceof HttpProblem) return error;
  if (isStorageFull(error)) return new HttpProblem(507, "The server's disk is full.");
  if (error instanceof EngineUnavailable) {
    return new HttpProblem(503, 'The server cannot reach its storage. Try again in a moment.');
  }
  switch (codeOf(error) ?? '') {
    case 'FST_ERR_CTP_EMPTY_JSON_BODY':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return fieldProblem(400, 'body', 'The body is not valid JSON.');
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE': {
      const type = request.routeOptions.schema?.consumes?.[0] ?? 'application/json';
      return fieldProblem(415, 'content-type', `Send the body as ${type}.`);
    }
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return fieldProblem(413, 'body', `Send at most ${request.routeOptions.bodyLimit / 2 ** 20} MB.`);
  }
  // Other libraries' messages may quote paths of this machine, so they stay in the log.
  const status = statusOf(error);
  return status >= 400 && status < 500
    ? new HttpProblem(status, 'The server cannot use that request.')
    : new HttpProblem(500, 'Something went wrong on the server. Its log says what.');
}

export function answerWithProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { body, headers } = problemFor(error, request);
  reply.headers(headers);
  if (body.status >= 500) request.log.error({ err: error, req: request }, 'A request failed.');
  if (body.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(body.status).type(PROBLEM_TYPE).header('cache-control', 'no-store').send(JSON.stringify(body));
}

/** For bytes that never became a request. */
export function answerBrokenHttp(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const { body } =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new HttpProblem(431, 'The address or the headers are too long.')
        : new HttpProblem(400, 'That is not a whole HTTP request.');
    const head = `HTTP/1.1 ${body.status} ${body.title}\r\ncontent-type: ${PROBLEM_TYPE}\r\nconnection: close`;
    socket.write(`${head}\r\n\r\n${JSON.stringify(body)}`);
  }
  socket.destroy();
}
