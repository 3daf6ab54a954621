import type { PointerInput, PointerSample } from './input.ts';

/** Input from a pointer that is on the surface: one `down`, any `move`s, then one release. */
export interface Contact extends Omit<PointerInput, 'phase'> {
  /** `lost` is a release that was never reported. It repeats the last sample that was. */
  readonly phase: 'down' | 'move' | 'up' | 'cancel' | 'lost';
  /** Names the pointer. Ids alone may repeat between kinds. */
  readonly key: string;
  /** The newest of the samples. */
  readonly latest: PointerSample;
}

export function isRelease({ phase }: Contact): boolean {
  return phase !== 'down' && phase !== 'move';
}
