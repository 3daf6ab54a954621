import type { ShotContent } from './content.ts';
import type { SoundClipFields } from './records/sound.ts';
import { framesInSound, pieceIndexAt, pieceKey, samplesInFrames } from './sound-files.ts';
import type { FrameRange } from './timing.ts';
import type { ShotSoundtrack } from './wire/soundtrack.ts';

/** A clip, or the film's soundtrack as this shot plays it: one row of the timeline. */
export type SoundTrack = Readonly<SoundClipFields>;

export const SOUNDTRACK_ID = 'soundtrack';

export function tracksOf(
  content: Pick<ShotContent, 'soundClips' | 'soundtrackUse'>,
  film: Pick<ShotSoundtrack, 'soundtrack' | 'placeFrames'> | undefined,
  fps: number,
): readonly SoundTrack[] {
  const { soundClips, soundtrackUse } = content;
  if (!film?.soundtrack) return soundClips;
  const soundtrack = {
    ...film.soundtrack,
    ...soundtrackUse,
    id: SOUNDTRACK_ID,
    offsetFrames: soundtrackUse.offsetFrames ?? film.placeFrames,
    inFrame: 1,
    outFrame: framesInSound(film.soundtrack.sound, fps),
  };
  return [...soundClips, soundtrack];
}

/** The frames of the shot in which a track plays. If it ends before the shot starts, `last` is under `first`. */
export function spanOf({ offsetFrames, inFrame, outFrame }: SoundTrack): FrameRange {
  return { first: Math.max(1, inFrame - offsetFrames), last: outFrame - offsetFrames };
}

/** The sample of a track's sound at which a frame of the shot starts. */
export function sampleAt({ offsetFrames }: SoundTrack, frame: number, fps: number): number {
  return samplesInFrames(frame + offsetFrames - 1, fps);
}

/** The keys of the pieces that a track plays within these frames of the shot. */
export function piecesWithin(track: SoundTrack, frames: FrameRange, fps: number): string[] {
  const span = spanOf(track);
  const from = sampleAt(track, Math.max(frames.first, span.first), fps);
  const end = Math.min(track.sound.samples, sampleAt(track, Math.min(frames.last, span.last) + 1, fps));
  const count = end > from ? pieceIndexAt(end - 1) - pieceIndexAt(from) + 1 : 0;
  return Array.from({ length: count }, (_, i) => pieceKey(track.sound.key, pieceIndexAt(from) + i));
}
