import type { ReelPlayer } from '@pegbar/editor/reel';
import type { KeyPress } from '@/platform/hardware-keys';

/** By the combos that `useHardwareKeys` reports. */
type PlayerKeys = Readonly<Record<string, (player: ReelPlayer) => void>>;

export const PLAYER_KEYS: PlayerKeys = {
  space: (player) => player.toggle(),
  enter: (player) => player.toggle(),
  arrowleft: (player) => player.step(-1),
  arrowright: (player) => player.step(1),
  home: (player) => player.seek(1),
  end: (player) => player.scrub(Infinity),
};

export const REEL_KEYS: PlayerKeys = {
  ...PLAYER_KEYS,
  arrowup: (player) => player.skip(-1),
  arrowdown: (player) => player.skip(1),
  l: (player) => player.setLooping(!player.state.getState().isLooping),
};

/** A handler for `useHardwareKeys`. Without a player it takes no keys. */
export const keysFor =
  (player: ReelPlayer | undefined, keys: PlayerKeys) =>
  ({ combo, down }: KeyPress): boolean => {
    const run = keys[combo];
    if (!player || !run) return false;
    if (down) run(player);
    return true;
  };
