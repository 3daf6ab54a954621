import { SAMPLE_RATE, samplesInFrames, type Stereo } from '@pegbar/model';
import type { AudioOutput } from './audio-output.ts';

/** The output needs this much notice to start a block on time. */
const LEAD_SAMPLES = 0.05 * SAMPLE_RATE;
/** The sound carries on through a stall of the app's thread that is shorter than this. */
const AHEAD_SAMPLES = SAMPLE_RATE;
/** A change to the mix is heard from the next block. */
const FRAMES_IN_BLOCK = 4;

interface Block {
  readonly firstCount: number;
  readonly stop: () => void;
}

/**
 * The sound of one run of playback, as blocks laid end to end on the output's clock. A "count" is a number of frames
 * since the run began. Each block's place follows from its count alone, so that no error can add up.
 */
export class Stream {
  readonly #audio: AudioOutput;
  readonly #fps: number;
  readonly #mix: (counts: readonly number[]) => Stereo;
  /** The output's sample for count 0. */
  readonly #origin: number;
  #blocks: Block[] = [];
  #nextCount: number;

  constructor(
    audio: AudioOutput,
    fps: number,
    firstCount: number,
    mix: (counts: readonly number[]) => Stereo,
  ) {
    this.#audio = audio;
    this.#fps = fps;
    this.#mix = mix;
    this.#origin = audio.position() + LEAD_SAMPLES - samplesInFrames(firstCount, fps);
    this.#nextCount = firstCount;
    this.#addBlock();
  }

  /** How far into the run the ear is. */
  get heardMs(): number {
    return ((this.#audio.heard() - this.#origin) * 1000) / SAMPLE_RATE;
  }

  fill(): void {
    const now = this.#audio.position();
    this.#blocks = this.#blocks.filter(
      ({ firstCount }) => this.#sampleOf(firstCount + FRAMES_IN_BLOCK) > now,
    );
    // After a long stall, what was missed is dropped, as the picture's frames are.
    while (this.#sampleOf(this.#nextCount) < now + LEAD_SAMPLES) this.#nextCount++;
    while (this.#sampleOf(this.#nextCount) < now + AHEAD_SAMPLES) this.#addBlock();
  }

  /** Takes back the blocks that are not about to start, for `fill` to mix again. */
  takeBack(): void {
    // With room to spare, so that their places are still open when it does.
    const soon = this.#audio.position() + 2 * LEAD_SAMPLES;
    while (this.#blocks.length > 0 && this.#sampleOf(this.#blocks.at(-1)!.firstCount) > soon) {
      const { firstCount, stop } = this.#blocks.pop()!;
      stop();
      this.#nextCount = firstCount;
    }
  }

  stop(): void {
    for (const { stop } of this.#blocks.splice(0)) stop();
  }

  #addBlock(): void {
    const firstCount = this.#nextCount;
    const samples = this.#mix(Array.from({ length: FRAMES_IN_BLOCK }, (_, i) => firstCount + i));
    this.#blocks.push({ firstCount, stop: this.#audio.play(samples, this.#sampleOf(firstCount)) });
    this.#nextCount += FRAMES_IN_BLOCK;
  }

  #sampleOf(count: number): number {
    return this.#origin + samplesInFrames(count, this.#fps);
  }
}
