import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import { readPieces } from '../../../platform/file-pieces.ts';
import type { FileStore } from '../../../platform/file-store.ts';
import { HttpProblem } from '../../../platform/http/problem.ts';
import type { ExportRow } from '../export-rows.ts';

// In a cluster a result lies in the file store, since any server may be asked for it.

const RESULTS = 'exports';

export const sharedResultFolder = (claimId: string) => `${RESULTS}/${claimId}`;

export async function claimsWithSharedResults(files: FileStore): Promise<Set<string>> {
  const claimIds = new Set<string>();
  for await (const key of files.keysIn(RESULTS)) claimIds.add(key.split('/')[1]!);
  return claimIds;
}

/** Answers with the result, or with the one range of it that was asked for. */
export function sendSharedResult(reply: FastifyReply, files: FileStore, row: ExportRow): FastifyReply {
  const [sizeBytes, etag] = [row.sizeBytes!, `"${row.claimId}"`];
  const { range: asked = '', 'if-range': ifRange = etag } = reply.request.headers;
  const ranges =
    ifRange === etag && asked.startsWith('bytes=') && parseRange(sizeBytes, asked, { combine: true });
  if (ranges === -1) {
    const refusal = new HttpProblem(416, 'The file does not have that range.');
    refusal.headers['content-range'] = `bytes */${sizeBytes}`;
    throw refusal;
  }
  const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = part ?? { start: 0, end: sizeBytes - 1 };
  if (part) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
  const pieces = readPieces(files, sharedResultFolder(row.claimId!), { start, end });
  return reply
    .type('application/octet-stream')
    .headers({ etag, 'accept-ranges': 'bytes', 'content-length': end + 1 - start })
    .header('content-disposition', contentDisposition(row.fileName))
    .send(Readable.from(reply.request.method === 'HEAD' ? [] : pieces, { objectMode: false }));
}
