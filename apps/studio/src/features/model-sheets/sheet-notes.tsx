import { UnreachableError } from '@pegbar/sync';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

/** In place of a sheet. The window is too small for a screen's empty state. */
export function SheetNote({ text, children }: { text: string; children: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={styles.note}>
      <Text secondary style={styles.words}>
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

export function SheetTrouble({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isOffline = error instanceof UnreachableError;
  return (
    <SheetNote text={isOffline ? 'This is not on the device yet. Connect to see it.' : errorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </SheetNote>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  words: { textAlign: 'center' },
});
