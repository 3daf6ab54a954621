import {
  bitmapKeysNeededBy,
  NO_PICTURE,
  nextBitmapKey,
  parseBitmapKey,
  type OpBatch,
  type OpBatchAnswer,
} from '@pegbar/model';
import { RefusedFileError, type BitmapFiles } from './bitmap-files.ts';
import type { StoreWrite } from './device-store.ts';
import type { Outbox } from './outbox.ts';
import { withKeyReplaced, withoutFile } from './rewrite-ops.ts';
import { ProblemError, type ServerApi } from './server-api.ts';

export interface Sending {
  readonly shotId: string;
  readonly outbox: Outbox;
  readonly batch: OpBatch;
  /** False once the batch has been discarded, or while uploads are held. */
  readonly isWanted: () => boolean;
  readonly api: ServerApi;
  readonly files: BitmapFiles;
  readonly encode: (key: string) => Promise<Uint8Array>;
  readonly random: () => number;
  /** The write that keeps, on this device, the work in a file that the server has refused. */
  readonly setAside: (key: string) => StoreWrite;
  /** The outbox's ops were rewritten because of this file. */
  readonly onRewrite: (key: string, cause: 'absent' | 'taken' | RefusedFileError) => void;
}

const UPLOADS_AT_ONCE = 4;

/** The server has other pixels under this key: two devices drew the same random step. */
async function pickAnotherKey({ outbox, files, random }: Sending, key: string): Promise<void> {
  const { filmId, layerId } = parseBitmapKey(key)!;
  const newKey = nextBitmapKey(filmId, layerId, { ...NO_PICTURE, bitmapKey: key }, random());
  await outbox.rewrite((op) => withKeyReplaced(op, key, newKey), await files.renaming(key, newKey));
}

function refusalIn(error: unknown): RefusedFileError {
  if (error instanceof RefusedFileError) return error;
  throw error;
}

/** False if the batch must be read again, as when the outbox had to be rewritten. */
async function uploadAll(sending: Sending, keys: readonly string[]): Promise<boolean> {
  const { outbox, files, encode } = sending;
  for (let i = 0; i < keys.length; i += UPLOADS_AT_ONCE) {
    if (!sending.isWanted()) return false;
    const some = keys.slice(i, i + UPLOADS_AT_ONCE);
    const results = await Promise.all(
      some.map((key) =>
        files.settle(key, encode).then(() => files.upload(key, some.length).catch(refusalIn)),
      ),
    );
    if (!sending.isWanted()) return false;
    for (const [at, result] of results.entries()) {
      if (result === 'sent') continue;
      const key = some[at]!;
      if (result === 'taken') await pickAnotherKey(sending, key);
      else await outbox.rewrite(withoutFile(key), result === 'absent' ? {} : sending.setAside(key));
      sending.onRewrite(key, result);
      return false;
    }
  }
  return sending.isWanted();
}

/** Uploads a batch's files, and then its ops. Undefined if nothing was sent. */
export async function sendBatch(sending: Sending): Promise<OpBatchAnswer | undefined> {
  const { shotId, batch, api, files } = sending;
  const post = () => api.json<OpBatchAnswer>('POST', `/shots/${shotId}/ops`, batch);

  if (!(await uploadAll(sending, await files.unsentAmong(bitmapKeysNeededBy(batch.ops))))) return undefined;
  try {
    return await post();
  } catch (error) {
    const missing = error instanceof ProblemError ? error.problem.missingFiles : undefined;
    if (!missing) throw error;
    return (await uploadAll(sending, missing)) ? post() : undefined;
  }
}
