import { BLEND_MODES, type BlendMode, type Transform } from '@pegbar/model';
import type { Size } from '../geometry.ts';
import { pixelsOf, type LayerSpec } from './scene.ts';

export const RANDOM_CANVAS: Size = { width: 24, height: 24 };

interface RandomOptions {
  /** Scales and turns layers too, and does not keep them to whole pixels. */
  readonly resampled?: boolean;
  /** The blend modes to use within a pass-through group that has an opacity or a mask. */
  readonly fadedModes?: readonly BlendMode[];
}

/** A tree that mixes every rule of compositing. The same seed gives the same tree. */
export function randomLayers(seed: number, options: RandomOptions = {}): LayerSpec[] {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const random = () => ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 8) / 2 ** 24;
  const below = (limit: number) => Math.floor(random() * limit);
  const chance = (odds: number) => random() < odds;
  const pick = <T>(list: readonly T[]) => list[below(list.length)]!;

  function transform(): Transform {
    if (!options.resampled || chance(0.5)) return [1, 0, 0, 1, below(12) - 4, below(12) - 4];
    const [scale, angle] = [2 ** (random() * 3 - 2), random() - 0.5];
    const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
    return [cos, sin, -sin, cos, random() * 10, random() * 10];
  }

  function picture(): LayerSpec {
    if (chance(0.05)) return {};
    const size = { width: 10 + below(14), height: 10 + below(14) };
    const pixels = pixelsOf(size, () => [
      below(256),
      below(256),
      below(256),
      pick([0, 1, random(), random()]),
    ]);
    return { pixels, transform: transform() };
  }

  const showing = () => ({ visible: chance(0.9), opacity: chance(0.6) ? 1 : random() });

  function layer(depth: number, modes: readonly BlendMode[]): LayerSpec {
    const settings = {
      ...showing(),
      blendMode: chance(0.4) ? 'normal' : pick(modes),
      passThrough: chance(0.6),
      clipped: chance(0.35),
      mask: chance(0.25) ? { ...picture(), ...showing(), clipped: chance(0.3) } : undefined,
    };
    if (depth === 3 || chance(0.7)) return { ...settings, ...picture() };
    const fades = settings.opacity < 1 || settings.mask !== undefined;
    const innerModes = !settings.passThrough ? BLEND_MODES : fades ? (options.fadedModes ?? modes) : modes;
    return { ...settings, children: Array.from({ length: below(4) }, () => layer(depth + 1, innerModes)) };
  }

  return Array.from({ length: 2 + below(4) }, () => layer(0, BLEND_MODES));
}
