import { shotLength, spanOf, tracksOf, type SoundTrack } from '@pegbar/model';
import type { ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import type { Workspace } from '../workspace.ts';
import { openFilmSoundtrack } from './film-soundtrack.ts';
import { soundImports } from './import-sound.ts';
import { Player } from './player.ts';
import { soundCommands } from './sound-commands.ts';
import { SoundFiles } from './sound-files.ts';
import { soundFilesOf } from './sound-files-of.ts';

export type { AudioOutput } from './audio-output.ts';
export type { SoundFile } from './import-sound.ts';
export type { LiveChange } from './sound-commands.ts';
export type { TrackGrip } from './track-drag.ts';
export { SOUNDTRACK_ID, spanOf, type SoundTrack } from '@pegbar/model';
export { waveformBars } from './waveform.ts';

interface SoundParts {
  readonly editing: Editing;
  readonly playback: Playback;
  readonly replica: ShotReplica;
  readonly workspace: Workspace;
}

export function openSound({ editing, playback, replica, workspace: { platform } }: SoundParts) {
  const { previews, cursor } = editing;
  const { fps } = replica.state.getState().shot;
  const closing = new AbortController();
  const soundtrack = openFilmSoundtrack(platform, replica);
  /** `tracks` are as they are seen and heard, with any drag that is under way. */
  const state = createStore<{ tracks: readonly SoundTrack[]; selectedId: string | undefined }>(() => ({
    tracks: [],
    selectedId: undefined,
  }));
  const tracks = () => state.getState().tracks;
  const select = (selectedId: string | undefined) => state.setState({ selectedId });
  const files = new SoundFiles(platform, () => player.remix());
  const player: Player = new Player({ ...platform, playback, cursor, files, tracks, fps });

  function keepFiles(): void {
    const { peaks, pieces } = soundFilesOf(
      replica.state.getState().content,
      soundtrack.state.getState(),
      fps,
    );
    files.keep(peaks, pieces);
  }

  function showTracks(): void {
    state.setState({ tracks: tracksOf(previews.content, soundtrack.state.getState(), fps) });
    player.remix();
  }

  function update(): void {
    keepFiles();
    showTracks();
  }

  const stops = [
    soundtrack.state.subscribe(update),
    // Going to work on a drawing lets go of the clip.
    cursor.state.subscribe(({ sequence, selectedDrawings }, before) => {
      if (sequence?.id !== before.sequence?.id || selectedDrawings.length > before.selectedDrawings.length)
        select(undefined);
    }),
    replica.state.subscribe(({ content }, before) => content !== before.content && keepFiles()),
    previews.state.subscribe(({ content }, before) => {
      const old = before.content;
      const isSame = content.soundClips === old.soundClips && content.soundtrackUse === old.soundtrackUse;
      if (!isSame || shotLength(content) !== shotLength(old)) showTracks();
    }),
  ];
  playback.follow({
    heardMs: () => player.heardMs,
    lastFrame: () => Math.max(0, ...tracks().map((track) => spanOf(track).last)),
  });
  update();

  return {
    state,
    files: files.state,
    soundtrack,
    ...soundCommands({ editing, playback, soundtrack, fps }),
    ...soundImports({ editing, api: platform.api, soundtrack, fps, closed: closing.signal }),
    /** The selected clip shows its trim handles. */
    select,
    dispose(): void {
      closing.abort();
      for (const stop of stops) stop();
      player.dispose();
      files.dispose();
    },
  };
}
