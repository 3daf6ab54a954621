import { z } from 'zod';
import type { FileStore } from '../../platform/file-store.ts';
import { HttpProblem } from '../../platform/http/problem.ts';

export const PNG_TYPES = ['image/png', 'application/octet-stream'];

export const storedFileSchema = z.object({ key: z.string(), sizeBytes: z.int(), sha256: z.string() });

/** The same bytes may be sent again. For others, `advice` says what to do instead. */
export async function storeOnce(
  files: FileStore,
  key: string,
  bytes: Buffer<ArrayBuffer>,
  advice: string,
): Promise<z.infer<typeof storedFileSchema>> {
  if ((await files.putOnce(key, bytes)) === 'conflict') {
    throw new HttpProblem(409, `That key holds another picture. ${advice}`);
  }
  const sha256 = Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');
  return { key, sizeBytes: bytes.length, sha256 };
}
