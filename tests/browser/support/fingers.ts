import type { CDPSession } from '@playwright/test';
import { SAMPLE_MS, type InputClock } from './input-clock.ts';
import type { Point } from './paths.ts';

/** Long enough that a touch is neither a palm after the pen, nor part of the gesture before. */
const REST_MS = 320;
const TAP_MS = 60;
const HOLD_MS = 800;
const FINGER_GAP_PX = 60;

function sideBySide(count: number, { x, y }: Point): Point[] {
  return Array.from({ length: count }, (_, i) => ({ x: x + (i - (count - 1) / 2) * FINGER_GAP_PX, y }));
}

/** A hand on a touch screen. Fingers are told apart by the order in which they landed. */
export class Fingers {
  readonly #session: CDPSession;
  readonly #clock: InputClock;
  #touching: readonly Point[] = [];

  constructor(session: CDPSession, clock: InputClock) {
    this.#session = session;
    this.#clock = clock;
  }

  /** Lands a finger on each point, beside any that are already down. */
  async down(points: readonly Point[], afterMs = SAMPLE_MS): Promise<void> {
    await (this.#touching.length === 0 ? this.#clock.land(REST_MS) : this.#clock.advance(afterMs));
    await this.#send('touchStart', [...this.#touching, ...points]);
  }

  /** Takes a point for every finger that is down. */
  async move(points: readonly Point[], afterMs = SAMPLE_MS): Promise<void> {
    await this.#clock.advance(afterMs);
    await this.#send('touchMove', points);
  }

  /** Lifts them all. */
  async up(afterMs = SAMPLE_MS): Promise<void> {
    await this.#clock.advance(afterMs);
    await this.#send('touchEnd', []);
    this.#clock.lift();
  }

  /** `count` fingers, side by side around `at`. */
  async tap(count: number, at: Point): Promise<void> {
    await this.#clock.land(REST_MS);
    // The lift does not wait for the page to handle the landing, which on a busy machine would make a hold of it.
    await Promise.all([this.#send('touchStart', sideBySide(count, at)), this.up(TAP_MS)]);
  }

  /** Holds still until `until` resolves, such as an expectation that a menu shows, and for a long press at least. */
  async hold(count: number, at: Point, until?: () => Promise<unknown>): Promise<void> {
    await this.down(sideBySide(count, at));
    await this.#clock.advance(HOLD_MS);
    await until?.();
    await this.up();
  }

  async stroke(points: readonly Point[]): Promise<void> {
    await this.drag([points]);
  }

  /** One path for each finger, followed in step. A finger with a shorter path rests at its end. */
  async drag(paths: readonly (readonly Point[])[]): Promise<void> {
    const pointsAt = (step: number) => paths.map((path) => path[Math.min(step, path.length - 1)]!);
    const steps = Math.max(...paths.map(({ length }) => length));
    await this.down(pointsAt(0));
    for (let step = 1; step < steps; step++) await this.move(pointsAt(step));
    await this.up();
  }

  async #send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: readonly Point[]): Promise<void> {
    this.#touching = points;
    await this.#session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: this.#clock.timestamp,
    });
  }
}
