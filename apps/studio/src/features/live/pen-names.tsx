import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '@/features/editor/editor-context';
import { personColor } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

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
const AtPen = memo(function AtPen({ peerId }: { peerId: string }) {
  const { live, view } = useEditor();
  const pen = useStore(live.pens, (pens) => pens.get(peerId));
  useStore(view.state, ({ transform }) => transform);
  if (!pen) return null;
  const { x, y } = view.toArea(pen);
  return (
    <View style={[styles.atPen, { transform: [{ translateX: x }, { translateY: y }] }]}>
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
  return (
    <View testID="pen-names" aria-hidden style={styles.names}>
      {peerIds.map((peerId) => (
        <AtPen key={peerId} peerId={peerId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  atPen: { position: 'absolute', top: space.sm, left: space.sm, maxWidth: 160 },
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    borderTopLeftRadius: 2,
  },
});
