import type { FastifyRequest } from 'fastify';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fieldProblem } from '../../platform/http/problem.ts';

async function* bodyWithin(request: FastifyRequest, mostBytes: number): AsyncGenerator<Buffer> {
  const tooLarge = () => fieldProblem(413, 'body', `Send at most ${mostBytes / 2 ** 20} MB.`);
  if (Number(request.headers['content-length']) > mostBytes) throw tooLarge();
  let bytes = 0;
  for await (const chunk of request.raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    if (bytes > mostBytes) throw tooLarge();
    yield chunk;
  }
}

/**
 * Puts a request's body, up to its route's limit, in a file that lasts as long as `work`. It never lies in memory
 * whole, and ffmpeg can seek in it, as an M4A needs.
 */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'pegbar-upload-'));
  try {
    const path = join(folder, 'upload');
    await writeFile(path, bodyWithin(request, request.routeOptions.bodyLimit));
    return await work(path);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
