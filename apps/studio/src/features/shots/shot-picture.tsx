import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image, StyleSheet } from 'react-native';
import { useSession } from '@/features/sign-in/session';

const WIDTH_PX = 480;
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

/** A shot's first frame, filling its parent. It shows nothing until it has arrived. */
export function ShotPicture({ shotId, revision }: { shotId: string; revision: number }) {
  const { api } = useSession();
  const { data: uri } = useQuery({
    queryKey: ['shot picture', shotId, revision],
    queryFn: async () =>
      dataUri(await api.download(`/shots/${shotId}/frames/1.png?width=${WIDTH_PX}&guides`)),
    staleTime: Infinity,
    gcTime: KEPT_OUT_OF_VIEW_MS,
    retry: 3,
    placeholderData: keepPreviousData,
  });
  return uri && <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
