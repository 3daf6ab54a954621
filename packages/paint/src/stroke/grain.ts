import { SkiaBlend, TileMode, type SkiaApi } from '@pegbar/render';
import type { SkColorFilter, SkImage, SkShader } from '@shopify/react-native-skia';
import type { InkSampling } from '../ink.ts';
import { imageShader } from './image-shader.ts';

/** At full grain: how steeply ink takes once it has caught, and how much is too little to catch. */
const CONTRAST_GAIN = 1.6;
const CATCH_THRESHOLD = 0.45;

/**
 * Dry media on paper. Coverage is scaled by the tooth's height and then given more contrast, so a light touch
 * catches only the peaks and a heavy one fills the hollows. The paper is fixed to the canvas, as real paper is.
 */
export interface Grain {
  /** Disposes `coverage`, and returns its replacement. */
  withTooth(coverage: SkShader, sampling: InkSampling): SkShader;
  /** Disposes `tint`, and returns its replacement. */
  withContrast(tint: SkColorFilter): SkColorFilter;
  dispose(): void;
}

export function grainOf(skia: SkiaApi, sheet: SkImage, depth: number): Grain {
  const placement = { x: 0, y: 0, scale: 1, edges: TileMode.Repeat };
  const tooth = {
    smooth: imageShader(skia, sheet, { ...placement, sampling: 'smooth' }),
    pixels: imageShader(skia, sheet, { ...placement, sampling: 'pixels' }),
  };
  return {
    withTooth(coverage, sampling) {
      const caught = skia.Shader.MakeBlend(SkiaBlend.DstIn, coverage, tooth[sampling]);
      coverage.dispose();
      return caught;
    },
    withContrast(tint) {
      const alphaRow = [0, 0, 0, 1 + CONTRAST_GAIN * depth, -CATCH_THRESHOLD * depth];
      const contrast = skia.ColorFilter.MakeMatrix([...Array<number>(15).fill(0), ...alphaRow]);
      const both = skia.ColorFilter.MakeCompose(tint, contrast);
      tint.dispose();
      contrast.dispose();
      return both;
    },
    dispose() {
      tooth.smooth.dispose();
      tooth.pixels.dispose();
    },
  };
}
