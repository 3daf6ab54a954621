import { SAMPLE_RATE, type Stereo } from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import type { AudioOutput } from '../audio-output.ts';

interface Played {
  readonly samples: Stereo;
  readonly at: number;
  stoppedAt: number;
}

/** Speakers that keep what they are given. Their clock runs on the device's, at `speed`, while they are awake. */
export function recordingOutput(clock: Clock) {
  const played: Played[] = [];
  const hardware = { speed: 1, latencySamples: 0, isAwake: false };
  let since = { position: 0, atMs: 0 };

  function position(): number {
    const speed = hardware.isAwake ? hardware.speed : 0;
    return since.position + Math.round(((clock.now() - since.atMs) * speed * SAMPLE_RATE) / 1000);
  }

  /** A speed of 0 is an output that the system blocks. */
  function set(change: Partial<typeof hardware>): void {
    if (Object.entries(change).every(([field, value]) => hardware[field as keyof typeof hardware] === value))
      return;
    since = { position: position(), atMs: clock.now() };
    Object.assign(hardware, change);
  }

  const output: AudioOutput = {
    wake: () => set({ isAwake: true }),
    sleep: () => set({ isAwake: false }),
    position,
    heard: () => position() - hardware.latencySamples,
    play(samples, atSample) {
      const entry = { samples, at: Math.max(atSample, position()), stoppedAt: Infinity };
      played.push(entry);
      return () => (entry.stoppedAt = Math.min(entry.stoppedAt, position()));
    },
  };

  /** What came out at a sample, or will. */
  function valueAt(sample: number, channel: 0 | 1 = 0): number {
    return played.reduce(
      (sum, { samples, at, stoppedAt }) =>
        sum + (sample < stoppedAt ? (samples[channel][sample - at] ?? 0) : 0),
      0,
    );
  }

  return { ...output, hardware, played, set, valueAt };
}
