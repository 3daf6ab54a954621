import type { FrameRange, Soundtrack } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';
import { Playback, type Playhead } from '../timeline/playback.ts';
import { Failures } from './failures.ts';
import { placeAt, sameFrameIn, type Lane } from './lane.ts';
import { momentAt, momentsFrom, type Showing } from './moments.ts';
import { Pictures } from './pictures.ts';
import { ReelScreen } from './reel-screen.ts';
import { openReelSound } from './reel-sound.ts';
import { ShotReels } from './shot-reels.ts';

const FETCHED_AHEAD_SECONDS = 15;
const DECODED_AHEAD = 6;
/** Playing starts once so much is at hand, and after the server or the network fell behind, once more is. */
const FIRST_RESERVE_SECONDS = 0.5;
const LATER_RESERVE_SECONDS = 3;
/** While the playhead is being dragged, the server is asked for nothing but the picture under it. */
const AT_REST_AFTER_MS = 150;
/** Playback loops, and its sound runs ahead. Silence past the end keeps the film's start from being heard there. */
const RUN_OUT_SECONDS = 2;

/** Lanes play in step, and the last one is heard. Each has at least one clip. */
export interface Programme {
  readonly lanes: readonly Lane[];
  readonly soundtrack: Soundtrack | null;
}

interface ReelState {
  /** A whole number, from 1 to `frameCount`. */
  readonly frame: number;
  readonly frameCount: number;
  readonly isPlaying: boolean;
  /** The clip under the playhead plays over and over. */
  readonly isLooping: boolean;
  /** The picture on screen is not yet this frame's, or playing waits for more. */
  readonly isWaiting: boolean;
  /** Why, if it is because something could not be fetched. It goes on trying. */
  readonly error: unknown;
}

const lengthOf = ({ lanes }: Programme) => Math.max(...lanes.map(({ frameCount }) => frameCount));

/** Plays the server's renders: a film's shots in a row, or versions of one shot side by side. */
export class ReelPlayer {
  readonly state;
  readonly screen: ReelScreen;

  readonly #platform: Platform;
  readonly #fps: number;
  readonly #playback: Playback;
  readonly #failures: Failures;
  readonly #reels: ShotReels;
  readonly #pictures: Pictures;
  readonly #sound: ReturnType<typeof openReelSound>;
  #programme: Programme;
  /** A frame that is shown once it arrives, even if the playhead has moved on. Or a quick drag would show nothing. */
  #chasedFrame: number | undefined;
  #reserveSeconds = FIRST_RESERVE_SECONDS;
  /** The link could not keep up. From then on it plays small pictures, and stops on whole ones. */
  #playsSmall = false;
  #restTimer: unknown;
  #isRequested = false;
  #isClosed = false;

