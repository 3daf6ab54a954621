import { shiftedBy, unionOf, type Pixels, type Point, type Rect } from '@pegbar/render';
import type { InkColor } from '../stroke/stroke-style.ts';
import { Ground, LEAST_SHARE } from './ground.ts';
import { RegionFinder, toleranceLevelsOf, type FillRules, type Region } from './region-finder.ts';
import { rgbaOf, rgbaOfHex, shifted, type Rgba } from './rgba.ts';

/** All of one size. */
export interface FillPictures {
  /** Where the lines are. */
  readonly source: Pixels;
  /** The layer that is filled. */
  readonly layer: Pixels;
  /** What lies below the layer, where that is part of the source. The fill does not grow over it. */
  readonly beneath?: Pixels | undefined;
  /** Where their top left lies, if not at the canvas's. */
  readonly origin?: Point;
}

export interface FillStyle extends FillRules {
  readonly color: InkColor;
  readonly isAlphaLocked: boolean;
  /** Whether the layer's blend mode lets what is beneath show through. */
  readonly isBlended: boolean;
}

/**
 * Works out a layer's pixels with some regions filled. It uses no Skia. At a line on the layer itself, the
 * colour takes the place of just what showed through, so the line keeps its soft edge and no fringe is left.
 */
export class Fill {
  /** Around all that has changed. */
  bounds: Rect | undefined;
  /** Whether the layer had paint in any of the regions. */
  hasMetPaint = false;

  private readonly pictures: FillPictures;
  private readonly origin: Point;
  private readonly style: FillStyle;
  private readonly paint: Rgba;
  private readonly before: Int32Array;
  private readonly after: Int32Array;
  /** How much of each pixel is filled, up to 255, so that regions which overlap do not add up. */
  private readonly filled: Uint8Array;
  private finder: RegionFinder | undefined;

  constructor(pictures: FillPictures, style: FillStyle) {
    this.pictures = pictures;
    this.origin = pictures.origin ?? { x: 0, y: 0 };
    this.style = style;
    this.paint = rgbaOfHex(style.color.hex);
    this.before = rgbaOf(pictures.layer);
    this.after = this.before.slice();
    this.filled = new Uint8Array(this.before.length);
  }

  /**
   * Fills the region at a point, and says whether there was a new one. Only regions of the same colour
   * as the first count, which leaves out the lines that a drag crosses.
   */
  add(point: Point): boolean {
    const { source, layer } = this.pictures;
    const pixel = { x: Math.floor(point.x) - this.origin.x, y: Math.floor(point.y) - this.origin.y };
    const touched = pixel.y * source.width + pixel.x;
    if (!(pixel.x >= 0 && pixel.x < source.width) || this.filled[touched] !== 0) return false;
    this.finder ??= new RegionFinder(source, pixel, this.style);
    const region = this.finder.regionAt(pixel);
    if (!region) return false;

    const ground = this.groundIn(layer, touched);
    this.fillRuns(region, ground);
    this.fillEdge(region, ground, touched);
    this.bounds = unionOf(this.bounds, shiftedBy(region.bounds, this.origin.x, this.origin.y));
    return true;
  }

  /** A part of the layer as it is with the fill. */
  pixelsIn({ x, y, width, height }: Rect): Pixels {
    const part = new Int32Array(width * height);
    for (let row = 0; row < height; row++) {
      const start = (y - this.origin.y + row) * this.pictures.layer.width + x - this.origin.x;
      part.set(this.after.subarray(start, start + width), row * width);
    }
    return { width, height, data: new Uint8Array(part.buffer) };
  }

  private fillRuns({ runs }: Region, ground: Ground): void {
    const { before, after, filled } = this;
    for (let n = 0; n < runs.length; n += 2) {
      const end = runs[n + 1]!;
      filled.fill(255, runs[n], end);
      for (let at = runs[n]!; at < end;) {
        const start = at;
        const pixel = before[at]!;
        while (++at < end && before[at] === pixel);
        after.fill(this.covered(pixel, ground), start, at);
      }
    }
  }

  private fillEdge(region: Region, ground: Ground, touched: number): void {
    const { before, after, filled, pictures, style } = this;
    const edge = region.rim.concat(region.growth);
    const shares = ground.sharesAround(region);
    // A colour on the layer ends where it ends. On a clear layer, the other pictures say where to stop.
    const seen = this.groundIn(pictures.source, touched);
    const sharesSeen = ground.isClear && !seen.isClear ? seen.sharesAround(region) : undefined;
    const beneath = ground.isClear && pictures.beneath ? this.groundIn(pictures.beneath, touched) : undefined;
    const sharesBeneath = beneath?.sharesAround(region);

    for (let n = 0; n < edge.length; n++) {
      const at = edge[n]!;
      const pixel = before[at]!;
      const share = shares[n]!;
      if ((sharesSeen?.[n] ?? 1) < LEAST_SHARE || (sharesBeneath?.[n] ?? 1) < LEAST_SHARE) continue;
      const isWhole = n < region.rim.length && (ground.isClear ? !this.isFaint(pixel) : share === 1);
      const level = isWhole ? 255 : Math.ceil(255 * share);
      if (level <= filled[at]!) continue;
      filled[at] = level;
      // Over the soft edge of a line below, the paint takes that edge on. Thinning it would let the paper show.
      const paint = style.isBlended ? undefined : beneath?.repainted(at, sharesBeneath![n]!, this.paint);
      after[at] = isWhole ? this.covered(pixel, ground) : this.replaced(pixel, share, ground.color, paint);
    }
  }

  private groundIn(picture: Pixels, touched: number): Ground {
    return new Ground(picture, touched, toleranceLevelsOf(this.style));
  }

  private isFaint(pixel: Rgba): boolean {
    return pixel >>> 24 <= toleranceLevelsOf(this.style);
  }

  /** A pixel inside the region. The colour goes behind a faint mark, and over anything else. */
  private covered(pixel: Rgba, ground: Ground): Rgba {
    if (ground.isClear && this.isFaint(pixel)) return this.replaced(pixel, 1 - (pixel >>> 24) / 255, 0);
    this.hasMetPaint = true;
    return this.replaced(pixel, 1, pixel);
  }

  /** A pixel that is `share` made of the colour `old`, with the paint in its place. */
  private replaced(pixel: Rgba, share: number, old: Rgba, paint = this.paint): Rgba {
    const { color, isAlphaLocked } = this.style;
    const laid = isAlphaLocked ? shifted(0, (old >>> 24) / 255, 0, paint) : paint;
    return shifted(pixel, share * color.alpha, old, laid);
  }
}
