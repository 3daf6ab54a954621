import { setTimeout as sleep } from 'node:timers/promises';

/** A stylus or a touch screen that reports 125 times a second. */
export const SAMPLE_MS = 8;

/**
 * Dates a page's input events. Within a gesture, time moves only by the steps that the gesture asks for,
 * so a tap is as short on a busy machine as on an idle one. It never runs ahead of real time.
 */
export class InputClock {
  #nowMs = 0;
  #devicesDown = 0;

  /** In seconds, as the DevTools protocol takes it. */
  get timestamp(): number {
    return this.#nowMs / 1000;
  }

  /** The pen or the fingers land, at least `restMs` after the last event unless the other is still down. */
  async land(restMs: number): Promise<void> {
    const isNewGesture = this.#devicesDown++ === 0;
    await this.advance(isNewGesture ? Math.max(restMs, Date.now() - this.#nowMs) : SAMPLE_MS);
  }

  lift(): void {
    this.#devicesDown--;
  }

  async advance(ms: number): Promise<void> {
    this.#nowMs += ms;
    const aheadMs = this.#nowMs - Date.now();
    if (aheadMs > 0) await sleep(aheadMs);
  }
}
