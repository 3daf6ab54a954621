import { FilterMode, MipmapMode, type Point, type SkiaApi, type TileMode } from '@pegbar/render';
import type { SkImage, SkShader } from '@shopify/react-native-skia';
import type { InkSampling } from '../ink.ts';

interface Placement extends Point {
  readonly scale: number;
  readonly edges: (typeof TileMode)[keyof typeof TileMode];
  readonly sampling: InkSampling;
}

/** An image placed on the canvas. One that is enlarged is always smoothed, since its pixels are not the canvas's. */
export function imageShader(
  skia: SkiaApi,
  image: SkImage,
  { x, y, scale, edges, sampling }: Placement,
): SkShader {
  const matrix = skia.Matrix([scale, 0, x, 0, scale, y, 0, 0, 1]);
  const shader = image.makeShaderOptions(
    edges,
    edges,
    sampling === 'smooth' || scale !== 1 ? FilterMode.Linear : FilterMode.Nearest,
    sampling === 'smooth' ? MipmapMode.Linear : MipmapMode.None,
    matrix,
  );
  matrix.dispose();
  return shader;
}
