import { isAudible, piecesWithin, type FrameRange, type Soundtrack, type SoundTrack } from '@pegbar/model';
import type { Platform } from '../platform.ts';
import { Player } from '../sound/player.ts';
import { SoundFiles } from '../sound/sound-files.ts';
import type { Playback, Playhead } from '../timeline/playback.ts';
import { laneTracksOf } from './lane-tracks.ts';
import type { Lane } from './lane.ts';
import type { ShotReels } from './shot-reels.ts';

interface SoundParts {
  readonly platform: Platform;
  readonly playback: Playback;
  readonly cursor: Playhead;
  readonly reels: ShotReels;
  readonly fps: number;
  readonly onPiece: () => void;
}

/** To the editor's player a lane is one long shot, so its sound has no gap at a cut. */
export function openReelSound({ platform, playback, cursor, reels, fps, onPiece }: SoundParts) {
  let tracks: readonly SoundTrack[] = [];
  const files = new SoundFiles(platform, () => {
    player.remix();
    onPiece();
  });
  // Pieces are fetched as the playhead nears them, and none ahead for work offline.
  files.keep([], []);
  const player: Player = new Player({ ...platform, playback, cursor, files, tracks: () => tracks, fps });
  playback.follow({ heardMs: () => player.heardMs, lastFrame: () => 0 });

  return {
    /** Call it when the lane has changed, or a clip's reel has arrived. */
    mix({ clips }: Lane, soundtrack: Soundtrack | null): void {
      tracks = clips.flatMap((placed) => {
        const reel = reels.reelOf(placed.clip);
        return reel ? laneTracksOf(placed, reel, soundtrack, fps).filter(isAudible) : [];
      });
      player.remix();
    },
    /** Whether nothing that these frames play is still on its way. */
    isReadyFor: (frames: FrameRange) =>
      !tracks.flatMap((track) => piecesWithin(track, frames, fps)).some(files.isLoading),
    dispose(): void {
      player.dispose();
      files.dispose();
    },
  };
}
