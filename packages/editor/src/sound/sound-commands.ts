import { shotLength, SOUNDTRACK_ID, spanOf, type SoundTrack } from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import { FRAMES_PAST_THE_END } from '../timeline/cursor.ts';
import type { Playback } from '../timeline/playback.ts';
import type { FilmSoundtrack } from './film-soundtrack.ts';
import { dragChange, type TrackGrip } from './track-drag.ts';
import { opToChange, type TrackChange } from './track-change.ts';

/** A change that is seen and heard while it is made, and becomes one undo step. */
export interface LiveChange<Value> {
  readonly show: (value: Value) => void;
  readonly commit: () => void;
  readonly cancel: () => void;
}

interface CommandParts {
  readonly editing: Editing;
  readonly playback: Playback;
  readonly soundtrack: FilmSoundtrack;
  readonly fps: number;
}

export function soundCommands({ editing, playback, soundtrack, fps }: CommandParts) {
  const { queue, history, previews, cursor } = editing;
  const bounds = () => ({ fps, lastInReach: shotLength(previews.content) + FRAMES_PAST_THE_END });

  function change(track: SoundTrack, set: TrackChange): void {
    const differs = Object.entries(set).some(([field, value]) => track[field as keyof TrackChange] !== value);
    if (differs) queue.add(() => history.commit(opToChange(track.id, set)));
  }

  function live<Value>(track: SoundTrack, changeFor: (value: Value) => TrackChange): LiveChange<Value> {
    const preview = previews.show({});
    let shown: Value | undefined;
    return {
      show(value) {
        if (value !== shown) preview.update({ op: opToChange(track.id, changeFor(value)) });
        shown = value;
      },
      commit() {
        if (shown !== undefined) change(track, changeFor(shown));
        queue.add(() => preview.remove());
      },
      cancel: () => preview.remove(),
    };
  }

  return {
    change,
    /** Show it how many whole frames the pointer has gone. */
    drag: (track: SoundTrack, grip: TrackGrip) =>
      live(track, (byFrames: number) => dragChange(track, grip, byFrames, bounds())),
    adjustLevel: (track: SoundTrack) => live(track, (level: number) => ({ level })),

    /** Moves a track's start to the playhead, or trims one of its ends there. */
    bringToPlayhead(track: SoundTrack, grip: TrackGrip): void {
      const { first, last } = spanOf(track);
      const from = { whole: track.inFrame - track.offsetFrames, start: first, end: last }[grip];
      change(track, dragChange(track, grip, cursor.current.frame - from, bounds()));
    },

    deleteClip: (clipId: string) => queue.add(() => history.commit({ type: 'deleteSoundClip', clipId })),

    /** Plays a clip over and over, past the shot's end if need be. */
    loop(track: SoundTrack): void {
      playback.setRange(spanOf(track));
      playback.play('forward');
    },

    /** Has the shot play the stretch of the soundtrack that its place in the film has now. */
    async lineUp(): Promise<void> {
      await soundtrack.refresh();
      const offsetFrames = soundtrack.state.getState()?.placeFrames;
      if (offsetFrames === undefined || offsetFrames === previews.content.soundtrackUse.offsetFrames) return;
      queue.add(() => history.commit(opToChange(SOUNDTRACK_ID, { offsetFrames })));
    },
  };
}
