import type { ToolSettingsRecord } from '@pegbar/model';
import type { Platform } from '../platform.ts';
import type { ToolSettings } from '../tools/tool-settings.ts';
import type { CustomTips } from './custom-tips.ts';

const PATH = '/me/tool-settings';
/** A slider's drag is sent once, when it has come to rest. */
const SEND_AFTER_MS = 1_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** Keeps this device's brush, eraser, colour and tips level with the server's, from the first `resume`. */
export function followUser(
  { api, clock }: Pick<Platform, 'api' | 'clock'>,
  settings: ToolSettings,
  tips: CustomTips,
) {
  let phase: 'waiting' | 'following' | 'stopped' = 'waiting';
  let exchanging = Promise.resolve();
  let retryMs = FIRST_RETRY_MS;
  let timer: unknown;

  async function take(record: ToolSettingsRecord | null): Promise<void> {
    if (!record) return;
    // The tips come first, so that no stroke is made without them.
    await Promise.all([tips.load(record.brush.tipKey), tips.load(record.eraser.tipKey)]);
    if (phase !== 'stopped') settings.merge(record);
  }

  /** It reads before it writes, so that a new colour does not carry an old brush with it. */
  async function exchange(): Promise<void> {
    await take(await api.json<ToolSettingsRecord | null>('GET', PATH));
    const unsent = settings.unsentRecord();
    if (unsent) await take(await api.json<ToolSettingsRecord>('PUT', PATH, unsent));
    await tips.fetchMissing();
  }

  function exchangeAfter(delayMs: number): void {
    clock.clearTimeout(timer);
    if (phase === 'following') timer = clock.setTimeout(() => void exchangeNow(), delayMs);
  }

  function exchangeNow(): Promise<void> {
    clock.clearTimeout(timer);
    exchanging = exchanging.then(exchange).then(
      () => void (retryMs = FIRST_RETRY_MS),
      () => {
        exchangeAfter(retryMs);
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      },
    );
    return exchanging;
  }

  const unsubscribe = settings.state.subscribe((state, before) => {
    if (state.latestAtMs !== before.latestAtMs && settings.unsentRecord()) exchangeAfter(SEND_AFTER_MS);
  });

  return {
    /** Call it at the start, and whenever the network or the app comes back. A failure is tried again later. */
    resume: (): Promise<void> => {
      if (phase === 'stopped') return exchanging;
      phase = 'following';
      tips.forgetList();
      return exchangeNow();
    },
    stop(): void {
      phase = 'stopped';
      clock.clearTimeout(timer);
      unsubscribe();
    },
  };
}
