import { UnreachableError } from '@pegbar/sync';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import type { Resource } from './resource';

interface ListStatusProps {
  list: Resource<readonly unknown[]>;
  /** What to do to fill it. */
  whenEmpty: string;
}

/** One line in place of a panel's list, while that is loading, out of reach or empty. */
export function ListStatus({ list: { value, error, retry }, whenEmpty }: ListStatusProps) {
  if (value?.length) return null;
  const failure = error instanceof UnreachableError ? 'No connection.' : error && errorMessage(error);
  return (
    <View style={styles.status}>
      <Text size="small" secondary style={styles.words}>
        {value ? whenEmpty : (failure ?? 'Loading…')}
      </Text>
      {!value && error && <Button label="Try again" kind="quiet" onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
