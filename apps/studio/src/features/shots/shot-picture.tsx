import { fetchThumbnail, isGone, storedThumbnail, type ServerApi } from '@pegbar/sync';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '@/features/offline/keep-for-offline';
import { useSession } from '@/features/sign-in/session';

const STILL_MS = 120;
const KEPT_OUT_OF_VIEW_MS = 60_000;
const BYTES_A_CALL = 8_192;

/** A browser's image cannot send the token, and a device cannot make a Blob of bytes. Both show this. */
function dataUri(png: Uint8Array): string {
  let binary = '';
  for (let start = 0; start < png.length; start += BYTES_A_CALL) {
    binary += String.fromCharCode(...png.subarray(start, start + BYTES_A_CALL));
  }
  return `data:image/png;base64,${btoa(binary)}`;
}

/** Cards that only fly past, as the scrollbar is dragged, ask the server for nothing. */
function onceStill(api: ServerApi, signal: AbortSignal): ServerApi {
  async function download(path: string): Promise<Uint8Array> {
    await new Promise((resolve) => setTimeout(resolve, STILL_MS));
    if (signal.aborted) throw new Error('The card has left the screen.');
    return api.download(path);
  }
  return { ...api, download };
}

/** A shot's first frame, filling its parent. Until that arrives, it shows the one that the device has, if any. */
export function ShotPicture({ shotId, revision }: { shotId: string; revision: number }) {
  const session = useSession();
  const store = useDevice(({ workspace }) => workspace?.platform.store) ?? session.store;
  const subscribed = useIsFocused();
  const fresh = useQuery({
    queryKey: ['shot picture', shotId, revision],
    queryFn: async ({ signal }) =>
      dataUri(await fetchThumbnail({ store, api: onceStill(session.api, signal) }, shotId, revision)),
    subscribed,
    staleTime: Infinity,
    gcTime: KEPT_OUT_OF_VIEW_MS,
    retry: (_failures, error) => !isGone(error),
    placeholderData: keepPreviousData,
  });
  const earlier = useQuery({
    queryKey: ['earlier shot picture', shotId],
    async queryFn() {
      const png = await storedThumbnail(store, shotId);
      return png ? dataUri(png) : null;
    },
    enabled: fresh.data === undefined,
    gcTime: 0,
  });
  const uri = fresh.data ?? earlier.data;
  return uri && <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
