import type { LayerNode } from '@pegbar/model';
import { layerSteps } from '@pegbar/render';
import { useEffect, useMemo, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { colors } from '@/ui/tokens';

interface ThumbnailProps {
  layers: readonly LayerNode[];
  size?: 'small' | 'close' | 'large';
  style: StyleProp<ViewStyle>;
}

/** A small picture of some layers. The old picture stays until the new one is ready. */
export function Thumbnail({ layers, size, style }: ThumbnailProps) {
  const { thumbnails } = useEditor();
  const steps = useMemo(() => layerSteps(layers), [layers]);
  const [uri, setUri] = useState(() => thumbnails.peek(steps, size));
  useEffect(() => thumbnails.request(steps, setUri, size), [thumbnails, steps, size]);
  return (
    <View aria-hidden style={[styles.paper, style]}>
      {uri !== undefined && (
        <Image source={{ uri }} fadeDuration={0} resizeMode="cover" style={styles.picture} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: 4, overflow: 'hidden', backgroundColor: colors.paper, pointerEvents: 'none' },
  picture: { flex: 1 },
});
