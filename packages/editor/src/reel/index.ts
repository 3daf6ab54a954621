export { CHANGE_COLORS, type Arrangement } from './draw-pictures.ts';
export { laneOf, placeAt, type Clip, type Lane, type PlacedClip } from './lane.ts';
export * from './reel-player.ts';
