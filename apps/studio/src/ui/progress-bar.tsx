import { StyleSheet, View } from 'react-native';
import { colors, radius } from './tokens';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={done}
      aria-valuemax={total}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.border },
  done: { flex: 1, backgroundColor: colors.accent },
});
