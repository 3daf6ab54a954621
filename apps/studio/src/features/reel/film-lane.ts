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

/** Read it when it is needed: it changes with every frame. */
export const placeIn = ({ player, lane }: Reel) => placeAt(lane, player.state.getState().frame);

/** The shot under the playhead. It causes a render only at a cut. */
export function useCurrentShot({ player, lane }: Reel): ShotClip {
  return useStore(player.state, ({ frame }) => placeAt(lane, frame).clip);
}
