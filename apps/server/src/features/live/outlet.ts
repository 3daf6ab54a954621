import type { Writable } from 'node:stream';

/** With this much unsent, a viewer gets no more previews. */
const SLOW_FROM_BYTES = 64 * 1024;
/** With this much, it gets nothing until it has read it all. */
const STALLED_FROM_BYTES = 512 * 1024;

const WHOLE_TEXT_FRAME = 0x81;

/**
 * A message as the bytes that go on the wire (RFC 6455, 5.2). A server's frames are not masked, so one buffer serves
 * every viewer, where `ws` would frame and write the message anew for each.
 */
export function frameOf(text: string): Buffer {
  const length = Buffer.byteLength(text);
  const start = length < 126 ? 2 : length < 2 ** 16 ? 4 : 10;
  const frame = Buffer.allocUnsafe(start + length);
  frame[0] = WHOLE_TEXT_FRAME;
  frame[1] = start === 2 ? length : start === 4 ? 126 : 127;
  if (start === 4) frame.writeUInt16BE(length, 2);
  if (start === 10) frame.writeBigUInt64BE(BigInt(length), 2);
  frame.write(text, start);
  return frame;
}

/** The way out to one socket. It never holds much, however slowly the other end reads. */
export class Outlet {
  readonly #stream: Writable;
  readonly #isOpen: () => boolean;
  #greeting: (() => readonly string[]) | undefined;
  #isStalled = false;

  /** `stream` is the connection under a WebSocket without compression, which itself writes only whole frames. */
  constructor(stream: Writable, isOpen: () => boolean) {
    this.#stream = stream;
    this.#isOpen = isOpen;
  }

  get isSlow(): boolean {
    return this.#stream.writableLength >= SLOW_FROM_BYTES;
  }

  /** Nothing is sent before this. The greeting is sent again after a stall, so it must let a device catch up. */
  start(greeting: () => readonly string[]): void {
    this.#greeting = greeting;
    this.#isStalled = false;
    this.write(Buffer.concat(greeting().map(frameOf)));
  }

  write(frames: Buffer): void {
    const greeting = this.#greeting;
    if (!greeting || this.#isStalled || frames.length === 0 || !this.#isOpen()) return;
    if (this.#stream.writableLength < STALLED_FROM_BYTES) return void this.#stream.write(frames);
    this.#isStalled = true;
    this.#stream.once('drain', () => this.start(greeting));
  }
}
