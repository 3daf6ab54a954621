import { shotLength, tracksOf, type ShotContent, type Version, type VersionContent } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import { Previews } from '../editing/previews.ts';
import type { Editor } from '../open-editor.ts';
import { Screen } from '../screen/screen.ts';
import { View } from '../screen/view.ts';
import { Player } from '../sound/player.ts';
import { SoundFiles } from '../sound/sound-files.ts';
import { Cursor } from '../timeline/cursor.ts';
import { Playback } from '../timeline/playback.ts';
import type { Workspace } from '../workspace.ts';

export type VersionPlayer = ReturnType<typeof openVersionPlayer>;

interface Showing {
  /** Without one, it shows the shot as it is now. */
  readonly versionId: string | undefined;
  readonly status: 'loading' | 'shown' | 'failed';
  readonly error?: unknown;
  readonly frameCount: number;
}

const framesOf = (content: ShotContent) => Math.max(1, shotLength(content));

/** Plays a shot's versions with the editor's own parts. It has a playhead of its own, so the open shot stays as it is. */
export function openVersionPlayer(
  editor: Pick<Editor, 'replica' | 'cursor' | 'sound'>,
  workspace: Workspace,
) {
  const { platform, images } = workspace;
  const { replica } = editor;
  const { id: shotId, filmId, width, height, fps } = replica.state.getState().shot;
  const canvasSize = { width, height };

  const source = createStore(() => replica.state.getState());
  const previews = new Previews({ state: source });
  const cursor = new Cursor(previews);
  const playback = new Playback({ ...platform, cursor, previews, fps });
  const view = new View(canvasSize);
  const screen = new Screen({ ...platform, canvasSize, images, previews, cursor, view, playback });
  const state = createStore<Showing>(() => ({
    versionId: undefined,
    status: 'shown',
    frameCount: framesOf(previews.content),
  }));
  const seek = (frame: number) => cursor.seek(Math.min(frame, framesOf(previews.content)));
  seek(editor.cursor.current.frame);

  const tracks = () => tracksOf(previews.content, editor.sound.soundtrack.state.getState(), fps);
  const files = new SoundFiles(platform, () => sound.remix());
  // Pieces are fetched as the playhead nears them, and none ahead for work offline.
  files.keep([], []);
  const sound: Player = new Player({ ...platform, playback, cursor, files, tracks, fps });
  playback.follow({ heardMs: () => sound.heardMs, lastFrame: () => 0 });

  let latestRequest: symbol | undefined;
  let hasChosenFrame = false;

  function present(content: ShotContent, frame = cursor.current.frame): void {
    source.setState({ content });
    seek(frame);
    sound.remix();
    state.setState({ status: 'shown', error: undefined, frameCount: framesOf(content) });
  }

  const stopFollowing = replica.state.subscribe(({ content }, before) => {
    if (content !== before.content && state.getState().versionId === undefined) present(content);
  });

  return {
    state,
    cursor,
    playback,
    view,
    screen,

    /** Once someone has scrubbed, the playhead stays where it is, so that versions can be compared at that frame. */
    async show(version: Version | undefined): Promise<void> {
      const request = (latestRequest = Symbol());
      state.setState({ versionId: version?.id, status: 'loading' });
      if (!version) return present(replica.state.getState().content);
      try {
        const path = `/shots/${shotId}/versions/${version.id}/content`;
        const { sequences, camera, soundClips, soundtrackUse } = await platform.api.json<VersionContent>(
          'GET',
          path,
        );
        if (request !== latestRequest) return;
        const content = {
          filmId,
          cutFrames: version.cutFrames,
          sequences,
          camera,
          soundClips,
          soundtrackUse,
        };
        present(content, hasChosenFrame || playback.direction ? undefined : version.posterFrame);
      } catch (error) {
        if (request !== latestRequest) return;
        playback.pause();
        state.setState({ status: 'failed', error });
      }
    },

    scrub(frame: number): void {
      hasChosenFrame = true;
      playback.pause();
      seek(frame);
    },

    close(): void {
      latestRequest = undefined;
      stopFollowing();
      playback.pause();
      for (const part of [sound, files, screen, cursor, previews]) part.dispose();
    },
  };
}
