import type { LayerNode } from '@pegbar/model';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { Icon } from '@/ui/icon';
import { Folder } from '@/ui/icons';

export const PICTURE_SIZE = { width: 64, height: 36 } as const;

const AS_PAINTED = {
  parentGroupId: null,
  maskOf: null,
  visible: true,
  opacity: 1,
  blendMode: 'normal',
} as const;

/** A layer's own pixels, whatever its settings do to them. */
export function LayerPicture({ layer }: { layer: LayerNode }) {
  const alone = useMemo(() => [{ ...layer, ...AS_PAINTED }], [layer]);
  if (layer.kind !== 'group') return <Thumbnail layers={alone} style={PICTURE_SIZE} />;
  return (
    <View style={styles.folder}>
      <Icon icon={Folder} />
    </View>
  );
}

const styles = StyleSheet.create({
  folder: { ...PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
