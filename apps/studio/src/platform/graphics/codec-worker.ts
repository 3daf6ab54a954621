import { skiaCodec, type SkiaApi } from '@pegbar/render';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { expose, transfer } from 'comlink';

// The browser's own decoders colour-manage and round, so they would not give back the pixels that were saved.
CanvasKitInit({ locateFile: () => '/canvaskit.wasm' }).then((canvasKit) => {
  // The library ships two copies of its types, whose enums do not match each other.
  const codec = skiaCodec(JsiSkApi(canvasKit) as unknown as SkiaApi);
  expose({
    async decode(bytes) {
      const pixels = await codec.decode(bytes);
      return transfer(pixels, [pixels.data.buffer]);
    },
    encodePng: (pixels) => codec.encodePng(pixels),
  } satisfies typeof codec);
  self.postMessage('ready');
}, reportError);
