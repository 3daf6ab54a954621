import type { PlaceInShot } from '@pegbar/model';
import { throttle, type Clock } from '@pegbar/sync';
import type { Cursor } from '../timeline/cursor.ts';
import type { Playback } from '../timeline/playback.ts';

const GAP_MS = 50;
/** A follower plays by its own clock, and needs only a check now and then. */
const GAP_IN_PLAYBACK_MS = 500;

interface PlaceParts {
  readonly cursor: Cursor;
  readonly playback: Playback;
  readonly clock: Clock;
  readonly send: (place: PlaceInShot) => void;
}

/** Tells the others where this person is in the shot, whenever that changes. */
export function reportOwnPlace({ cursor, playback, clock, send }: PlaceParts) {
  let told = '';

  function tell(): void {
    const { direction } = playback;
    const place = { ...cursor.place(), playing: direction && { direction, ...playback.loop } };
    const text = JSON.stringify(place);
    if (text !== told) send(place);
    told = text;
  }

  const soon = throttle(clock, GAP_MS, tell);
  const inPlayback = throttle(clock, GAP_IN_PLAYBACK_MS, tell);
  const stops = [
    cursor.state.subscribe(() => (playback.direction ? inPlayback : soon).request()),
    playback.state.subscribe(() => soon.request()),
    () => soon.cancel(),
    () => inPlayback.cancel(),
  ];
  return {
    repeat(): void {
      told = '';
      tell();
    },
    dispose: () => stops.forEach((stop) => stop()),
  };
}
