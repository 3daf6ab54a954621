import { orderAt, type Ordered, type Place } from '@pegbar/model';

/** Halves the gap each time: keys that are chosen one after another grow by a character every few drawings. */
function ordersBetween(lower: Ordered | undefined, upper: Ordered | undefined, count: number): string[] {
  if (count === 0) return [];
  const ends = [lower, upper].filter((end) => end !== undefined);
  const order = orderAt(ends, { after: lower?.id ?? null });
  const middle = { id: order, order };
  const before = count >> 1;
  return [
    ...ordersBetween(lower, middle, before),
    order,
    ...ordersBetween(middle, upper, count - before - 1),
  ];
}

/** Places that put `ids` in a row, in the gap before `siblings[index]`. */
export function placesAt(siblings: readonly Ordered[], index: number, ids: readonly string[]): Place[] {
  const lower = siblings[index - 1];
  return ordersBetween(lower, siblings[index], ids.length).map((order, i) => ({
    after: ids[i - 1] ?? lower?.id ?? null,
    order,
  }));
}
