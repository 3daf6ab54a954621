import { canvasKitGraphics, type Graphics } from '@pegbar/render';
import { Skia } from '@shopify/react-native-skia';
import { transfer, wrap, type Remote } from 'comlink';
import type { CodecWorker } from './codec-worker';

let started: Promise<{ codec: Remote<CodecWorker> }> | undefined;

/** A worker that could not start, with no connection say, is started again by the next call. */
function startWorker(): Promise<{ codec: Remote<CodecWorker> }> {
  started ??= new Promise((resolve, reject) => {
    // Metro bundles a worker that is named in exactly this way.
    const worker = new Worker(new URL('./codec-worker', window.location.href));
    function fail(): void {
      worker.terminate();
      started = undefined;
      reject(new Error('Part of Pegbar has not loaded. Check the connection.'));
    }
    worker.addEventListener('error', fail);
    worker.addEventListener(
      'message',
      ({ data }) => (data === 'ready' ? resolve({ codec: wrap<CodecWorker>(worker) }) : fail()),
      { once: true },
    );
  });
  return started;
}

// Early, while the server is in reach. Whoever needs the worker hears of a failure.
startWorker().catch(() => undefined);

// Playback decodes tens of megabytes a second. In new buffers, they would pile up until a full collection.
const spareBuffers: ArrayBuffer[] = [];
const MOST_SPARE_BUFFERS = 24;
const LARGEST_SPARE_BYTES = 4 * 1024 * 1024;

export const graphics: Graphics = canvasKitGraphics(CanvasKit, Skia, {
  async decode(bytes) {
    const { codec } = await startWorker();
    const spare = spareBuffers.pop();
    return codec.decode(bytes, spare && transfer(spare, [spare]));
  },
  recycle({ data: { buffer } }) {
    const isWorthKeeping =
      spareBuffers.length < MOST_SPARE_BUFFERS && buffer.byteLength <= LARGEST_SPARE_BYTES;
    if (isWorthKeeping) spareBuffers.push(buffer as ArrayBuffer);
  },
  encodePng: async (pixels) => (await startWorker()).codec.encodePng(transfer(pixels, [pixels.data.buffer])),
});
