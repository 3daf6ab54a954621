import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/ui/icon';
import { Repeat } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { BLOCK_INSET, BLOCK_RADIUS } from './timeline-styles';
import { ROW_HEIGHT, useFramesInSight, useLeftOfFrame } from './timeline-view';

const HEIGHT = ROW_HEIGHT - 2 * BLOCK_INSET;
const STRIPE_GAP = 16;

/** The frames in which a loop shows its drawings again. */
export function Repeats({ first, last }: { first: number; last: number }) {
  const sight = useFramesInSight();
  const leftOf = useLeftOfFrame();
  if (last < sight.first || first > sight.last) return null;
  const left = leftOf(Math.max(first, sight.first)) + 1;
  const width = Math.max(1, leftOf(Math.min(last, sight.last) + 1) - 1 - left);
  // The stripes belong to the track, and so stay put as the part in sight changes.
  const start = -HEIGHT - STRIPE_GAP - (left % STRIPE_GAP);
  const stripes = Array.from(
    { length: Math.ceil((width - start) / STRIPE_GAP) },
    (_, i) => `M${start + i * STRIPE_GAP} ${HEIGHT}l${HEIGHT} -${HEIGHT}`,
  );
  return (
    <View style={[styles.repeats, { left, width }]}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={stripes.join('')}
          stroke="#FFFFFF"
          strokeOpacity={0.05}
          strokeWidth={5.5}
          strokeLinecap="square"
        />
      </Svg>
      {first >= sight.first && (
        <View style={styles.label}>
          <Icon icon={Repeat} size={14} color={colors.textSecondary} />
          <Text size="small" secondary numberOfLines={1}>
            repeats
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  repeats: {
    position: 'absolute',
    top: BLOCK_INSET,
    height: HEIGHT,
    justifyContent: 'center',
    borderRadius: BLOCK_RADIUS,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF05',
    pointerEvents: 'none',
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
});
