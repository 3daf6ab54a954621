import { laneOf, placeAt, type Clip, type Lane, type ReelPlayer } from '@pegbar/editor/reel';
import type { Shot } from '@pegbar/model';
import { useStore } from 'zustand';

export type ShotClip = Shot & Clip;

/** A film's shots end to end, and the player that plays them. */
export interface Reel {
  readonly player: ReelPlayer;
  readonly lane: Lane<ShotClip>;
}

export function filmLaneOf(shots: readonly Shot[]): Lane<ShotClip> {
  return laneOf(shots.map((shot) => ({ ...shot, path: `/shots/${shot.id}` })));
}

export interface FramePlace {
  readonly shotId: string;
  readonly frame: number;
}

/** Whatever is done to a frame or a shot first stops the film, so that it stays the one that was meant. */
export function stopAtFrame({ player, lane }: Reel): FramePlace {
  player.pause();
  const { clip, frame } = placeAt(lane, player.state.getState().frame);
  return { shotId: clip.id, frame };
}

/** The shot under the playhead. It causes a render only at a cut. */
export function useCurrentShot({ player, lane }: Reel): ShotClip {
  return useStore(player.state, ({ frame }) => placeAt(lane, frame).clip);
}
