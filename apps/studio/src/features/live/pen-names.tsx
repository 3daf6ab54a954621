import { transformPoint } from '@pegbar/render';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '@/features/editor/editor-context';
import { personColor } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const WIDEST_NAME = 160;

const Name = memo(function Name({ peerId }: { peerId: string }) {
  const { people } = useEditor().live;
  const name = useStore(people, ({ peers }) => peers.get(peerId)?.name);
  const userId = useStore(people, ({ peers }) => peers.get(peerId)?.userId);
  if (userId === undefined) return null;
  return (
    <View style={[styles.tag, { backgroundColor: personColor(userId) }]}>
      <Text strong size="small" numberOfLines={1} color={colors.backdrop} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </View>
  );
});

/** Only this one view is rendered as the pen moves. */
const AtPen = memo(function AtPen({ peerId, areaWidth }: { peerId: string; areaWidth: number }) {
  const { live, view } = useEditor();
  const pen = useStore(live.pens, (pens) => pens.get(peerId));
  useStore(view.state, ({ transform }) => transform);
  if (!pen) return null;
  const { x, y } = transformPoint(view.transformOf(pen.sequenceId), pen);
  // Near the right edge it would be cut off, or lie under the width slider.
  const isFlipped = areaWidth > 0 && x > areaWidth - WIDEST_NAME;
  const transform = [{ translateX: isFlipped ? x - areaWidth : x }, { translateY: y }];
  return (
    <View style={[styles.atPen, isFlipped ? styles.leftOfPen : styles.rightOfPen, { transform }]}>
      <Name peerId={peerId} />
    </View>
  );
});

/** Each artist's name, beside their pen. */
export function PenNames() {
  const peerIds = useStore(
    useEditor().live.pens,
    useShallow((pens) => [...pens.keys()].sort()),
  );
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="pen-names"
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.names}
    >
      {peerIds.map((peerId) => (
        <AtPen key={peerId} peerId={peerId} areaWidth={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  atPen: {
    position: 'absolute',
    top: space.sm,
    maxWidth: WIDEST_NAME,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  rightOfPen: { left: space.sm, borderTopLeftRadius: 2 },
  leftOfPen: { right: space.sm, borderTopRightRadius: 2 },
  tag: { paddingHorizontal: space.sm, paddingVertical: 2 },
});
