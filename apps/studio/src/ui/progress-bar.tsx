import { StyleSheet, View } from 'react-native';
import { colors, radius } from './tokens';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      // A device reads out the value only if it has all three, and takes only whole numbers of 32 bits.
      aria-valuemin={0}
      aria-valuenow={total > 0 ? Math.round((100 * done) / total) : 0}
      aria-valuemax={100}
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
