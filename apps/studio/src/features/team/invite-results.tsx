import { LIMITS } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { CircleAlert, CircleCheck, Info, X } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/tokens';
import type { InviteResult } from './invite-all';

const MARKS = {
  invited: { icon: CircleCheck, color: colors.good },
  'passed over': { icon: Info, color: colors.information },
  failed: { icon: CircleAlert, color: colors.danger },
};

/** Every address, and some of the other lines of a long paste. */
const MOST_SHOWN = 2 * LIMITS.membersInFilm;

export function InviteResults({
  results,
  onDismiss,
}: {
  results: readonly InviteResult[];
  onDismiss: () => void;
}) {
  return (
    <View style={styles.box}>
      <View role="status" aria-live="polite" aria-label="Results" style={styles.lines}>
        {results.slice(0, MOST_SHOWN).map(({ subject, outcome, message }) => (
          <View key={`${outcome} ${subject}`} style={styles.line}>
            <View>
              <Icon {...MARKS[outcome]} size={sizes.smallIcon} />
            </View>
            <Text numberOfLines={4} style={styles.words}>
              {subject} <Text secondary>· {message}</Text>
            </Text>
          </View>
        ))}
      </View>
      <IconButton label="Dismiss results" icon={X} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  lines: { flex: 1, gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, minWidth: 0 },
});
