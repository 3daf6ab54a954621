import { framesInSound, spanOf, type SoundTrack } from '@pegbar/model';
import type { TrackChange } from './track-change.ts';

/** What of a track is held: all of it, to move it, or one end, to trim it. */
export type TrackGrip = 'whole' | 'start' | 'end';

const clamp = (value: number, least: number, most: number) => Math.max(least, Math.min(value, most));

/** A drag by whole frames. It always leaves one frame between the shot's first and `lastInReach`, to take hold of. */
export function dragChange(
  track: SoundTrack,
  grip: TrackGrip,
  byFrames: number,
  { fps, lastInReach }: { readonly fps: number; readonly lastInReach: number },
): TrackChange {
  const { offsetFrames, inFrame, outFrame, sound } = track;
  if (byFrames === 0) return {};
  if (grip === 'whole')
    return { offsetFrames: clamp(offsetFrames - byFrames, inFrame - lastInReach, outFrame - 1) };
  // A track that starts before the shot is held where the shot starts.
  const firstShown = spanOf(track).first + offsetFrames;
  return grip === 'start'
    ? { inFrame: clamp(firstShown + byFrames, 1, Math.min(outFrame, lastInReach + offsetFrames)) }
    : { outFrame: clamp(outFrame + byFrames, firstShown, framesInSound(sound, fps)) };
}
