import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { ChevronLeft } from './icons';
import { useLayoutClass } from './layout-class';
import { Text } from './text';
import { sizes, space } from './tokens';

/** The space at a page's sides. Lists apply it inside themselves, so that they scroll from edge to edge. */
export function usePageMargin(): number {
  return useLayoutClass() === 'phone' ? space.lg : space.xxl;
}

interface PageProps {
  title: string;
  subtitle?: string | undefined;
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, onBack, actions, children }: PageProps) {
  return (
    <SafeAreaView style={styles.page}>
      <PageSection>
        <View style={styles.header}>
          {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} style={styles.back} />}
          <View style={styles.titles}>
            {title !== '' && (
              <Text size="title" role="heading" numberOfLines={1}>
                {title}
              </Text>
            )}
            {subtitle !== undefined && (
              <Text size="small" secondary tabular numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </PageSection>
      {children}
    </SafeAreaView>
  );
}

export function PageSection({ children }: { children: ReactNode }) {
  return <View style={[styles.section, { paddingHorizontal: usePageMargin() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  section: { paddingTop: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.target },
  back: { marginLeft: -space.md },
  titles: { flex: 1 },
});
