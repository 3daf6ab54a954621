import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { personColor } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useFollowing, useOthers } from './use-people';

function Tab({ color, words }: { color: string; words: string }) {
  return (
    <View style={[styles.tab, { backgroundColor: color }]}>
      <Text role="status" strong size="small" numberOfLines={1} color={colors.backdrop}>
        {words}
      </Text>
    </View>
  );
}

/** Says why others can change the shot, and why the playhead moves by itself. */
export function LiveNotes() {
  const isTogether = useStore(useEditor().replica.lock.state, ({ lock }) => lock?.together ?? false);
  const { followedId } = useFollowing();
  const leader = useOthers().find(({ userId }) => userId === followedId);
  if (!leader && !isTogether) return null;
  return (
    <View style={[styles.frame, leader && { borderWidth: 2, borderColor: personColor(leader.userId) }]}>
      {isTogether && <Tab color={colors.icon} words="Drawing together" />}
      {leader && <Tab color={personColor(leader.userId)} words={`Following ${leader.name}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  tab: {
    maxWidth: '48%',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
});
