import { SAMPLE_RATE } from '@pegbar/model';
import { contextOutput } from './context-output';

/** The events during which a browser lets sound start. */
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];

let awake: AbortController | undefined;

export const audio = contextOutput({
  create() {
    // Safari's. Without it, the silent switch mutes the page.
    const { audioSession } = navigator as { audioSession?: { type: string } };
    if (audioSession) audioSession.type = 'playback';
    return new AudioContext({ sampleRate: SAMPLE_RATE });
  },
  resume(context) {
    if (awake) return;
    awake = new AbortController();
    const resume = () => void context.resume().catch(() => undefined);
    resume();
    // That may be refused, and a phone call stops the context later, so each gesture tries again.
    const onGesture = () => context.state !== 'running' && resume();
    for (const type of GESTURES)
      window.addEventListener(type, onGesture, { capture: true, signal: awake.signal });
  },
  onSleep() {
    awake?.abort();
    awake = undefined;
  },
  // Safari has `outputLatency` only from 18.4.
  latencySeconds: ({ baseLatency, outputLatency }) => baseLatency + (outputLatency || 0),
  secondsAt: (sample) => sample / SAMPLE_RATE,
});
