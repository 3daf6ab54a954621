import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { z } from 'zod';
import { idSchema } from './fields.ts';

export interface Ordered {
  readonly id: string;
  /** A fractional key: siblings sort by it, so that a move rewrites one record. */
  readonly order: string;
}

function isOrderKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    generateKeyBetween(null, key);
    return /^[0-9A-Za-z]+$/.test(key);
  } catch {
    return false;
  }
}

export const orderSchema = z.string().max(4_096).refine(isOrderKey, 'Use a fractional index key, or none.');

/**
 * Directly after a sibling, or first if `after` is null. `order` is the key that the author's device chose:
 * it is kept while it still fits, and decides the place if that sibling is gone.
 */
export const placeSchema = z.object({ after: idSchema.nullable(), order: orderSchema.optional() });
export type Place = z.infer<typeof placeSchema>;

/** Compares code units, as the keys require; a database's collation may not. */
export function byOrder(a: Ordered, b: Ordered): number {
  if (a.order !== b.order) return a.order < b.order ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** The key for a place among sorted siblings. */
export function orderAt(siblings: readonly Ordered[], { after, order }: Place): string {
  let index = after === null ? 0 : siblings.findIndex(({ id }) => id === after) + 1;
  if (after !== null && index === 0) {
    index = order === undefined ? siblings.length : siblings.filter((each) => each.order <= order).length;
  }
  const lower = siblings[index - 1]?.order ?? null;
  const upper = siblings[index]?.order ?? null;
  const fits = order !== undefined && (lower === null || lower < order) && (upper === null || order < upper);
  return fits ? order : generateKeyBetween(lower, upper);
}

export function placeAfter(siblings: readonly Ordered[], after: string | null): Place {
  return { after, order: orderAt(siblings, { after }) };
}

export function placeLast(siblings: readonly Ordered[]): Place {
  return placeAfter(siblings, siblings.at(-1)?.id ?? null);
}

/** The place that puts `item` back where it is now. */
export function placeOf(siblings: readonly Ordered[], item: Ordered): Place {
  return { after: siblings[siblings.indexOf(item) - 1]?.id ?? null, order: item.order };
}

export function withInserted<T extends Ordered>(sorted: readonly T[], item: T): T[] {
  const next = sorted.findIndex((each) => byOrder(item, each) < 0);
  const list = sorted.slice();
  list.splice(next < 0 ? list.length : next, 0, item);
  return list;
}

/** Sorts by the items' own keys if all have one; otherwise keeps the list's order and gives it new keys. */
export function withOrders<T extends { readonly id: string; readonly order?: string | undefined }>(
  items: readonly T[],
): (T & Ordered)[] {
  if (items.every((item): item is T & Ordered => item.order !== undefined)) return [...items].sort(byOrder);
  const keys = generateNKeysBetween(null, null, items.length);
  return items.map((item, i) => ({ ...item, order: keys[i]! }));
}

export function hasDistinctOrders(sorted: readonly Ordered[]): boolean {
  return sorted.every((item, i) => item.order !== sorted[i - 1]?.order);
}
