import {
  FIRST_ONION_SETTINGS,
  LIMITS,
  onionEntryAt,
  onionSettingsSchema,
  type OnionEntry,
  type OnionSettings,
} from '@pegbar/model';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';
import { storedState } from '../stored-state.ts';

/** A slider's drag is sent once, when it has come to rest. */
const SEND_AFTER_MS = 1_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

const deviceCopySchema = z.object({
  settings: onionSettingsSchema.catch(FIRST_ONION_SETTINGS),
  isUnsent: z.boolean().catch(false),
});

export type Onion = ReturnType<typeof openOnionSettings>;

/** A person's settings for one shot. A change that the server has not had yet wins over the server's. */
export function openOnionSettings(platform: Pick<Platform, 'api' | 'clock' | 'store'>, shotId: string) {
  const { api, clock } = platform;
  const path = `/shots/${shotId}/onion-settings`;
  const state = createStore<OnionSettings>(() => FIRST_ONION_SETTINGS);
  let isUnsent = false;
  let isClosed = false;
  let retryMs = FIRST_RETRY_MS;
  let timer: unknown;

  const deviceCopy = storedState(platform, `onion/${shotId}`, deviceCopySchema).then(
    (copy) => {
      if (!isUnsent && !isClosed) state.setState(copy.getState().settings);
      isUnsent ||= copy.getState().isUnsent;
      return copy;
    },
    // The server's copy serves a device whose own cannot be read.
    () => undefined,
  );
  const keep = async () => (await deviceCopy)?.setState({ settings: state.getState(), isUnsent });

  async function exchange(): Promise<void> {
    const before = state.getState();
    if (isUnsent) {
      await api.json('PUT', path, before);
      isUnsent = state.getState() !== before;
    } else if (!isClosed) {
      const settings = onionSettingsSchema.parse(await api.json('GET', path));
      if (isUnsent || isClosed) return;
      state.setState(settings);
    }
    await keep();
  }

  // One at a time, so that an older change never arrives after a newer one.
  let exchanging: Promise<unknown> = deviceCopy;
  function exchangeNow(): void {
    clock.clearTimeout(timer);
    exchanging = exchanging.then(exchange).then(
      () => (retryMs = FIRST_RETRY_MS),
      () => {
        exchangeAfter(retryMs);
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      },
    );
  }

  function exchangeAfter(delayMs: number): void {
    clock.clearTimeout(timer);
    if (!isClosed) timer = clock.setTimeout(exchangeNow, delayMs);
  }

  function change(changes: Partial<OnionSettings>): void {
    isUnsent = true;
    state.setState(changes);
    void keep();
    exchangeAfter(SEND_AFTER_MS);
  }

  exchangeNow();
  return {
    state,
    setEnabled(enabled: boolean): void {
      const { before, after } = state.getState();
      // Switching on with both counts at 0 would seem to do nothing.
      change(enabled && before + after === 0 ? { enabled, before: 1 } : { enabled });
    },
    setCount(side: 'before' | 'after', count: number): void {
      change({ enabled: true, [side]: Math.max(0, Math.min(Math.round(count), LIMITS.onionSkinsASide)) });
    },
    setLook(offsets: readonly number[], look: Partial<Omit<OnionEntry, 'offset'>>): void {
      const settings = state.getState();
      const entries = FIRST_ONION_SETTINGS.entries.map(({ offset }) => ({
        ...onionEntryAt(settings, offset),
        ...(offsets.includes(offset) && look),
      }));
      change({ entries });
    },
    /** What cannot be sent now waits on the device until the shot is next opened. */
    dispose(): void {
      isClosed = true;
      clock.clearTimeout(timer);
      if (isUnsent) exchangeNow();
    },
  };
}
