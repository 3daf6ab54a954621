import { NUMBERS_IN_SAMPLE, STROKE_LIMITS, type StrokeMessage } from '@pegbar/model';
import type { StrokeSample } from '@pegbar/paint';
import { throttle, type Clock, type Throttle } from '@pegbar/sync';
import type { Snapped } from '../tools/shape-snap.ts';
import { numbersOf } from './sample-numbers.ts';

/** Under a frame at 120 Hz, so that a frame's samples leave at once, and a faster pen's are gathered. */
const SEND_GAP_MS = 8;
/** After a slow frame, events come in a bunch. A timer for the later ones would wait out the next frame too. */
const SEND_BURST = 16;

export type StrokeBegin = Extract<StrokeMessage, { type: 'strokeBegin' }>;

interface OutgoingParts {
  readonly clock: Clock;
  readonly send: (message: StrokeMessage) => void;
}

/** A stroke under this device's pen, as the others are told of it. */
export class OutgoingStroke {
  readonly begin: StrokeBegin;

  readonly #send: OutgoingParts['send'];
  readonly #sending: Throttle;
  readonly #numbers: number[] = [];
  #startMs: number | undefined;
  #samplesSent = 0;
  #snapped: Snapped | undefined;
  #snappedSent: Snapped | undefined;
  #isLifted = false;

  constructor({ clock, send }: OutgoingParts, begin: StrokeBegin) {
    this.begin = begin;
    this.#send = send;
    this.#sending = throttle(clock, SEND_GAP_MS, () => this.#sendNews(), SEND_BURST);
    send(begin);
  }

  add(samples: readonly StrokeSample[]): void {
    // The rest of an endless stroke shows when it is saved.
    if (this.#count + samples.length > STROKE_LIMITS.samples) return;
    for (const sample of samples) this.#numbers.push(...numbersOf(sample, (this.#startMs ??= sample.timeMs)));
    this.#sending.request();
  }

  snap(snapped: Snapped | undefined): void {
    this.#snapped = snapped;
    this.#sending.request();
  }

  lift(): void {
    this.#isLifted = true;
    this.#sending.cancel();
    this.#sendNews();
  }

  stop(): void {
    this.#sending.cancel();
  }

  /** For someone who has just come. Those who have it already pass over it. */
  repeat(): void {
    this.#send(this.begin);
    this.#samplesSent = 0;
    this.#snappedSent = undefined;
    this.#sendNews();
  }

  get #count(): number {
    return this.#numbers.length / NUMBERS_IN_SAMPLE;
  }

  #sendNews(): void {
    const { strokeId } = this.begin;
    if (this.#snapped !== this.#snappedSent) {
      this.#snappedSent = this.#snapped;
      this.#send({ type: 'strokeShape', strokeId, snapped: this.#snapped ?? null });
    }
    for (let isDue = this.#isLifted || this.#samplesSent < this.#count; isDue;) {
      const from = this.#samplesSent;
      this.#samplesSent = Math.min(this.#count, from + STROKE_LIMITS.samplesInMessage);
      isDue = this.#samplesSent < this.#count;
      const samples = this.#numbers.slice(from * NUMBERS_IN_SAMPLE, this.#samplesSent * NUMBERS_IN_SAMPLE);
      this.#send({
        type: 'strokeSamples',
        strokeId,
        from,
        samples,
        ...(this.#isLifted && !isDue && { isLast: true }),
      });
    }
  }
}
