import { tracksOf, type ShotReel, type Soundtrack, type SoundTrack } from '@pegbar/model';
import type { PlacedClip } from './lane.ts';

/** A clip's sounds in its lane's frames, cut off at both its ends as they are in an export. */
export function laneTracksOf(
  { clip, framesBefore }: PlacedClip,
  reel: ShotReel,
  soundtrack: Soundtrack | null,
  fps: number,
): SoundTrack[] {
  return tracksOf(reel, { soundtrack, placeFrames: framesBefore }, fps).map((track) => ({
    ...track,
    offsetFrames: track.offsetFrames - framesBefore,
    inFrame: Math.max(track.inFrame, track.offsetFrames + 1),
    outFrame: Math.min(track.outFrame, track.offsetFrames + clip.frameCount),
  }));
}
