import type { Version } from '@pegbar/model';
import { useQuery } from '@tanstack/react-query';
import { strFromU8 } from 'fflate';
import { Image, StyleSheet } from 'react-native';
import { useSession } from '@/features/sign-in/session';
import { PICTURE_WIDTH } from './version-row';

/** The frame that was last worked on, filling its parent. It shows nothing until it has arrived. */
export function VersionPicture({ version: { shotId, id, posterFrame } }: { version: Version }) {
  const { api } = useSession();
  const path = `/shots/${shotId}/versions/${id}/frames/${posterFrame}.png?width=${2 * PICTURE_WIDTH}&guides`;
  const { data: base64 } = useQuery({
    queryKey: ['version picture', path],
    queryFn: async () => btoa(strFromU8(await api.download(path), true)),
    staleTime: Infinity,
    retry: 3,
  });
  const source = { uri: `data:image/png;base64,${base64}` };
  return base64 && <Image aria-hidden source={source} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
