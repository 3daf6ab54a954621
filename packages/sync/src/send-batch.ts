import {
  bitmapKeysNeededBy,
  NO_PICTURE,
  nextBitmapKey,
  parseBitmapKey,
  together,
  type Op,
  type OpBatch,
  type OpBatchAnswer,
} from '@pegbar/model';
import type { BitmapFiles } from './bitmap-files.ts';
import type { Outbox } from './outbox.ts';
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
  /** The outbox's ops were rewritten because of this file. */
  readonly onRewrite: (key: string, cause: 'absent' | 'taken') => void;
}

const UPLOADS_AT_ONCE = 4;

function withKeyReplaced(op: Op, key: string, newKey: string | null): Op {
  return JSON.parse(JSON.stringify(op).replaceAll(JSON.stringify(key), JSON.stringify(newKey))) as Op;
}

/** The server has other pixels under this key: two devices drew the same random step. */
async function pickAnotherKey({ outbox, files, random }: Sending, key: string): Promise<void> {
  const { filmId, layerId } = parseBitmapKey(key)!;
  const newKey = nextBitmapKey(filmId, layerId, { ...NO_PICTURE, bitmapKey: key }, random());
  await outbox.rewrite((op) => withKeyReplaced(op, key, newKey), await files.renaming(key, newKey));
}

/** No one has the file, so the ops go without it, and leave the pixels that the layer had. */
function giveUpFile({ outbox }: Sending, key: string): Promise<void> {
  const withoutFile = (op: Op): Op => {
    if (op.type === 'together') return together(op.steps.map(withoutFile));
    if (op.type === 'setBitmap') return op.picture.bitmapKey === key ? together([]) : op;
    return withKeyReplaced(op, key, null);
  };
  return outbox.rewrite(withoutFile);
}

/** False if the batch must be read again, as when the outbox had to be rewritten. */
async function uploadAll(sending: Sending, keys: readonly string[]): Promise<boolean> {
  const { files, encode } = sending;
  for (let i = 0; i < keys.length; i += UPLOADS_AT_ONCE) {
    if (!sending.isWanted()) return false;
    const some = keys.slice(i, i + UPLOADS_AT_ONCE);
    const results = await Promise.all(
      some.map((key) => files.settle(key, encode).then(() => files.upload(key, some.length))),
    );
    if (!sending.isWanted()) return false;
    for (const [at, result] of results.entries()) {
      if (result === 'sent') continue;
      await (result === 'taken' ? pickAnotherKey : giveUpFile)(sending, some[at]!);
      sending.onRewrite(some[at]!, result);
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
