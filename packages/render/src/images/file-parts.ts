/** A named part of a file: a PNG's or WebP's chunk, or a JPEG's segment. */
export interface FilePart {
  readonly name: string;
  readonly data: Uint8Array;
}

export function viewOf({ buffer, byteOffset, length }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, length);
}

export function textAt(bytes: Uint8Array, start: number, length = 4): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Those before the pixels. */
export function* pngChunks(png: Uint8Array): Generator<FilePart> {
  for (let at = 8; at + 8 <= png.length && textAt(png, at + 4) !== 'IDAT';) {
    const end = at + 8 + viewOf(png).getUint32(at);
    yield { name: textAt(png, at + 4), data: png.subarray(at + 8, end) };
    at = end + 4;
  }
}

export function* webpChunks(webp: Uint8Array): Generator<FilePart> {
  for (let at = 12; at + 8 <= webp.length;) {
    const end = at + 8 + viewOf(webp).getUint32(at + 4, true);
    yield { name: textAt(webp, at), data: webp.subarray(at + 8, end) };
    at = end + (end % 2);
  }
}

const START_OF_SCAN = 0xda;

/** Those before the pixels, each named by its marker in hexadecimal. */
export function* jpegSegments(jpeg: Uint8Array): Generator<FilePart> {
  for (let at = 2; at + 4 <= jpeg.length && jpeg[at + 1] !== START_OF_SCAN;) {
    const end = at + 2 + viewOf(jpeg).getUint16(at + 2);
    yield { name: jpeg[at + 1]!.toString(16), data: jpeg.subarray(at + 4, end) };
    at = end;
  }
}
