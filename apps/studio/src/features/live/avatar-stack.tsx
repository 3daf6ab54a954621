import type { Peer } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/tokens';

interface AvatarStackProps {
  people: readonly Peer[];
  most: number;
  size?: number;
  overlap?: number;
}

const RING = 2;

/** Overlapping avatars. Where there are more than `most`, the last place counts the rest. */
export function AvatarStack({ people, most, size = 24, overlap = size / 2 }: AvatarStackProps) {
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  return (
    <View style={[styles.stack, { paddingLeft: overlap }]}>
      {shown.map(({ userId, name }) => (
        <View key={userId} style={[styles.ring, { marginLeft: -overlap }]}>
          <Avatar userId={userId} name={name} size={size} />
        </View>
      ))}
      {shown.length < people.length && (
        <View style={[styles.ring, styles.rest, { marginLeft: -overlap, minWidth: size + 2 * RING }]}>
          <Text strong size="small" allowFontScaling={false}>
            +{people.length - shown.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', pointerEvents: 'none' },
  ring: { borderWidth: RING, borderColor: colors.bar, borderRadius: radius.round },
  rest: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
});
