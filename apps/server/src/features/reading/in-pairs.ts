import type { ReadOptions } from './read-options.ts';

/** Node has four threads for files and libvips, and saves need some of them. */
const AT_ONCE = 2;

/**
 * Works through items in their order, a few at a time. The first goes alone, since it may decide the shot's size.
 * If one fails, the rest are waited for, so that nothing still writes to the scratch folder.
 */
export async function inPairs<Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  total: number | undefined,
  { signal, onProgress }: Pick<ReadOptions, 'signal' | 'onProgress'>,
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  try {
    for await (const item of items) {
      signal.throwIfAborted();
      const result = work(item);
      result.catch(() => undefined);
      results.push(result);
      await results[Math.max(0, results.length - AT_ONCE)];
      onProgress?.(results.length, total && Math.max(total, results.length));
    }
    return await Promise.all(results);
  } finally {
    await Promise.allSettled(results);
  }
}
