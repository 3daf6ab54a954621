import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { BouncingBall } from './bouncing-ball';

interface SignInFrameProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInFrame({ title, message, children }: SignInFrameProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.column}>
            <BouncingBall />
            <View style={styles.words}>
              <Text size="title" role="heading">
                {title}
              </Text>
              <Text secondary>{message}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  column: { width: '100%', maxWidth: 360, gap: space.lg },
  words: { gap: space.xs, marginTop: space.md },
});
