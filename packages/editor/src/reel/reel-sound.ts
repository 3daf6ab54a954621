import { isAudible, piecesWithin, type FrameRange, type Soundtrack, type SoundTrack } from '@pegbar/model';
import type { Platform } from '../platform.ts';
import { Player } from '../sound/player.ts';
import { SoundFiles } from '../sound/sound-files.ts';
import type { Playback, Playhead } from '../timeline/playback.ts';
import { laneTracksOf } from './lane-tracks.ts';
import { placeAt, type Lane } from './lane.ts';
import type { ShotReels } from './shot-reels.ts';

/** Only the playhead's stretch and those beside it are mixed, so a long film costs no more than a short one. */
const STRETCH_SECONDS = 5;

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
  let heard: { lane: Lane; soundtrack: Soundtrack | null } | undefined;
  const stretchFrames = STRETCH_SECONDS * fps;
  const stretchOf = ({ frame }: { frame: number }) => Math.floor(frame / stretchFrames);

  function mixNearby(): void {
    if (!heard) return;
    const { lane, soundtrack } = heard;
    const indexAt = (stretches: number) =>
      placeAt(lane, (stretchOf(cursor.current) + stretches) * stretchFrames).index;
    tracks = lane.clips.slice(indexAt(-1), indexAt(2) + 1).flatMap((placed) => {
      const reel = reels.reelOf(placed.clip);
      return reel ? laneTracksOf(placed, reel, soundtrack, fps).filter(isAudible) : [];
    });
    player.remix();
  }

  // Before the player's own listener, which plays a grain of the new frame.
  const stopFollowing = cursor.state.subscribe(
    (now, before) => stretchOf(now) !== stretchOf(before) && mixNearby(),
  );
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
    mix(lane: Lane, soundtrack: Soundtrack | null): void {
      heard = { lane, soundtrack };
      mixNearby();
    },
    /** Whether nothing that these frames play is still on its way. */
    isReadyFor: (frames: FrameRange) =>
      !tracks.flatMap((track) => piecesWithin(track, frames, fps)).some(files.isLoading),
    dispose(): void {
      stopFollowing();
      player.dispose();
      files.dispose();
    },
  };
}
