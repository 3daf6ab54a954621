// The records of a zip whose files are stored as they are, as PKWARE's APPNOTE lays them out.

const FULL = { 2: 0xffff, 4: 0xffffffff };
const VERSION = { plain: 20, zip64: 45 };
const UTF8_NAMES = 0x800;

type Field = readonly [bytes: 2 | 4 | 8, value: number];

export interface StoredEntry {
  readonly name: Buffer;
  readonly sizeBytes: number;
  readonly crc: number;
  /** Of its local header. */
  readonly offset: number;
  readonly modified: Date;
}

/** A value too large for its field fills it, which sends a reader to the Zip64 field. */
function record(...fields: Field[]): Buffer {
  const buffer = Buffer.alloc(fields.reduce((sum, [bytes]) => sum + bytes, 0));
  let at = 0;
  for (const [bytes, value] of fields) {
    at =
      bytes === 8
        ? buffer.writeBigUInt64LE(BigInt(value), at)
        : buffer.writeUIntLE(Math.min(value, FULL[bytes]), at, bytes);
  }
  return buffer;
}

function zip64Extra(...values: number[]): Buffer {
  const large = values.filter((value) => value >= FULL[4]).map((value): Field => [8, value]);
  return large.length === 0 ? Buffer.alloc(0) : record([2, 1], [2, 8 * large.length], ...large);
}

function sharedFields({ name, sizeBytes, crc, modified: at }: StoredEntry, extra: Buffer): Field[] {
  return [
    [2, extra.length > 0 ? VERSION.zip64 : VERSION.plain],
    [2, UTF8_NAMES],
    [2, 0],
    [2, (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1)],
    [2, (Math.max(0, at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate()],
    [4, crc],
    [4, sizeBytes],
    [4, sizeBytes],
    [2, name.length],
    [2, extra.length],
  ];
}

/** Its length does not depend on the checksum. */
export function localHeader(entry: StoredEntry): Buffer {
  const extra = zip64Extra(entry.sizeBytes, entry.sizeBytes);
  return Buffer.concat([record([4, 0x04034b50], ...sharedFields(entry, extra)), entry.name, extra]);
}

function centralHeader(entry: StoredEntry): Buffer {
  const extra = zip64Extra(entry.sizeBytes, entry.sizeBytes, entry.offset);
  const [madeOnUnix, plainFile] = [(3 << 8) | VERSION.zip64, 0o100644 * 2 ** 16];
  const fields = sharedFields(entry, extra);
  const fixed = record(
    [4, 0x02014b50],
    [2, madeOnUnix],
    ...fields,
    [2, 0],
    [4, 0],
    [4, plainFile],
    [4, entry.offset],
  );
  return Buffer.concat([fixed, entry.name, extra]);
}

/** All that follows the last file, which ends at `offset`. */
export function directory(entries: readonly StoredEntry[], offset: number): Buffer {
  const headers = Buffer.concat(entries.map(centralHeader));
  const [count, size] = [entries.length, headers.length];
  const end = record([4, 0x06054b50], [4, 0], [2, count], [2, count], [4, size], [4, offset], [2, 0]);
  if (count < FULL[2] && offset + size < FULL[4]) return Buffer.concat([headers, end]);
  const totals = [count, count, size, offset].map((value): Field => [8, value]);
  const end64 = record([4, 0x06064b50], [8, 44], [2, VERSION.zip64], [2, VERSION.zip64], [8, 0], ...totals);
  const locator = record([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]);
  return Buffer.concat([headers, end64, locator, end]);
}
