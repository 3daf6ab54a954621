import type { CDPSession } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PALM_AFTER_PEN_MS } from '../../../packages/editor/src/gestures/thresholds.ts';
import { SAMPLE_MS, type InputClock } from './input-clock.ts';
import type { Point } from './paths.ts';

interface PenPoint extends Point {
  /** From 0 to 1, and 1 if left out. */
  readonly pressure?: number;
  /** In degrees. */
  readonly tiltX?: number;
  readonly tiltY?: number;
}

/** A stylus. Its events enter the browser where a real one's do. */
export class Pen {
  readonly #session: CDPSession;
  readonly #clock: InputClock;
  #tip: PenPoint | undefined;

  constructor(session: CDPSession, clock: InputClock) {
    this.#session = session;
    this.#clock = clock;
  }

  async down(point: PenPoint): Promise<void> {
    if (this.#tip) throw new Error('The pen is already down.');
    await this.#clock.land(SAMPLE_MS);
    this.#tip = point;
    await this.#send('mousePressed', point);
  }

  async move(point: PenPoint, afterMs = SAMPLE_MS): Promise<void> {
    await this.#clock.advance(afterMs);
    if (this.#tip) this.#tip = point;
    await this.#send('mouseMoved', point);
  }

  /** Returns once the app no longer takes a press for the pen's palm, which a quick machine would otherwise beat. */
  async up(afterMs = SAMPLE_MS): Promise<void> {
    const last = this.#tip;
    if (!last) throw new Error('The pen is not down.');
    await this.#clock.advance(afterMs);
    this.#tip = undefined;
    await this.#send('mouseReleased', last);
    this.#clock.lift();
    await sleep(PALM_AFTER_PEN_MS + SAMPLE_MS);
  }

  /** One sample for each point. */
  async stroke([first, ...rest]: readonly PenPoint[]): Promise<void> {
    if (!first) throw new Error('A stroke needs a point.');
    await this.down(first);
    for (const point of rest) await this.move(point);
    await this.up();
  }

  async #send(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', { pressure = 1, ...place }: PenPoint) {
    const touching = this.#tip !== undefined;
    const hovering = type === 'mouseMoved' && !touching;
    await this.#session.send('Input.dispatchMouseEvent', {
      ...place,
      type,
      pointerType: 'pen',
      button: hovering ? 'none' : 'left',
      buttons: touching ? 1 : 0,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: touching ? pressure : 0,
      timestamp: this.#clock.timestamp,
    });
  }
}
