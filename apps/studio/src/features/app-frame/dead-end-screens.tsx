import { router, type ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { SearchX } from '@/ui/icons';
import { EmptyState, ErrorState } from '@/ui/states';
import { colors } from '@/ui/tokens';

export function NotFoundScreen() {
  return (
    <EmptyState icon={SearchX} title="Not found" message="There is no page at this address.">
      <Button label="Go to Films" kind="primary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

/** Replaces the app when a screen throws while it renders. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={styles.screen}>
      <ErrorState error={error} onRetry={() => void retry()} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.backdrop } });
