import type { Clock } from '@pegbar/sync';
import type { Contact } from '../contact.ts';
import type { EmitGesture } from '../gesture.ts';
import type { Hand } from './hand.ts';

export interface FingerContext {
  readonly hand: Hand;
  readonly clock: Clock;
  readonly emit: EmitGesture;
}

/** What one, two or three fingers mean, from when the last of them lands until the first lifts. */
export interface FingerGesture {
  /** Every report from one of the fingers, before the hand has taken it in. */
  hear?(contact: Contact): void;
  /** The hand has moved, and all its fingers are up to date. */
  follow?(timeMs: number): void;
  /** The first finger has left. Gives what the gesture means if it turns out to be a tap. */
  release(phase: Contact['phase']): 'undo' | 'redo' | undefined;
  /** Stops early. `revert` takes back a transform; a finger's stroke is always taken back. */
  abandon(revert: boolean): void;
}
