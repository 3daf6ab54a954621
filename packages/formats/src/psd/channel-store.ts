import type { Layer } from 'ag-psd';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { FormatError } from '../shot-document.ts';

// ag-psd builds a whole file in memory. So it is given a ticket in place of each channel's pixels, which wait on disk
// and take the tickets' places as the file is written.

const TICKET_BYTES = 8;
const COMPRESSION_BYTES = 2;
const HEADER_BYTES = 26;
const RECTANGLE_BYTES = 16;
/** The signature, mode, opacity, clipping, flags and filler. */
const BLENDING_BYTES = 12;
const MOST_BYTES = 2 ** 31;
const COPIED_BYTES = 2 ** 20;

/** Where the layers' section starts, each channel's length stands, and the channels start. */
function placesIn(psd: Buffer) {
  const after = (at: number) => at + 4 + psd.readUInt32BE(at);
  const sectionAt = after(after(HEADER_BYTES));
  const lengthsAt: number[] = [];
  let at = sectionAt + 10;
  for (let layers = Math.abs(psd.readInt16BE(at - 2)); layers > 0; layers--) {
    let channels = psd.readUInt16BE(at + RECTANGLE_BYTES);
    for (at += RECTANGLE_BYTES + 2; channels > 0; channels--, at += 6) lengthsAt.push(at + 2);
    at = after(at + BLENDING_BYTES);
  }
  return { sectionAt, lengthsAt, channelsAt: at, layersEnd: after(sectionAt + 4) };
}

export class ChannelStore {
  readonly #path: string;
  readonly #file: FileHandle;
  #storedBytes = 0;

  private constructor(path: string, file: FileHandle) {
    this.#path = path;
    this.#file = file;
  }

  static async at(path: string): Promise<ChannelStore> {
    return new ChannelStore(path, await open(path, 'w+'));
  }

  /** Swaps a packed layer's channels for tickets. */
  async take(layer: Layer): Promise<Layer> {
    for (const channel of layer.rawData?.channels ?? []) {
      if (!channel.data?.length) continue;
      const ticket = Buffer.alloc(TICKET_BYTES);
      ticket.writeUInt32BE(this.#storedBytes, 0);
      ticket.writeUInt32BE(channel.data.length, 4);
      if ((this.#storedBytes += channel.data.length) > MOST_BYTES) {
        throw new FormatError('These layers are more than the 2 GB that a PSD holds. Use OpenRaster.');
      }
      await this.#file.appendFile(channel.data);
      channel.data = ticket;
    }
    return layer;
  }

  async write(file: Uint8Array, path: string, signal?: AbortSignal): Promise<void> {
    const psd = Buffer.from(file.buffer, file.byteOffset, file.length);
    const { sectionAt, lengthsAt, channelsAt, layersEnd } = placesIn(psd);
    const parts: (Buffer | { start: number; length: number })[] = [psd.subarray(0, channelsAt)];
    let [at, end] = [channelsAt, channelsAt];
    for (const lengthAt of lengthsAt) {
      const channel = psd.subarray(at, (at += psd.readUInt32BE(lengthAt)));
      const ticket = channel.subarray(COMPRESSION_BYTES);
      const [start, length] = ticket.length > 0 ? [ticket.readUInt32BE(0), ticket.readUInt32BE(4)] : [0, 0];
      parts.push(channel.subarray(0, COMPRESSION_BYTES), { start, length });
      psd.writeUInt32BE(COMPRESSION_BYTES + length, lengthAt);
      end += COMPRESSION_BYTES + length;
    }
    // The layers are padded to four bytes, so they grow by a multiple of that.
    const growth = 4 * Math.ceil((end - layersEnd) / 4);
    for (const lengthAt of [sectionAt, sectionAt + 4]) {
      psd.writeUInt32BE(psd.readUInt32BE(lengthAt) + growth, lengthAt);
    }
    parts.push(Buffer.alloc(layersEnd + growth - end), psd.subarray(layersEnd));
    await writeFile(path, this.#bytesOf(parts), { signal });
  }

  async close(): Promise<void> {
    await this.#file.close();
    await rm(this.#path);
  }

  async *#bytesOf(parts: readonly (Buffer | { start: number; length: number })[]) {
    const buffer = Buffer.alloc(COPIED_BYTES);
    for (const part of parts) {
      if (Buffer.isBuffer(part)) yield part;
      else {
        for (let done = 0; done < part.length; done += COPIED_BYTES) {
          const length = Math.min(COPIED_BYTES, part.length - done);
          await this.#file.read(buffer, 0, length, part.start + done);
          yield buffer.subarray(0, length);
        }
      }
    }
  }
}
