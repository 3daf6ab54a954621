import { distanceBetween } from '@pegbar/render';
import type { Contact } from '../contact.ts';
import type { PointerSample } from '../input.ts';
import { TAP_TRAVEL_PT } from '../thresholds.ts';
import { type Pose, poseOf } from './pose.ts';

/** Samples this close in time come from one scan of the screen. */
const SAME_SCAN_MS = 2;

/** The fingers that make one gesture. */
export class Hand {
  readonly landedMs: number;
  /** Whether any finger has ever been too far from its landing place for a tap. */
  hasStrayed = false;
  private readonly fingers = new Map<string, { landing: PointerSample; latest: PointerSample }>();
  private latestMs: number;

  constructor(first: Contact) {
    this.landedMs = this.latestMs = first.latest.timeMs;
    this.add(first);
  }

  get size(): number {
    return this.fingers.size;
  }

  has({ key }: Contact): boolean {
    return this.fingers.has(key);
  }

  add({ key, latest }: Contact): void {
    this.fingers.set(key, { landing: latest, latest });
  }

  remove({ key }: Contact): void {
    this.fingers.delete(key);
  }

  move({ key, samples, latest }: Contact): void {
    const finger = this.fingers.get(key);
    if (!finger) return;
    finger.latest = latest;
    this.latestMs = latest.timeMs;
    this.hasStrayed ||= samples.some((sample) => distanceBetween(sample, finger.landing) >= TAP_TRAVEL_PT);
  }

  pose(): Pose {
    return poseOf([...this.fingers.values()].map(({ latest }) => latest));
  }

  /** Whether every finger has reported from the latest scan. */
  isScanComplete(): boolean {
    return [...this.fingers.values()].every(({ latest }) => this.latestMs - latest.timeMs <= SAME_SCAN_MS);
  }

  beginsNewScan({ latest }: Contact): boolean {
    return latest.timeMs - this.latestMs > SAME_SCAN_MS;
  }
}
