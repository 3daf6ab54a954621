import type { Brush } from '@pegbar/model';
import { imageFromPixels, SkiaBlend, TileMode, type SkiaApi } from '@pegbar/render';
import type { SkColorFilter, SkImage, SkShader } from '@shopify/react-native-skia';
import type { InkSampling } from '../ink.ts';
import { seededRandom } from '../seeded-random.ts';
import { imageShader } from './image-shader.ts';

const SIDE_PX = 160;
const SEED = 24;
/** At full grain: how steeply ink takes once it has caught, and how much is too little to catch. */
const CONTRAST_GAIN = 1.6;
const CATCH_THRESHOLD = 0.45;

/** A repeating sheet whose alpha is the height of the paper's tooth. It is the same for every stroke. */
export function makePaper(skia: SkiaApi): SkImage {
  const count = SIDE_PX * SIDE_PX;
  const noise = Float32Array.from({ length: count }, seededRandom(SEED));
  const data = new Uint8Array(4 * count);
  for (let n = 0; n < count; n++) {
    // Mixing in the neighbours clumps the noise into fibres a little larger than a pixel.
    const around =
      noise[(n + 1) % count]! + noise[(n + SIDE_PX) % count]! + noise[(n + SIDE_PX + 1) % count]!;
    const height = 0.5 + 0.7 * (noise[n]! - 0.5) + 0.3 * (around - 1.5);
    data[4 * n + 3] = 255 * Math.min(1, Math.max(0, height));
  }
  return imageFromPixels(skia, { width: SIDE_PX, height: SIDE_PX, data });
}

/**
 * Dry media on paper. Coverage is scaled by the tooth's height and then given more contrast, so a light touch
 * catches only the peaks and a heavy one fills the hollows. The paper is fixed to the canvas, as real paper is.
 * Each method disposes what it is given, and returns its replacement.
 */
export interface Grain {
  withTooth(coverage: SkShader, sampling: InkSampling): SkShader;
  withContrast(tint: SkColorFilter): SkColorFilter;
}

export function grainOf(skia: SkiaApi, paper: SkImage, { grain, grainSize }: Brush): Grain {
  return {
    withTooth(coverage, sampling) {
      const sheet = imageShader(skia, paper, {
        x: 0,
        y: 0,
        scale: grainSize,
        edges: TileMode.Repeat,
        sampling,
      });
      const floor = skia.Shader.MakeColor(Float32Array.of(0, 0, 0, 1 - grain));
      const tooth = skia.Shader.MakeBlend(SkiaBlend.SrcOver, floor, sheet);
      const caught = skia.Shader.MakeBlend(SkiaBlend.DstIn, coverage, tooth);
      for (const spent of [coverage, sheet, floor, tooth]) spent.dispose();
      return caught;
    },
    withContrast(tint) {
      const alphaRow = [0, 0, 0, 1 + CONTRAST_GAIN * grain, -CATCH_THRESHOLD * grain];
      const contrast = skia.ColorFilter.MakeMatrix([...Array<number>(15).fill(0), ...alphaRow]);
      const both = skia.ColorFilter.MakeCompose(tint, contrast);
      for (const spent of [tint, contrast]) spent.dispose();
      return both;
    },
  };
}
