import { canvasKitGraphics, type Codec, type Graphics } from '@pegbar/render';
import { Skia } from '@shopify/react-native-skia';
import { transfer, wrap, type Remote } from 'comlink';

let started: Promise<{ codec: Remote<Codec> }> | undefined;

/** A worker that could not start, with no connection say, is started again by the next call. */
function startWorker(): Promise<{ codec: Remote<Codec> }> {
  started ??= new Promise((resolve, reject) => {
    // Metro bundles a worker that is named in exactly this way.
    const worker = new Worker(new URL('./codec-worker', window.location.href));
    worker.addEventListener('message', () => resolve({ codec: wrap<Codec>(worker) }), { once: true });
    worker.addEventListener('error', () => {
      worker.terminate();
      started = undefined;
      reject(new Error('Part of Pegbar has not loaded. Check the connection.'));
    });
  });
  return started;
}

// Early, while the server is in reach. Whoever needs the worker hears of a failure.
startWorker().catch(() => undefined);

export const graphics: Graphics = canvasKitGraphics(CanvasKit, Skia, {
  decode: async (bytes) => (await startWorker()).codec.decode(bytes),
  encodePng: async (pixels) => (await startWorker()).codec.encodePng(transfer(pixels, [pixels.data.buffer])),
});
