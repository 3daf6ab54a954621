import type { CacheUse, DeviceCache } from '@pegbar/sync';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/features/server-data/query-client';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { ChevronDown } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useDevice } from './keep-for-offline';

const LIMITS_BYTES = [250e6, 500e6, 1e9, 2e9, 5e9, 10e9];
const USE_KEY = ['device storage'];

const KINDS = [
  { field: 'keptBytes', label: 'Kept on this device', color: colors.good },
  { field: 'workBytes', label: 'Open shots and unsent work', color: colors.information },
  { field: 'cachedBytes', label: 'Recently used', color: colors.textSecondary },
] as const;

/** "840 kB", "1.2 GB" */
function sizeLabel(bytes: number): string {
  if (bytes < 999_000) return `${Math.ceil(bytes / 1e3)} kB`;
  const [unit, count] = bytes < 999e6 ? ['MB', bytes / 1e6] : ['GB', bytes / 1e9];
  return `${Number(count.toFixed(count < 10 ? 1 : 0))} ${unit}`;
}

function Shares({ use }: { use: CacheUse }) {
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {KINDS.map(({ field, color }) => (
          <View
            key={field}
            style={{ flexGrow: use[field], minWidth: use[field] && 2, backgroundColor: color }}
          />
        ))}
        <View style={{ flexGrow: Math.max(0, use.limitBytes - use.cachedBytes) }} />
      </View>
      {KINDS.map(({ field, label, color }) => (
        <View key={field} role="group" aria-label={label} style={styles.row}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text style={styles.label}>{label}</Text>
          <Text secondary tabular>
            {sizeLabel(use[field])}
          </Text>
        </View>
      ))}
    </>
  );
}

function Controls({ cache, use }: { cache: DeviceCache; use: CacheUse }) {
  const limitButton = useRef<View>(null);
  const [isChoosing, setChoosing] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: () => Promise<CacheUse>) => change(),
    onSuccess: (next) => queryClient.setQueryData(USE_KEY, next),
  });
  const limits = LIMITS_BYTES.map((bytes) => ({
    label: sizeLabel(bytes),
    checked: bytes === use.limitBytes,
    onPress: () => mutate(() => cache.setLimit(bytes)),
  }));
  return (
    <>
      <View style={styles.buttons}>
        <Button
          ref={limitButton}
          label={`Limit: ${sizeLabel(use.limitBytes)}`}
          icon={ChevronDown}
          onPress={() => setChoosing(true)}
        />
        <Button
          label="Free up space"
          busy={isPending}
          disabled={use.cachedBytes === 0}
          onPress={() => mutate(() => cache.freeUp())}
        />
      </View>
      {error && (
        <Text role="alert" color={colors.danger}>
          {errorMessage(error)}
        </Text>
      )}
      {isChoosing && (
        <Menu label="Limit" anchor={limitButton} items={limits} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

/** What Pegbar's files take up on this device, their limit, and a way to free some. */
export function DeviceStorage() {
  const cache = useDevice(({ workspace }) => workspace?.cache);
  const {
    data: use,
    error,
    refetch,
  } = useQuery({ queryKey: USE_KEY, enabled: cache !== undefined, queryFn: () => cache!.tidy() });
  if (!use || !cache) {
    return (
      <View style={styles.row}>
        <Text secondary style={styles.label}>
          {error ? errorMessage(error) : 'Measuring…'}
        </Text>
        {error && <Button label="Try again" onPress={() => void refetch()} />}
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Shares use={use} />
      <Text size="small" secondary>
        The limit and “Free up space” touch only recently used files. They download again when you next open
        their shots.
      </Text>
      <Controls cache={cache} use={use} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  bar: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
  label: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
