import { hash } from 'node:crypto';
import { releasePixels } from '../../frames/release.ts';
import type { Painters } from './painters.ts';
import type { Picture } from './picture.ts';
import { decodedBytes, ThreadFeed, type Wanted } from './thread-feed.ts';

const MB = 2 ** 20;
/** Neighbouring pictures share held drawings, so a thread is given a few in a row. */
const LONGEST_RUN = 3;
/** These two are filled with decoded frames, so larger frames get fewer threads and shorter runs. */
const ALL_THREADS_BYTES = 72 * MB;
const RUN_BYTES = 12 * MB;
/** A picture is kept if it comes again within this much of finished pictures, as a loop's do. */
const REPEAT_BYTES = 64 * MB;
const FARTHEST_REPEAT = 256;
/** About how large a finished picture is, beside its decoded frame. */
const SHARE_OF_FRAME = { png: 1 / 2, rgba: 1, yuv420p: 3 / 8, yuva444p10le: 2 };

/** A picture, which all the waiting items that show it share. */
interface Painting {
  readonly fingerprint: string;
  users: number;
  bytes?: Promise<Uint8Array>;
}

function paceFor({ within, size, encoding }: Picture, mostThreads: number) {
  const frameBytes = decodedBytes(within?.size ?? size);
  const fitting = (bytes: number, most: number) =>
    Math.max(1, Math.min(most, Math.floor(bytes / frameBytes)));
  const [threads, run] = [fitting(ALL_THREADS_BYTES, mostThreads), fitting(RUN_BYTES, LONGEST_RUN)];
  const drawnAhead = (threads + 1) * run;
  const seenAhead = Math.max(drawnAhead, fitting(REPEAT_BYTES / SHARE_OF_FRAME[encoding], FARTHEST_REPEAT));
  return { threads, run, drawnAhead, seenAhead };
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
  const paintings = new Map<string, Painting>();
  const waiting: { item: Item; painting: Painting }[] = [];
  let started = 0;

  function drawAhead(): void {
    const { threads, run, drawnAhead } = paceFor(waiting[0]!.item.picture, painters.count);
    for (const { item, painting } of waiting.slice(0, drawnAhead)) {
      if (painting.bytes) continue;
      const index = Math.floor(started++ / run) % threads;
      painting.bytes = (feeds[index] ??= new ThreadFeed(painters, index)).paint(item);
      // A failure is thrown in its turn, or dropped if an earlier one was.
      painting.bytes.catch(() => {});
    }
  }

  async function* giveAllBut(count: number) {
    while (waiting.length > count) {
      signal.throwIfAborted();
      drawAhead();
      const { item, painting } = waiting.shift()!;
      const bytes = await painting.bytes!;
      yield { ...item, bytes };
      if (--painting.users > 0) continue;
      paintings.delete(painting.fingerprint);
      releasePixels(bytes);
    }
  }

  for await (const item of items) {
    const fingerprint = hash('sha256', JSON.stringify(item.picture));
    const painting = paintings.get(fingerprint) ?? { fingerprint, users: 0 };
    paintings.set(fingerprint, painting);
    painting.users++;
    waiting.push({ item, painting });
    yield* giveAllBut(paceFor(item.picture, painters.count).seenAhead);
  }
  yield* giveAllBut(0);
}
