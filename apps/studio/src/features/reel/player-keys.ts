import type { ReelPlayer } from '@pegbar/editor/reel';

/** By the combos that `useHardwareKeys` reports. */
export const PLAYER_KEYS: Readonly<Record<string, (player: ReelPlayer) => void>> = {
  space: (player) => player.toggle(),
  enter: (player) => player.toggle(),
  arrowleft: (player) => player.step(-1),
  arrowright: (player) => player.step(1),
  arrowup: (player) => player.skip(-1),
  arrowdown: (player) => player.skip(1),
  home: (player) => player.seek(1),
  end: (player) => player.scrub(Infinity),
  l: (player) => player.setLooping(!player.state.getState().isLooping),
};
