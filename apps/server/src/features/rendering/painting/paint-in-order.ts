import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { releasePixels } from '../../frames/release.ts';
import type { Painters } from './painters.ts';
import { decodedBytes, ThreadFeed, type Wanted } from './thread-feed.ts';

const MB = 2 ** 20;
/** Neighbouring pictures share held drawings, so a thread is given a few in a row. */
const LONGEST_RUN = 3;
/** These two are filled with decoded frames, so larger frames get fewer threads and shorter runs. */
const ALL_THREADS_BYTES = 128 * MB;
const RUN_BYTES = 12 * MB;
/** Finished pictures are kept for a loop's repeats. */
const REMEMBERED_BYTES = 48 * MB;
const LEAST_REMEMBERED_BYTES = MB / 16;
/** About how large a finished picture is, beside its decoded frame. */
const SHARE_OF_FRAME = { png: 1 / 2, rgba: 1, yuv420p: 3 / 8, yuva444p10le: 2 };

/** A picture that is being drawn, or is finished. Its memory is given back as soon as its last user has left. */
class Painting {
  readonly bytes: Promise<Uint8Array>;
  #users = 0;

  constructor(bytes: Promise<Uint8Array>) {
    this.bytes = bytes;
    // A failure is thrown in its turn, or dropped if an earlier one was.
    bytes.catch(() => {});
  }

  use(): this {
    this.#users++;
    return this;
  }

  leave(): void {
    if (--this.#users === 0) this.bytes.then(releasePixels, () => {});
  }
}

/**
 * Gives each item's picture in turn, while drawing a few ahead on several threads. Memory does not depend on how
 * many there are: `bytes` lasts until the next is asked for. Only one of these may use the painters at a time.
 */
export async function* paintInOrder<Item extends Wanted>(
  items: AsyncIterable<Item> | Iterable<Item>,
  { painters, signal }: { painters: Painters; signal: AbortSignal },
): AsyncGenerator<Item & { readonly bytes: Uint8Array }> {
  const feeds: ThreadFeed[] = [];
  const remembered = new LRUCache<string, Painting>({
    maxSize: REMEMBERED_BYTES,
    dispose: (old) => old.leave(),
  });
  const ahead: { item: Item; painting: Painting }[] = [];
  let drawn = 0;

  async function* giveAllBut(count: number) {
    while (ahead.length > count) {
      const { item, painting } = ahead.shift()!;
      const bytes = await painting.bytes;
      signal.throwIfAborted();
      yield { ...item, bytes };
      painting.leave();
    }
  }

  for await (const item of items) {
    signal.throwIfAborted();
    const { picture } = item;
    const frameBytes = decodedBytes(picture.within?.size ?? picture.size);
    const fitting = (bytes: number, most: number) =>
      Math.max(1, Math.min(most, Math.floor(bytes / frameBytes)));
    const [threads, run] = [fitting(ALL_THREADS_BYTES, painters.count), fitting(RUN_BYTES, LONGEST_RUN)];
    const fingerprint = hash('sha256', JSON.stringify(picture));
    let painting = remembered.get(fingerprint);
    if (!painting) {
      const index = Math.floor(drawn++ / run) % threads;
      painting = new Painting((feeds[index] ??= new ThreadFeed(painters, index)).paint(item));
      const size = Math.max(LEAST_REMEMBERED_BYTES, Math.ceil(frameBytes * SHARE_OF_FRAME[picture.encoding]));
      if (size <= REMEMBERED_BYTES) remembered.set(fingerprint, painting.use(), { size });
    }
    ahead.push({ item, painting: painting.use() });
    yield* giveAllBut((threads + 1) * run);
  }
  yield* giveAllBut(0);
  remembered.clear();
}
