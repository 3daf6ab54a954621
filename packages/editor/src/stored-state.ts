import type { Clock, DeviceStore } from '@pegbar/sync';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SAVE_AFTER_MS = 300;

/** State that outlasts the app's run on this device. `schema` must give a default for whatever is missing. */
export async function storedState<State>(
  { store, clock }: { readonly store: DeviceStore; readonly clock: Clock },
  key: string,
  schema: ZodType<State>,
): Promise<StoreApi<State>> {
  const stored = (await store.get(key)) as string | undefined;
  const state = createStore(() => schema.parse(JSON.parse(stored ?? '{}')));
  let timer: unknown;
  state.subscribe((value) => {
    clock.clearTimeout(timer);
    // On a full device it lasts only until the app closes. Saving is what reports a full device.
    const save = () => void store.write({ put: [[key, JSON.stringify(value)]] }).catch(() => undefined);
    timer = clock.setTimeout(save, SAVE_AFTER_MS);
  });
  return state;
}
