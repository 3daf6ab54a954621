import type { Page } from '@playwright/test';

/** The left channel's value changed at this sample of the audio context. */
type Change = readonly [sample: number, value: number];

/** A frame that the app showed, with the samples that were at the speakers just before and after it did. */
interface Showing {
  readonly frame: number;
  readonly fromSample: number;
  readonly toSample: number;
}

interface Recording {
  readonly changes: Change[];
  readonly showings: Showing[];
  isReady: boolean;
}

declare const recording: Recording;

const WORKLET = `registerProcessor('tap', class extends AudioWorkletProcessor {
  last = 0;
  process([[left]]) {
    const changes = [];
    for (let i = 0; i < 128; i++) {
      const value = left ? left[i] : 0;
      if (value !== this.last) changes.push([currentFrame + i, (this.last = value)]);
    }
    if (changes.length > 0) this.port.postMessage(changes);
    return true;
  }
});`;

function tapAudio(): void {
  const taken: Recording = { changes: [], showings: [], isReady: false };
  Object.assign(globalThis, { recording: taken });
  const contexts: AudioContext[] = [];
  globalThis.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      contexts.push(this);
      const speakers = this.destination;
      const mix = this.createGain();
      mix.connect(speakers);
      Object.defineProperty(this, 'destination', { value: mix });
      void this.#tap(mix, speakers);
    }

    async #tap(mix: AudioNode, speakers: AudioNode): Promise<void> {
      await this.audioWorklet.addModule(
        URL.createObjectURL(new Blob([Reflect.get(globalThis, 'tapSource')], { type: 'text/javascript' })),
      );
      const tap = new AudioWorkletNode(this, 'tap');
      tap.port.addEventListener('message', ({ data }: MessageEvent<Change[]>) => taken.changes.push(...data));
      tap.port.start();
      mix.connect(tap).connect(speakers);
      taken.isReady = true;
    }
  };

  // The browser's own record of what is at the speakers, which the app does not use.
  function atSpeakers(context: AudioContext): number {
    const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
    return (contextTime + (performance.now() - performanceTime) / 1000) * context.sampleRate;
  }
  const shownFrame = () =>
    Number(/frame (\d+) ·/.exec(document.querySelector('[aria-label=Timeline]')?.textContent ?? '')?.[1]);
  const requestFrame = requestAnimationFrame;
  globalThis.requestAnimationFrame = (run) =>
    requestFrame((time) => {
      const [context] = contexts;
      if (!context) return run(time);
      const [before, fromSample] = [shownFrame(), atSpeakers(context)];
      run(time);
      const toSample = atSpeakers(context);
      // After React's own microtask, which writes the counter.
      return queueMicrotask(() => {
        const frame = shownFrame();
        if (frame !== before) taken.showings.push({ frame, fromSample, toSample });
      });
    });
}

/** Records what the page really plays, on the audio thread. Call it before the page loads, with `bypassCSP`. */
export async function listenTo(page: Page) {
  await page.addInitScript((tapSource) => Object.assign(globalThis, { tapSource }), WORKLET);
  await page.addInitScript(tapAudio);
  return {
    read: () => page.evaluate(() => recording),
    clear: () => page.evaluate(() => void (recording.changes.length = recording.showings.length = 0)),
  };
}
