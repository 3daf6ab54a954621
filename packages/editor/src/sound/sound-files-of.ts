import {
  peaksKey,
  piecesWithin,
  shotLength,
  SOUNDTRACK_ID,
  tracksOf,
  type ShotContent,
  type ShotSoundtrack,
} from '@pegbar/model';
import { FRAMES_PAST_THE_END } from '../timeline/cursor.ts';

/** So that a shot can grow a little while offline. A clip is kept as far as the playhead can go. */
const SOUNDTRACK_KEPT_PAST_THE_END_SECONDS = 10;

/** The keys of the files that a shot needs in order to show and play its sound offline. */
export function soundFilesOf(content: ShotContent, film: ShotSoundtrack | undefined, fps: number) {
  const tracks = tracksOf(content, film, fps);
  const pieces = tracks.flatMap((track) => {
    const past =
      track.id === SOUNDTRACK_ID ? SOUNDTRACK_KEPT_PAST_THE_END_SECONDS * fps : FRAMES_PAST_THE_END;
    return piecesWithin(track, { first: 1, last: shotLength(content) + past }, fps);
  });
  return { peaks: tracks.map(({ sound }) => peaksKey(sound.key)), pieces };
}
