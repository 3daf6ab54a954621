import { StyleSheet, View } from 'react-native';
import { personColor } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useFollowing, useOthers } from './use-people';

/** Says why the playhead moves by itself. */
export function FollowingNote() {
  const { followedId } = useFollowing();
  const leader = useOthers().find(({ userId }) => userId === followedId);
  if (!leader) return null;
  const color = personColor(leader.userId);
  return (
    <View style={[styles.frame, { borderColor: color }]}>
      <View style={[styles.tab, { backgroundColor: color }]}>
        <Text role="status" strong size="small" numberOfLines={1} color={colors.backdrop}>
          Following {leader.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 2,
    pointerEvents: 'none',
  },
  tab: {
    maxWidth: '60%',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
});
