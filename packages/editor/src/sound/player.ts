import {
  isAudible,
  mixFrames,
  piecesWithin,
  spanOf,
  type FrameRange,
  type MixSources,
  type SoundTrack,
} from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import type { Playback, Playhead, Run } from '../timeline/playback.ts';
import type { AudioOutput } from './audio-output.ts';
import { GRAIN_FRAMES, mixGrain } from './grain.ts';
import type { SoundFiles } from './sound-files.ts';
import { Stream } from './stream.ts';

const TICK_MS = 50;
/** The picture waits this long for an output whose clock stands still, and then goes on without it. */
const STALLED_AFTER_MS = 300;
/** A grain whose piece comes later than this would be a surprise. */
const LATE_GRAIN_MS = 250;
const SLEEP_AFTER_MS = 60_000;
/** How far from the playhead, either way, pieces are brought into memory. */
const NEARBY_SECONDS = 4;

interface PlayerParts {
  readonly audio: AudioOutput;
  readonly clock: Clock;
  readonly playback: Playback;
  readonly cursor: Playhead;
  readonly files: SoundFiles;
  readonly tracks: () => readonly SoundTrack[];
  readonly fps: number;
}

/** Plays the shot's sound along with its playback, whose clock it then is, and a grain at each step of the playhead. */
export class Player {
  readonly #parts: PlayerParts;
  readonly #stops: readonly (() => void)[];
  #playing:
    { readonly run: Run; position: number; movedAtMs: number; stream: Stream | undefined } | undefined;
  #stopGrain: (() => void) | undefined;
  #grainWaitsUntilMs = -Infinity;
  #tickTimer: unknown;
  #sleepTimer: unknown;

  constructor(parts: PlayerParts) {
    this.#parts = parts;
    this.#stops = [
      parts.playback.state.subscribe(this.#tick),
      parts.cursor.state.subscribe(({ frame }, before) => frame !== before.frame && this.#onStep()),
    ];
  }

  get heardMs(): number | undefined {
    return this.#playing?.stream?.heardMs;
  }

  /** Call it when the tracks or the shot's length have changed, or a piece has arrived. */
  remix(): void {
    this.#playing?.stream?.takeBack();
    this.#tick();
    if (!this.#playing && this.#parts.clock.now() < this.#grainWaitsUntilMs) this.#playGrain();
  }

  dispose(): void {
    const { clock, audio } = this.#parts;
    for (const stop of this.#stops) stop();
    this.#silence();
    clock.clearTimeout(this.#tickTimer);
    clock.clearTimeout(this.#sleepTimer);
    audio.sleep();
  }

  get #sources(): MixSources {
    const { tracks, files, fps } = this.#parts;
    return { tracks: tracks().filter(isAudible), pieceOf: files.pieceOf, fps };
  }

  readonly #tick = (): void => {
    const { audio, clock, playback, fps } = this.#parts;
    const { run } = playback;
    clock.clearTimeout(this.#tickTimer);
    this.#wantNearby();
    if (this.#playing && this.#playing.run !== run) this.#silence();
    if (!run || (!this.#playing && this.#sources.tracks.length === 0)) return;

    this.#wake();
    if (!this.#playing) this.#silence();
    const playing = (this.#playing ??= { run, position: NaN, movedAtMs: 0, stream: undefined });
    const position = audio.position();
    if (position !== playing.position) Object.assign(playing, { position, movedAtMs: clock.now() });
    if (clock.now() - playing.movedAtMs > STALLED_AFTER_MS) {
      playing.stream?.stop();
      playing.stream = undefined;
    } else {
      playing.stream ??= new Stream(audio, fps, playback.framesPlayed, (counts) =>
        mixFrames(
          this.#sources,
          counts.map((count) => playback.frameAt(run, count)),
          run.direction === 'backward',
        ),
      );
      playing.stream.fill();
    }
    this.#tickTimer = clock.setTimeout(this.#tick, TICK_MS);
  };

  #onStep(): void {
    if (this.#parts.playback.run) return;
    this.#wantNearby();
    this.#grainWaitsUntilMs = this.#parts.clock.now() + LATE_GRAIN_MS;
    this.#playGrain();
  }

  #playGrain(): void {
    const { audio, cursor, files } = this.#parts;
    const { frame } = cursor.current;
    this.#stopGrain?.();
    this.#stopGrain = undefined;
    const keys = this.#piecesIn({ first: frame, last: frame + GRAIN_FRAMES - 1 });
    if (keys.every((key) => files.pieceOf(key))) this.#grainWaitsUntilMs = -Infinity;
    const hasSound = this.#sources.tracks
      .map(spanOf)
      .some(({ first, last }) => first <= frame && frame <= last);
    if (!hasSound || !keys.some((key) => files.pieceOf(key))) return;
    this.#wake();
    this.#stopGrain = audio.play(mixGrain(this.#sources, frame), audio.position());
  }

  #piecesIn(frames: FrameRange): string[] {
    return this.#sources.tracks.flatMap((track) => piecesWithin(track, frames, this.#parts.fps));
  }

  /** The loop's ends are never far, since playback jumps from one to the other. */
  #wantNearby(): void {
    const { cursor, playback, files, fps } = this.#parts;
    const { frame } = cursor.current;
    const { first, last } = playback.loop;
    const reach = NEARBY_SECONDS * fps;
    const ranges = [{ first: frame - reach, last: frame + reach }];
    if (frame < first || frame + reach > last) ranges.push({ first, last: Math.min(last, first + reach) });
    if (playback.direction === 'backward' && frame - reach < first)
      ranges.push({ first: last - reach, last });
    files.want(ranges.flatMap((range) => this.#piecesIn(range)));
  }

  #wake(): void {
    const { audio, clock } = this.#parts;
    audio.wake();
    clock.clearTimeout(this.#sleepTimer);
    this.#sleepTimer = clock.setTimeout(() => audio.sleep(), SLEEP_AFTER_MS);
  }

  #silence(): void {
    this.#playing?.stream?.stop();
    this.#stopGrain?.();
    this.#playing = this.#stopGrain = undefined;
    this.#grainWaitsUntilMs = -Infinity;
  }
}
