import type { MemberFilm, Shot } from '@pegbar/model';
import { storedResource } from '@pegbar/sync';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CardPill } from '@/ui/card-pill';
import { Check, CloudDownload, CloudUpload, HardDrive } from '@/ui/icons';
import { colors, space } from '@/ui/tokens';
import { useDevice } from './keep-for-offline';

/** Whether the device has all of a shot, or without `shotId` all of a film. */
function useAvailability(filmId: string, shotId: string | undefined, version: string) {
  const workspace = useDevice((device) => device.workspace);
  const changes = useDevice(({ kept }) => kept?.changes);
  return useQuery({
    queryKey: ['on this device', filmId, shotId, version, changes],
    enabled: workspace !== undefined,
    subscribed: useIsFocused(),
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn() {
      const { offline, platform } = workspace!;
      const listed = () => storedResource<Shot[]>(platform.store, `/films/${filmId}/shots`);
      const shotIds = shotId ? [shotId] : ((await listed()) ?? []).map(({ id }) => id);
      return { shotIds, isWhole: await offline.hasWhole(filmId, shotIds) };
    },
  }).data;
}

function OfflineBadge({ filmId, shotId, version }: { filmId: string; shotId?: string; version: string }) {
  const id = shotId ?? filmId;
  const { shotIds = [], isWhole } = useAvailability(filmId, shotId, version) ?? {};
  const isKept = useDevice(({ kept }) => kept?.films.has(filmId) || kept?.shots.has(id));
  const percent = useDevice(({ kept }) => {
    const fraction = kept?.progress[id];
    return fraction === undefined ? undefined : Math.floor(fraction * 100);
  });
  // Work that is simply on its way would only flash by.
  const isUnsent = useDevice(({ waiting }) =>
    waiting?.some(({ shot, save }) => save.status === 'failed' && (shot.id === id || shot.filmId === id)),
  );

  function availability() {
    if (isKept && percent !== undefined)
      return <CardPill icon={CloudDownload} color={colors.information} label={`Downloading ${percent}%`} />;
    if (isKept && isWhole) return <CardPill icon={HardDrive} color={colors.good} label="Kept" />;
    if (isKept && isWhole === false)
      return <CardPill icon={CloudDownload} color={colors.icon} label="Waiting to download" />;
    return (
      isWhole && shotIds.length > 0 && <CardPill icon={Check} color={colors.icon} label="Available offline" />
    );
  }

  return (
    <View style={styles.corner}>
      {isUnsent && <CardPill icon={CloudUpload} color={colors.danger} label="Unsent work" />}
      {availability()}
    </View>
  );
}

/** These place themselves in the top left corner of a card's picture. */
export function ShotOfflineBadge({ shot }: { shot: Shot }) {
  return <OfflineBadge filmId={shot.filmId} shotId={shot.id} version={shot.updatedAt} />;
}

export function FilmOfflineBadge({ film }: { film: MemberFilm }) {
  return <OfflineBadge filmId={film.id} version={film.updatedAt} />;
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'flex-start',
    gap: space.xs,
    pointerEvents: 'none',
  },
});
