import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pLimit from 'p-limit';
import { EngineUnavailable } from '../errors.ts';
import { checkedFolder, checkedKey, isFileKey, type FileStore } from '../file-store.ts';
import type { S3Settings } from '../settings/cluster-settings.ts';

/** With retries. A removal must be over well before its claim is, or it could take a file that was sent again. */
const BRIEF_MS = 20_000;
const TRANSFER_MS = 120_000;
const REMOVED_AT_ONCE = 8;
const PUT_TRIES = 5;

interface Listing {
  readonly Contents?: readonly { readonly Key: string }[];
  readonly NextContinuationToken?: string;
}

const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });
const errorCodeIn = (body: Buffer) => (xml.parse(body) as { Error?: { Code?: string } }).Error?.Code;

/** It signs with the given keys, and looks for no others. The store must honour `If-None-Match` on a PUT. */
export function s3Store({ url, prefix, ...keys }: S3Settings): FileStore {
  const client = new AwsClient({ ...keys, service: 's3', retries: 2 });

  /** Gives the status and the body of a success, or of a refusal whose code is expected. */
  async function send(path: string, limitMs: number, init: RequestInit, expected: readonly string[] = []) {
    try {
      const signal = AbortSignal.timeout(limitMs);
      const response = await client.fetch(`${url}/${path}`, { ...init, signal, redirect: 'manual' });
      const body = Buffer.from(await response.arrayBuffer());
      const refusal = response.ok ? undefined : (errorCodeIn(body) ?? 'with no reason');
      if (refusal && !expected.includes(refusal))
        throw new Error(`it answered ${response.status} ${refusal}`);
      return { body, refusal };
    } catch (error) {
      throw new EngineUnavailable('S3', error);
    }
  }

  async function read(key: string): Promise<Buffer | undefined> {
    const { body, refusal } = await send(prefix + checkedKey(key), TRANSFER_MS, {}, ['NoSuchKey']);
    return refusal ? undefined : body;
  }

  async function remove(key: string): Promise<void> {
    await send(prefix + checkedKey(key), BRIEF_MS, { method: 'DELETE' }, ['NoSuchKey']);
  }

  async function* pagesIn(folder: string): AsyncGenerator<string[]> {
    const query = new URLSearchParams({ 'list-type': '2', prefix: `${prefix}${checkedFolder(folder)}/` });
    for (;;) {
      const { body } = await send(`?${query}`, BRIEF_MS, {});
      const page = (xml.parse(body) as { ListBucketResult: Listing }).ListBucketResult;
      yield (page.Contents ?? []).map(({ Key }) => Key.slice(prefix.length)).filter(isFileKey);
      if (!page.NextContinuationToken) return;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return {
    async putOnce(key, bytes) {
      const [path, body] = [prefix + checkedKey(key), bytes as Uint8Array<ArrayBuffer>];
      const sha256 = Buffer.from(await crypto.subtle.digest('SHA-256', body)).toString('hex');
      const put = { method: 'PUT', body, headers: { 'if-none-match': '*', 'x-amz-content-sha256': sha256 } };
      for (let tries = 0; tries < PUT_TRIES; tries++) {
        const lost = ['PreconditionFailed', 'ConditionalRequestConflict'];
        if (!(await send(path, TRANSFER_MS, put, lost)).refusal) return 'stored';
        const present = await read(key);
        if (present) return present.equals(bytes) ? 'stored' : 'conflict';
      }
      throw new EngineUnavailable('S3', new Error(`${key} can be neither written nor read`));
    },
    read,
    remove,
    async removeFolder(folder) {
      for await (const page of pagesIn(folder)) await pLimit(REMOVED_AT_ONCE).map(page, remove);
    },
    async *keysIn(folder) {
      for await (const page of pagesIn(folder)) yield* page;
    },
    ping: () => send('', BRIEF_MS, { method: 'HEAD' }).then(() => undefined),
  };
}
