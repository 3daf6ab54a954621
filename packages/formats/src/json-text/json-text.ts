import { z } from 'zod';
import { MOST_LAYERS, TOO_MANY_LAYERS } from '../holds/index.ts';
import { FormatError } from '../shot-document.ts';

/** A layer is an object, and its transform a list. */
const MOST_OBJECTS_AND_LISTS = 2 * MOST_LAYERS;

/** Drops a byte order mark, by which Windows also marks UTF-16. */
export function decodeText(bytes: Uint8Array): string {
  const mark = (bytes[0] ?? 0) * 256 + (bytes[1] ?? 0);
  return new TextDecoder(mark === 0xfffe ? 'utf-16le' : mark === 0xfeff ? 'utf-16be' : 'utf-8').decode(bytes);
}

/** An object whose fields may be spelled in any letter case. Unknown ones are ignored, and null counts as absent. */
export function anyCaseObject<Shape extends z.ZodRawShape>(shape: Shape) {
  const spellings = new Map(Object.keys(shape).map((field) => [field.toLowerCase(), field]));
  return z.preprocess((value) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    const known: Record<string, unknown> = {};
    for (const [field, each] of Object.entries(value)) {
      const spelling = spellings.get(field.toLowerCase());
      if (spelling !== undefined && each !== null) known[spelling] = each;
    }
    return known;
  }, z.object(shape));
}

/** For a choice among words in lower case. */
export function anyCaseWord<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? value.trim().toLowerCase() : value), schema);
}

/** Empty if absent. It stops at its first mistake, since a million of them would fill the memory. */
export function listOf<Item extends z.ZodType>(item: Item) {
  return z
    .array(z.unknown())
    .transform((values, context) => {
      const items: z.output<Item>[] = [];
      for (const value of values) {
        const result = item.safeParse(value);
        if (!result.success) {
          const { path, message } = result.error.issues[0]!;
          context.addIssue({ code: 'custom', message, path: [items.length, ...path] });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    })
    .prefault([]);
}

/** The objects and lists that one import's JSON may still have. A few megabytes of them can take gigabytes. */
export const jsonAllowance = () => ({ left: MOST_OBJECTS_AND_LISTS });

export function parseJson(text: string, fileName: string, allowance = jsonAllowance()): unknown {
  for (const _ of text.matchAll(/[{[]/g)) {
    if (--allowance.left < 0) throw new FormatError(TOO_MANY_LAYERS);
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    const line = /\(line (\d+)/.exec(String(cause))?.[1];
    throw new FormatError(`${fileName} is cut short or not valid JSON${line ? `, at line ${line}` : ''}.`, {
      cause,
    });
  }
}

/** Refuses with the first flaw, and its place: "sequences[0].drawings[3].holdFrames". */
export function parseWith<Schema extends z.ZodType>(
  schema: Schema,
  json: unknown,
  fileName: string,
): z.output<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const place = path.length > 0 ? `, at ${z.core.toDotPath(path)}` : '';
  throw new FormatError(`${fileName} has a mistake${place}: ${message.replace(/\.?$/, '.')}`);
}
