import { mixFrames, samplesInFrames, type MixSources, type Stereo } from '@pegbar/model';

/** A grain lasts long enough to tell a syllable by, and is loudest on its first frame. */
export const GRAIN_FRAMES = 2;
const GRAIN_FADE_IN_SAMPLES = 96;

/** What is heard on stepping to a frame. It starts and ends at silence, so it makes no click. */
export function mixGrain(sources: MixSources, frame: number): Stereo {
  const grain = mixFrames(
    sources,
    Array.from({ length: GRAIN_FRAMES }, (_, i) => frame + i),
  );
  const fadeOutSamples = samplesInFrames(1, sources.fps);
  for (const channel of grain) {
    for (let i = 0; i < GRAIN_FADE_IN_SAMPLES; i++) channel[i]! *= i / GRAIN_FADE_IN_SAMPLES;
    for (let i = 0; i < fadeOutSamples; i++) channel[channel.length - 1 - i]! *= (i / fadeOutSamples) ** 2;
  }
  return grain;
}
