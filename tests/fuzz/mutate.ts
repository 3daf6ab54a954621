import type { Random } from '@pegbar/model/testing';
import { unzipSync, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

const EDGE_WORDS = [
  0,
  1,
  0x7f,
  0x80,
  0xff,
  0x100,
  0x2000,
  0x2001,
  0x7fff,
  0xffff,
  2 ** 24,
  2 ** 31 - 1,
  2 ** 32 - 1,
];
const EDGE_NUMBERS = [
  '0',
  '-1',
  '1',
  '0.5',
  '241',
  '4097',
  '86400',
  '86401',
  '1e9',
  '-1e9',
  '1e308',
  '1e-300',
];
const EDGE_TEXTS = [
  '',
  ' ',
  '..',
  '../x.png',
  '/',
  '__proto__',
  'constructor',
  '\0',
  '\ud800',
  '線'.repeat(300),
];
const EDGE_VALUES: unknown[] = [null, true, [], {}, [[]], [null], ...EDGE_TEXTS];
const PNG_HEAD_BYTES = 8;

function withBytesChanged(file: Buffer, random: Random): Buffer {
  // Sizes and counts lie mostly at the start.
  const at = random.integer(0, Math.min(file.length, random.chance(0.5) ? 96 : Infinity));
  const span = random.integer(1, 32);
  const spliced = (put: Uint8Array, over: number) =>
    Buffer.concat([file.subarray(0, at), put, file.subarray(at + over)]);
  const word = Buffer.alloc(4);
  word.writeUInt32BE(random.pick(EDGE_WORDS)!);
  const from = random.integer(0, file.length);
  return random.pick([
    () => spliced(Buffer.of((file[at] ?? 0) ^ (1 << random.integer(0, 7))), 1),
    () => spliced(word.subarray(3), 1),
    () => spliced(word.subarray(2), 2),
    () => spliced(word, 4),
    () => spliced(word.swap32(), 4),
    () => spliced(file.subarray(from, from + span), 0),
    () => spliced(Buffer.alloc(0), span),
    () => file.subarray(0, from),
  ])();
}

/** Changes one number, quoted text or line, so that the rest still parses. */
function withWordChanged(text: string, random: Random): string {
  const [pattern, replace] = random.pick<[RegExp, (found: string) => string]>([
    [/-?\d+(\.\d+)?/g, () => random.pick(EDGE_NUMBERS)!],
    [/(?<==")[^"]*/g, () => random.pick([...EDGE_TEXTS, ...EDGE_NUMBERS])!],
    [/.+\n|<[^>]+>/g, (found) => found.repeat(random.pick([0, 2, 300]))],
  ]);
  const found = random.pick([...text.matchAll(pattern)]);
  if (!found) return text;
  return text.slice(0, found.index) + replace(found[0]) + text.slice(found.index + found[0].length);
}

function withValueChanged(json: string, random: Random): string {
  const root = JSON.parse(json) as object;
  const places: [Record<string, unknown>, string][] = [];
  (function visit(holder: Record<string, unknown>) {
    for (const [key, value] of Object.entries(holder)) {
      places.push([holder, key]);
      if (value && typeof value === 'object') visit(value as Record<string, unknown>);
    }
  })(root as Record<string, unknown>);
  const [holder, key] = random.pick(places) ?? [{}, ''];
  const value = holder[key];
  const [other, otherKey] = random.pick(places.filter((place) => place[1] === key)) ?? [{}, ''];
  holder[key] = random.pick([
    () => random.pick(EDGE_VALUES),
    () => (typeof value === 'string' ? random.pick(EDGE_TEXTS) : Number(random.pick(EDGE_NUMBERS))),
    () => (Array.isArray(value) ? [...value, ...value].reverse() : undefined),
    () => structuredClone(other[otherKey]),
  ])();
  return JSON.stringify(root);
}

/** A wrong checksum would stop the reader before it met the change. */
function withPngSumsMended(png: Buffer): Buffer {
  for (let at = PNG_HEAD_BYTES; at + 12 <= png.length;) {
    const end = at + 8 + png.readUInt32BE(at);
    if (end + 4 > png.length) break;
    png.writeUInt32BE(crc32(png.subarray(at + 4, end)), end);
    at = end + 4;
  }
  return png;
}

function withEntryChanged(zip: Buffer, random: Random): Buffer {
  const entries = unzipSync(zip);
  const names = Object.keys(entries);
  const indexes = names.filter((name) => /\.(json|xml|xdts)$/.test(name));
  const name = random.pick(random.chance(0.7) ? indexes : names) ?? names[0]!;
  if (random.chance(0.05)) Reflect.deleteProperty(entries, name);
  else entries[name] = mutated(Buffer.from(entries[name]!), random);
  return Buffer.from(zipSync(entries, { level: 0 }));
}

/** The file with a few faults, most of which reach past its outer checks. */
export function mutated(whole: Buffer, random: Random): Buffer {
  const text = whole.toString();
  const repeated = <Value>(change: (value: Value, random: Random) => Value, value: Value) =>
    random.list(1, 3, () => change).reduce((changed, each) => each(changed, random), value);
  if (random.chance(0.85)) {
    if (text.startsWith('PK')) return withEntryChanged(whole, random);
    if (text.startsWith('PNG', 1)) return withPngSumsMended(Buffer.from(repeated(withBytesChanged, whole)));
    const jsonAt = /^(exchangeDigitalTimeSheet.*\s+)?(?=[{[])/.exec(text)?.[0].length;
    if (jsonAt !== undefined)
      return Buffer.from(text.slice(0, jsonAt) + repeated(withValueChanged, text.slice(jsonAt)));
    if (!/[\0\ufffd]/.test(text)) return Buffer.from(repeated(withWordChanged, text));
  }
  return repeated(withBytesChanged, whole);
}
