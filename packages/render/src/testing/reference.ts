import type { BlendMode } from '@pegbar/model';
import type { LayerSpec } from './scene.ts';

// What a tree of layers should look like, one pixel at a time, from the formulas of W3C's
// "Compositing and Blending Level 1". It shares no code with the compositor.

/** Premultiplied red, green, blue and alpha, from 0 to 1. */
type Color = readonly number[];

const NOTHING: Color = [0, 0, 0, 0];

const BLEND_FUNCTIONS = {
  normal: (_: number, source: number) => source,
  multiply: (backdrop: number, source: number) => backdrop * source,
  screen: (backdrop: number, source: number) => backdrop + source - backdrop * source,
  overlay: (backdrop: number, source: number) =>
    backdrop <= 0.5 ? 2 * backdrop * source : 1 - 2 * (1 - backdrop) * (1 - source),
  darken: Math.min,
  lighten: Math.max,
};

const times = (color: Color, factor: number) => color.map((value) => value * factor);
const solid = (color: Color) => (color[3] ? times(color, 1 / color[3]) : [0, 0, 0, 1]);

function blend(mode: BlendMode, backdrop: Color, source: Color): Color {
  if (mode === 'add') return backdrop.map((value, i) => Math.min(1, value + source[i]!));
  const [ab, as, cb, cs] = [backdrop[3]!, source[3]!, solid(backdrop), solid(source)];
  return backdrop.map(
    (value, i) => (1 - as) * value + (1 - ab) * source[i]! + as * ab * BLEND_FUNCTIONS[mode](cb[i]!, cs[i]!),
  );
}

/** Premultiplied RGBA from 0 to 255. Layers must lie on whole pixels. */
export function referencePixel(specs: readonly LayerSpec[], x: number, y: number): number[] {
  function content({ pixels, transform, children }: LayerSpec): Color {
    if (children) return stack(children, NOTHING);
    const [u, v] = [x - (transform?.[4] ?? 0), y - (transform?.[5] ?? 0)];
    if (!pixels || u < 0 || v < 0 || u >= pixels.width || v >= pixels.height) return NOTHING;
    const at = (v * pixels.width + u) * 4;
    return times([...pixels.data.subarray(at, at + 4)], 1 / 255);
  }

  function strength({ visible = true, opacity = 1, mask }: LayerSpec): number {
    const revealed = mask && mask.visible !== false ? content(mask)[3]! * strength(mask) : 1;
    return visible ? opacity * revealed : 0;
  }

  function put(backdrop: Color, layer: LayerSpec, clipped: readonly LayerSpec[] = []): Color {
    const passesThrough = layer.children && layer.passThrough !== false;
    if (passesThrough && clipped.every(({ visible }) => visible === false)) {
      const blended = stack(layer.children, backdrop);
      return backdrop.map((value, i) => value + strength(layer) * (blended[i]! - value));
    }
    const base = content(layer);
    const recolored = clipped.reduce((color, each) => put(color, each), solid(base) as Color);
    const mode = passesThrough ? 'normal' : (layer.blendMode ?? 'normal');
    return blend(mode, backdrop, times(recolored, base[3]! * strength(layer)));
  }

  function stack([first, ...rest]: readonly LayerSpec[], backdrop: Color): Color {
    if (!first) return backdrop;
    const count = first.clipped ? 0 : [...rest, {}].findIndex(({ clipped }: LayerSpec) => !clipped);
    return stack(rest.slice(count), put(backdrop, first, rest.slice(0, count)));
  }

  return times(stack(specs, NOTHING), 255).map(Math.round);
}
