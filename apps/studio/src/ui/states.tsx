import { ProblemError, UnreachableError } from '@pegbar/sync';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { errorMessage } from './error-message';
import { Icon } from './icon';
import { CircleAlert, CloudOff, SearchX, type LucideIcon } from './icons';
import { Text } from './text';
import { colors, radius, space } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.state}>
      <View style={styles.emblem}>
        <Icon icon={icon} size={28} color={colors.textSecondary} />
      </View>
      <Text size="title" role="heading" style={styles.words}>
        {title}
      </Text>
      <Text secondary style={styles.words}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={colors.textSecondary} />
      <Text secondary aria-hidden>
        {label}
      </Text>
    </View>
  );
}

function headlineFor(error: unknown) {
  if (error instanceof UnreachableError) return { icon: CloudOff, title: 'No connection' };
  if (error instanceof ProblemError && error.problem.status === 404)
    return { icon: SearchX, title: 'Not found' };
  return { icon: CircleAlert, title: 'Something went wrong' };
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Another way out, beside "Try again". */
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  return (
    <EmptyState {...headlineFor(error)} message={errorMessage(error)}>
      {children}
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  emblem: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  words: { maxWidth: 340, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.lg,
    marginBottom: space.xxl,
  },
});
