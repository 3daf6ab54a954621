import { z } from 'zod';

/** A setting that holds several values, with commas between them. */
export function commaList<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((list) => list.split(',').map((each) => each.trim()))
    .pipe(z.array(item));
}
