import { SAMPLE_RATE } from '@pegbar/model';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { contextOutput } from './context-output';

/** The library reports none. This is usual for built-in speakers and wired headphones; Bluetooth adds much more. */
const ASSUMED_LATENCY_SECONDS = 0.03;

let isResuming = false;

export const audio = contextOutput({
  create() {
    // Heard even with the silent switch on. This category has no use for the microphone.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
    return new AudioContext({ sampleRate: SAMPLE_RATE });
  },
  resume(context) {
    if (context.state === 'running' || isResuming) return;
    isResuming = true;
    // It fails during a phone call, and the next call here tries again.
    void context
      .resume()
      .catch(() => undefined)
      .finally(() => (isResuming = false));
  },
  latencySeconds: () => ASSUMED_LATENCY_SECONDS,
  // The library rounds a time down to a sample, so one that is a hair short would start a sample early.
  secondsAt: (sample) => (sample + 0.25) / SAMPLE_RATE,
});
