import { SOUNDTRACK_ID, type Op, type SoundTrack } from '@pegbar/model';

/** The soundtrack takes no trim. */
export type TrackChange = Partial<
  Pick<SoundTrack, 'offsetFrames' | 'inFrame' | 'outFrame' | 'muted' | 'level'>
>;

export function opToChange(trackId: string, set: TrackChange): Op {
  return trackId === SOUNDTRACK_ID
    ? { type: 'updateSoundtrackUse', set }
    : { type: 'updateSoundClip', clipId: trackId, set };
}
