import type { Brush } from '@pegbar/model';
import { drawToImage, imageFromPixels, rectOfSize, TileMode, type Graphics } from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import { seededRandom } from '../seeded-random.ts';
import { imageShader } from './image-shader.ts';

const SIDE_PX = 192;
const SEED = 24;
const BUDGET_BYTES = 1024 * 1024;
const MOST_SHEETS = Math.floor(BUDGET_BYTES / (4 * SIDE_PX * SIDE_PX));

/** Repeating sheets whose alpha is how well each pixel takes dry media. They are the same on every device. */
export class Paper {
  private readonly graphics: Graphics;
  private readonly sheets = new Map<string, SkImage>();

  constructor(graphics: Graphics) {
    this.graphics = graphics;
  }

  /** A later call may dispose the sheet, so make shaders from it at once. */
  sheetFor({ grain, grainSize }: Brush): SkImage {
    const name = `${grain} ${grainSize}`;
    const kept = this.sheets.get(name);
    if (kept) return kept;
    if (this.sheets.size === MOST_SHEETS) this.dispose();
    const sheet = makeSheet(this.graphics, grain, grainSize);
    this.sheets.set(name, sheet);
    return sheet;
  }

  dispose(): void {
    for (const sheet of this.sheets.values()) sheet.dispose();
    this.sheets.clear();
  }
}

function makeSheet(graphics: Graphics, depth: number, toothPx: number): SkImage {
  const { skia } = graphics;
  const side = Math.round(SIDE_PX / toothPx);
  const tooth = imageFromPixels(skia, { width: side, height: side, data: toothHeights(side, depth) });
  const scale = SIDE_PX / side;
  const shader = imageShader(skia, tooth, { x: 0, y: 0, scale, edges: TileMode.Repeat, sampling: 'pixels' });
  const paint = skia.Paint();
  paint.setShader(shader);
  const rect = rectOfSize({ width: SIDE_PX, height: SIDE_PX });
  const sheet = drawToImage(graphics, rect, (canvas) => canvas.drawPaint(paint));
  for (const spent of [paint, shader, tooth]) spent.dispose();
  return sheet;
}

function toothHeights(side: number, depth: number): Uint8Array {
  const count = side * side;
  const noise = Float32Array.from({ length: count }, seededRandom(SEED));
  const rgba = new Uint8Array(4 * count);
  for (let n = 0; n < count; n++) {
    // Mixing in the neighbours clumps the noise into fibres a little larger than a pixel.
    const around = noise[(n + 1) % count]! + noise[(n + side) % count]! + noise[(n + side + 1) % count]!;
    const hollow = 0.5 + 0.75 * (noise[n]! - 0.5) + 0.17 * (around - 1.5);
    rgba[4 * n + 3] = 255 * (1 - depth * Math.min(1, Math.max(0, hollow)));
  }
  return rgba;
}
