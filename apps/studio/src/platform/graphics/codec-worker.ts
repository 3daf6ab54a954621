import { skiaCodec, type Codec, type Pixels, type SkiaApi } from '@pegbar/render';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { expose, transfer } from 'comlink';
import { CANVASKIT_URL } from './canvaskit-url';

const BUFFER_STEP_BYTES = 512 * 1024;

function serve(codec: Codec) {
  return {
    /** Answers in `spare` if the pixels fit there. */
    async decode(bytes: Uint8Array, spare: ArrayBuffer | undefined): Promise<Pixels> {
      const { width, height, data: decoded } = await codec.decode(bytes);
      const fits = spare && spare.byteLength >= decoded.length;
      const buffer = fits
        ? spare
        : new ArrayBuffer(Math.ceil(decoded.length / BUFFER_STEP_BYTES) * BUFFER_STEP_BYTES);
      const data = new Uint8Array(buffer, 0, decoded.length);
      data.set(decoded);
      // Frees it now, where the browser can. The collector would let hundreds of megabytes gather first.
      (decoded.buffer as { transfer?(length: number): unknown }).transfer?.(0);
      return transfer({ width, height, data }, [buffer]);
    },
    encodePng: (pixels: Pixels) => codec.encodePng(pixels),
  };
}

export type CodecWorker = ReturnType<typeof serve>;

function sayFailed(): void {
  // CanvasKit rejects a second promise for the same failure, which nobody can catch.
  self.addEventListener('unhandledrejection', (event) => event.preventDefault());
  self.postMessage('failed');
}

// The browser's own decoders colour-manage and round, so they would not give back the pixels that were saved.
CanvasKitInit({ locateFile: () => CANVASKIT_URL }).then((canvasKit) => {
  // The library ships two copies of its types, whose enums do not match each other.
  expose(serve(skiaCodec(JsiSkApi(canvasKit) as unknown as SkiaApi)));
  self.postMessage('ready');
}, sayFailed);
