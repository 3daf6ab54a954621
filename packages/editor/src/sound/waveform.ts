import { sampleAt, SAMPLES_IN_PEAK, type FrameRange, type SoundTrack } from '@pegbar/model';

export interface Waveform {
  readonly peaks: Uint8Array;
  readonly loudest: number;
}

export function waveformOf(peaks: Uint8Array): Waveform {
  let loudest = 1;
  for (let i = 0; i < peaks.length; i++) if (peaks[i]! > loudest) loudest = peaks[i]!;
  return { peaks, loudest };
}

/** A bar's middle, in frames from the start of the range, and its height from 0 to 1. */
export interface WaveformBar {
  readonly atFrames: number;
  readonly height: number;
}

/**
 * The bars of a track within some frames of the shot. They count from the sound's own start, so they keep their
 * heights as the view scrolls. The sound's loudest moment fills the row, so that quiet speech can still be read.
 */
export function waveformBars(
  { peaks, loudest }: Waveform,
  track: SoundTrack,
  { first, last }: FrameRange,
  { fps, barsInFrame }: { readonly fps: number; readonly barsInFrame: number },
): WaveformBar[] {
  const [from, end] = [sampleAt(track, first, fps), sampleAt(track, last + 1, fps)];
  const samplesInFrame = (end - from) / (last - first + 1);
  const samplesInBar = samplesInFrame / barsInFrame;
  const bars: WaveformBar[] = [];
  for (let bar = Math.round(from / samplesInBar); (bar + 0.5) * samplesInBar < end; bar++) {
    const firstPeak = Math.round((bar * samplesInBar) / SAMPLES_IN_PEAK);
    const endPeak = Math.max(firstPeak + 1, Math.round(((bar + 1) * samplesInBar) / SAMPLES_IN_PEAK));
    let peak = 0;
    for (let i = firstPeak; i < endPeak; i++) peak = Math.max(peak, peaks[i] ?? 0);
    bars.push({
      atFrames: ((bar + 0.5) * samplesInBar - from) / samplesInFrame,
      height: Math.min(1, (peak / loudest) * track.level),
    });
  }
  return bars;
}
