import type { LayerNode } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Contrast, GitCompareArrows, Lock } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { blendNameOf } from './blend-names';

const MARK_SIZE = 13;

function settingsOf(layer: LayerNode): string {
  return `${layer.maskOf === null ? blendNameOf(layer) : 'Mask'} · ${Math.round(layer.opacity * 100)}%`;
}

/** All that a row shows about its layer, for a screen reader. */
export function describeLayer(layer: LayerNode): string {
  const { kind, clipped, maskOf, alphaLocked, conflictOf, visible } = layer;
  const facts = [
    kind === 'group' && 'group',
    clipped && maskOf === null && 'clipped',
    alphaLocked && 'alpha locked',
    conflictOf !== null && 'conflict copy',
    !visible && 'hidden',
  ];
  return [settingsOf(layer), ...facts.filter(Boolean)].join(', ');
}

/** The name, and under it the blend mode, the opacity and the marks. */
export function LayerSummary({ layer, isCurrent }: { layer: LayerNode; isCurrent: boolean }) {
  // The rows have a fixed height, which holds two lines of this size.
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.35 };
  return (
    <View style={styles.summary}>
      <Text {...line} strong={isCurrent} secondary={!layer.visible}>
        {layer.name}
      </Text>
      <View style={styles.settings}>
        {layer.conflictOf !== null && (
          <Icon icon={GitCompareArrows} size={MARK_SIZE} color={colors.information} />
        )}
        {layer.maskOf !== null && <Icon icon={Contrast} size={MARK_SIZE} />}
        {layer.alphaLocked && <Icon icon={Lock} size={MARK_SIZE} />}
        <Text {...line} size="small" secondary tabular style={styles.words}>
          {layer.conflictOf === null || layer.visible ? settingsOf(layer) : 'Conflict copy'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  settings: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
