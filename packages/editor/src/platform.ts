import type { Graphics } from '@pegbar/render';
import type { Clock, DeviceStore, Realtime, ServerApi } from '@pegbar/sync';
import type { AudioOutput } from './sound/audio-output.ts';

/** All that the editor takes from the platform that it runs on. */
export interface Platform {
  readonly graphics: Graphics;
  readonly audio: AudioOutput;
  /** Whose store and sign-in these are. */
  readonly userId: string;
  readonly store: DeviceStore;
  readonly api: ServerApi;
  /** Without it, nobody else is shown. */
  readonly realtime?: Realtime | undefined;
  readonly clock: Clock;
  readonly requestFrame: (run: () => void) => void;
  readonly newId: () => string;
  readonly random: () => number;
  /** Shows the user a short message. */
  readonly notify: (message: string) => void;
}
