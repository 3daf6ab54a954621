import type { AudioOutput } from '@pegbar/editor';
import { SAMPLE_RATE } from '@pegbar/model';

const FADE_OUT_SECONDS = 0.01;

interface SampleBuffer {
  copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void;
}

interface GraphNode {
  connect(next: object): unknown;
}

/** The part of Web Audio that we use, which browsers and react-native-audio-api both have. */
interface Context {
  readonly currentTime: number;
  readonly destination: object;
  createBuffer(channels: number, length: number, sampleRate: number): SampleBuffer;
  createBufferSource(): GraphNode & {
    buffer: SampleBuffer | null;
    start(when: number): void;
    stop(when: number): void;
  };
  createGain(): GraphNode & {
    readonly gain: {
      setValueAtTime(value: number, when: number): unknown;
      linearRampToValueAtTime(value: number, when: number): unknown;
    };
  };
  suspend(): Promise<unknown>;
}

interface Device<Own extends Context> {
  /** It must run at `SAMPLE_RATE`, so that blocks meet at whole samples. */
  create(): Own;
  /** Called again and again while sound is wanted. */
  resume(context: Own): void;
  onSleep?(): void;
  latencySeconds(context: Own): number;
  secondsAt(sample: number): number;
}

/** The context is made when sound is first wanted. If the device has none to give, the output's clock stands still. */
export function contextOutput<Own extends Context>(device: Device<Own>): AudioOutput {
  let context: Own | undefined;
  let hasFailed = false;
  const position = () => Math.round((context?.currentTime ?? 0) * SAMPLE_RATE);

  return {
    wake() {
      if (hasFailed) return;
      try {
        context ??= device.create();
        device.resume(context);
      } catch (error) {
        hasFailed = true;
        console.error(error);
      }
    },
    sleep() {
      hasFailed = false;
      device.onSleep?.();
      context?.suspend().catch(console.error);
    },
    position,
    heard: () => position() - (context ? device.latencySeconds(context) * SAMPLE_RATE : 0),

    play(samples, atSample) {
      const own = context;
      if (!own) return () => undefined;
      const buffer = own.createBuffer(samples.length, samples[0].length, SAMPLE_RATE);
      samples.forEach((channel, index) => buffer.copyToChannel(channel, index));
      const [source, fader] = [own.createBufferSource(), own.createGain()];
      source.buffer = buffer;
      source.connect(fader);
      fader.connect(own.destination);
      source.start(device.secondsAt(atSample));
      return () => {
        const now = own.currentTime;
        fader.gain.setValueAtTime(1, now);
        fader.gain.linearRampToValueAtTime(0, now + FADE_OUT_SECONDS);
        source.stop(now + FADE_OUT_SECONDS);
      };
    },
  };
}
