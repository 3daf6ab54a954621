import type { Stereo } from '@pegbar/model';

/** A device's speakers. Its times count samples, and stand still while it is asleep, blocked or interrupted. */
export interface AudioOutput {
  /** Starts its clock, or has it start at the first moment that the system allows. */
  wake(): void;
  /** Gives the hardware back. */
  sleep(): void;
  /** The first sample that can still be played. */
  position(): number;
  /** The sample that is reaching the ear, which is behind `position` by the output's latency. */
  heard(): number;
  /** Starts at exactly that sample, or at once if it has passed. The function stops it without a click. */
  play(samples: Stereo, atSample: number): () => void;
}