  constructor(platform: Platform, programme: Programme, { fps, frame }: { fps: number; frame: number }) {
    const { api, graphics, clock } = platform;
    const frameCount = lengthOf(programme);
    const state = createStore<ReelState>(() => ({
      frame: Math.min(frame, frameCount),
      frameCount,
      isPlaying: false,
      isLooping: false,
      isWaiting: true,
      error: undefined,
    }));
    const cursor: Playhead = {
      state,
      get current() {
        return state.getState();
      },
      seek: (next) => this.#moveTo(next),
    };
    const previews = {
      get content() {
        return { sequences: [], cutFrames: state.getState().frameCount + RUN_OUT_SECONDS * fps };
      },
    };
    const failures = new Failures(clock, this.#refresh);
    const reels = new ShotReels(api, failures, this.#refresh);
    const onOutdated = reels.outdate.bind(reels);
    const playback = new Playback({ clock, cursor, previews, fps });

    this.state = state;
    this.#platform = platform;
    this.#programme = programme;
    this.#fps = fps;
    this.#playback = playback;
    this.#failures = failures;
    this.#reels = reels;
    this.#pictures = new Pictures({ api, graphics, clock, failures, onOutdated, onSettled: this.#update });
    this.#sound = openReelSound({ platform, playback, cursor, reels, fps, onPiece: this.#update });
    this.screen = new ReelScreen(graphics, this.#pictures);
    this.#update();
  }

  /** With one lane, the playhead stays on its frame of its shot. */
  setProgramme(programme: Programme): void {
    const { frame } = this.state.getState();
    const { lanes } = this.#programme;
    const frameCount = lengthOf(programme);
    const kept = lanes.length === 1 ? sameFrameIn(programme.lanes[0]!, lanes[0]!, frame) : frame;
    this.#programme = programme;
    if (kept !== frame) this.#playback.pause();
    this.state.setState({ frameCount, frame: Math.min(kept, frameCount) });
    this.#setLoop();
    this.#refresh();
  }

  play(): void {
    const { frame, frameCount, isLooping } = this.state.getState();
    // Now, since a browser lets sound start only during a press.
    this.#platform.audio.wake();
    this.#reserveSeconds = FIRST_RESERVE_SECONDS;
    this.state.setState({ isPlaying: true, frame: frame === frameCount && !isLooping ? 1 : frame });
    this.#update();
  }

  pause(): void {
    this.#playback.pause();
    this.state.setState({ isPlaying: false });
    this.#update();
  }

  toggle(): void {
    if (this.state.getState().isPlaying) this.pause();
    else this.play();
  }

  /** Goes to the nearest whole frame, and plays on from there if it was playing. */
  seek(frame: number): void {
    const { clock } = this.#platform;
    clock.clearTimeout(this.#restTimer);
    this.#restTimer = clock.setTimeout(() => {
      this.#restTimer = undefined;
      this.#update();
    }, AT_REST_AFTER_MS);
    this.#playback.pause();
    this.#reserveSeconds = FIRST_RESERVE_SECONDS;
    this.#moveTo(frame);
    this.#setLoop();
    this.#update();
  }

  scrub(frame: number): void {
    this.state.setState({ isPlaying: false });
    this.seek(frame);
  }

  step(frames: number): void {
    this.scrub(this.state.getState().frame + frames);
  }

  /** To the start of the next clip, or back to the start of this one, and from there to the one before. */
  skip(direction: 1 | -1): void {
    const { frame, frameCount, isPlaying } = this.state.getState();
    const lane = this.#programme.lanes[0]!;
    const { clip, framesBefore } = placeAt(lane, frame);
    if (direction === 1) return this.seek(Math.min(frameCount, framesBefore + clip.frameCount + 1));
    const justBegunFrames = isPlaying ? this.#fps / 2 : 1;
    this.seek(
      (frame - framesBefore > justBegunFrames ? framesBefore : placeAt(lane, framesBefore).framesBefore) + 1,
    );
  }

  setLooping(isLooping: boolean): void {
    this.state.setState({ isLooping });
    this.#setLoop();
    this.#update();
  }

  close(): void {
    this.#isClosed = true;
    this.#platform.clock.clearTimeout(this.#restTimer);
    this.#playback.pause();
    this.screen.showOn(undefined);
    for (const part of [this.#sound, this.#pictures, this.#failures]) part.dispose();
  }

  #moveTo(wanted: number): void {
    const { frame, frameCount } = this.state.getState();
    const next = Math.max(1, Math.min(Math.round(wanted), frameCount));
    if (next !== frame) this.state.setState({ frame: next });
  }

  #setLoop(): void {
    const { frame, frameCount, isLooping } = this.state.getState();
    const { lanes } = this.#programme;
    const { clip, framesBefore } = placeAt(lanes[0]!, frame);
    const last = lanes.length === 1 ? framesBefore + clip.frameCount : frameCount;
    const range: FrameRange | undefined = isLooping ? { first: framesBefore + 1, last } : undefined;
    const before = this.#playback.state.getState().range;
    if (range?.first !== before?.first || range?.last !== before?.last) this.#playback.setRange(range);
  }

  #showingAt(frame: number): readonly Showing[] {
    const { lanes } = momentAt(this.#programme.lanes, this.#reels.reelOf, frame);
    return this.state.getState().isPlaying ? this.#asPlayed(lanes) : lanes;
  }

  #asPlayed(showings: readonly Showing[]): readonly Showing[] {
    return this.#playsSmall ? showings.map(this.#pictures.smallUnlessAtHand) : showings;
  }

  #showingFor(seconds: number): readonly Showing[] {
    const { frame, frameCount, isLooping } = this.state.getState();
    const frames = Math.min(seconds * this.#fps, isLooping ? Infinity : frameCount + 1 - frame);
    const moments = momentsFrom(
      this.#programme.lanes,
      this.#reels.reelOf,
      frame,
      frames,
      this.#playback.loop,
    );
    return this.#asPlayed(moments.flatMap(({ lanes }) => lanes));
  }

  readonly #refresh = (): void => {
    if (this.#isClosed) return;
    this.#sound.mix(this.#programme.lanes.at(-1)!, this.#programme.soundtrack);
    this.#update();
  };

  readonly #update = (): void => {
    if (this.#isClosed) return;
    const { frame, isPlaying } = this.state.getState();
    const now = this.#showingAt(frame);
    const isShown = this.screen.show(frame, now);
    if (
      isShown ||
      (this.#chasedFrame && this.screen.show(this.#chasedFrame, this.#showingAt(this.#chasedFrame)))
    )
      this.#chasedFrame = undefined;
    if (!isShown) this.#chasedFrame ??= frame;
    this.#fetch(now);
    if (isPlaying) this.#startOrWait(now, isShown);

    const isWaiting = !this.#playback.run && (isPlaying || !isShown);
    const needed = isPlaying && isWaiting ? this.#showingFor(this.#reserveSeconds) : now;
    const error = needed
      .map(({ clip, picture }) => this.#failures.errorOf(clip.path) ?? this.#failures.errorOf(picture ?? ''))
      .find(Boolean);
    const before = this.state.getState();
    if (isWaiting !== before.isWaiting || error !== before.error) this.state.setState({ isWaiting, error });
  };

  #fetch(now: readonly Showing[]): void {
    const { frame, isPlaying } = this.state.getState();
    const isDragged = this.#restTimer !== undefined && !isPlaying;
    const ahead = isDragged ? [] : this.#showingFor(FETCHED_AHEAD_SECONDS);
    const behind = isDragged || isPlaying ? [] : this.#showingAt(frame - 1);
    const chased = this.#chasedFrame ? this.#showingAt(this.#chasedFrame) : [];
    const soon = [...chased, ...ahead.slice(0, DECODED_AHEAD), ...behind];
    this.#reels.want([...now, ...soon, ...ahead].map(({ clip }) => clip));
    this.#pictures.want({ now, soon, later: ahead }, this.screen.shown);
  }

  /** A picture that is decoded late is dropped. For one that has not even arrived, picture and sound both wait. */
  #startOrWait(now: readonly Showing[], isShown: boolean): void {
    const { frame } = this.state.getState();
    const { hasFile } = this.#pictures;
    if (this.#playback.run) {
      if (now.every(hasFile)) return;
      this.#playback.pause();
      this.#reserveSeconds = LATER_RESERVE_SECONDS;
      this.#playsSmall ||= this.#pictures.isLinkSlow;
    } else if (
      isShown &&
      this.#showingFor(this.#reserveSeconds).every(hasFile) &&
      this.#sound.isReadyFor({ first: frame, last: frame + this.#fps })
    ) {
      this.#playback.play('forward');
      this.#requestFrame();
    }
  }

  #requestFrame(): void {
    if (this.#isRequested) return;
    this.#isRequested = true;
    this.#platform.requestFrame(() => {
      this.#isRequested = false;
      const { run, framesPlayed } = this.#playback;
      if (!run) return;
      const { frame, frameCount, isLooping } = this.state.getState();
      if (!isLooping && run.frame + framesPlayed > frameCount) {
        this.#moveTo(frameCount);
        return this.pause();
      }
      this.#playback.advance();
      if (this.state.getState().frame !== frame) this.#update();
      this.#requestFrame();
    });
  }
}
