import { dataOf, type Graphics } from '@pegbar/render';
import { Skia, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

// Two threads, so that saving a large layer never holds up the drawings that playback is waiting for.
const decoder = createWorkletRuntime({ name: 'pegbar-decode' });
const encoder = createWorkletRuntime({ name: 'pegbar-encode' });

/** Skia decodes lazily, which would happen on the UI thread. This makes it decode now. */
function decodeNow(image: SkImage): SkImage | null {
  'worklet';
  return image.makeNonTextureImage();
}

function encode(image: SkImage): Uint8Array {
  'worklet';
  return image.encodeToBytes();
}

export const graphics: Graphics = {
  skia: Skia,
  makeSurface(width, height) {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error(`There is no memory for a ${width}x${height} surface.`);
    return surface;
  },
  async decodeImage(bytes) {
    const data = dataOf(Skia, bytes);
    const lazy = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    const image = lazy && (await runOnRuntimeAsync(decoder, decodeNow, lazy).finally(() => lazy.dispose()));
    if (!image) throw new Error('The file is not an image that can be read.');
    return image;
  },
  async encodePng(image) {
    // A second handle on the same pixels, which outlives the caller's.
    const own = image.makeNonTextureImage();
    if (!own) throw new Error('The image could not be read.');
    return runOnRuntimeAsync(encoder, encode, own).finally(() => own.dispose());
  },
};
