import type { Peer } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/tokens';

const SIZE = 24;

/** Overlapping avatars. Where there are more than `most`, the last place counts the rest. */
export function AvatarStack({ people, most }: { people: readonly Peer[]; most: number }) {
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  return (
    <View style={styles.stack}>
      {shown.map(({ userId, name }) => (
        <View key={userId} style={styles.ring}>
          <Avatar userId={userId} name={name} size={SIZE} />
        </View>
      ))}
      {shown.length < people.length && (
        <View style={[styles.ring, styles.rest]}>
          <Text strong size="small" allowFontScaling={false}>
            +{people.length - shown.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const OVERLAP = 12;

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP, pointerEvents: 'none' },
  ring: { marginLeft: -OVERLAP, borderWidth: 2, borderColor: colors.bar, borderRadius: radius.round },
  rest: {
    minWidth: SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
});
