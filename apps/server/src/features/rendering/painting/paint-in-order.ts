import { hash } from 'node:crypto';
import { releasePixels } from '../../frames/release.ts';
import { THREADS_BESIDE_ENCODER, type Painters } from './painters.ts';
import type { Picture } from './picture.ts';
import { decodedBytes, ThreadFeed, type Wanted } from './thread-feed.ts';

const MB = 2 ** 20;
/** Neighbouring pictures share held drawings, so a thread is given several in a row. */
const LONGEST_RUN = 6;
/** These are filled with decoded frames, with the largest layer, and with finished pictures. */
const ROOM_FOR = { frames: 72 * MB, layers: 192 * MB, run: 9 * MB, finished: 130 * MB };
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

const fitting = (room: number, each: number, most: number) =>
  Math.max(1, Math.min(most, Math.floor(room / each)));

/** Larger frames and layers get fewer threads and shorter runs. */
function paceFor({ within, size, encoding }: Picture, count: number, largestLayerBytes: number) {
  const frameBytes = decodedBytes(within?.size ?? size);
  const finishedBytes = frameBytes * SHARE_OF_FRAME[encoding];
  const mostThreads = encoding === 'png' ? count : Math.min(count, THREADS_BESIDE_ENCODER);
  const threads = fitting(
    ROOM_FOR.frames,
    frameBytes,
    fitting(ROOM_FOR.layers, largestLayerBytes, mostThreads),
  );
  const run = fitting(ROOM_FOR.run, finishedBytes, LONGEST_RUN);
  const drawnAhead = fitting(ROOM_FOR.finished, finishedBytes, threads * run + 1);
  const seenAhead = Math.max(drawnAhead, fitting(REPEAT_BYTES, finishedBytes, FARTHEST_REPEAT));
  return { threads, run, drawnAhead, seenAhead };
}

/**
 * Gives each item's picture in turn, while drawing a few ahead on several threads. Memory does not depend on how
 * many there are: `bytes` lasts until the next is asked for. Only one of these may use the painters at a time.
 */
export async function* paintInOrder<Item extends Wanted>(
  items: AsyncIterable<Item> | Iterable<Item>,
  { painters, scratch, signal }: { painters: Painters; scratch: string; signal: AbortSignal },
): AsyncGenerator<Item & { readonly bytes: Uint8Array }> {
  const feeds: ThreadFeed[] = [];
  const paintings = new Map<string, Painting>();
  const waiting: { item: Item; painting: Painting }[] = [];
  let [started, largestLayerBytes] = [0, 0];
  const pace = ({ picture }: Item) => paceFor(picture, painters.count, largestLayerBytes);

  async function drawAhead(): Promise<void> {
    for (const { item, painting } of waiting.slice(0, pace(waiting[0]!.item).drawnAhead)) {
      if (painting.bytes) continue;
      const { threads, run } = pace(item);
      const index = Math.floor(started / run) % threads;
      const feed = (feeds[index] ??= new ThreadFeed(painters, scratch, index));
      painting.bytes = feed.paint(item);
      // A failure is thrown in its turn, or dropped if an earlier one was.
      painting.bytes.catch(() => {});
      // No second thread is given work before the size of the first picture's layers is known.
      if (started++ === 0) await feed.whenSent();
      largestLayerBytes = Math.max(largestLayerBytes, feed.largestLayerBytes);
    }
  }

  async function* giveAllBut(count: number) {
    while (waiting.length > count) {
      signal.throwIfAborted();
      await drawAhead();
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
    yield* giveAllBut(pace(item).seenAhead);
  }
  yield* giveAllBut(0);
}
