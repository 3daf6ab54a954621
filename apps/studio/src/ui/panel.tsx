import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '@/platform/overlay-keys';
import { IconButton } from './icon-button';
import { X } from './icons';
import { useLayoutClass } from './layout-class';
import { Anchored, type Anchor } from './overlay/anchored';
import { Overlay } from './overlay/overlay';
import { Text } from './text';
import { floatingSurface, sizes, space } from './tokens';

/** Leaves the width slider and Undo within reach, at either side. */
const SIDE_MARGIN = sizes.target + space.xl;

interface PanelProps {
  title: string;
  anchor: Anchor;
  onClose: () => void;
  children: ReactNode;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Shown in place of the title, which still names the panel. */
  heading?: ReactNode;
  /** Stays in view above the children, which scroll. */
  pinned?: ReactNode;
  /** The children reach its edges, and do their own scrolling. */
  bare?: boolean;
  width?: number;
}

/**
 * A popover on a tablet and a sheet on a phone, open for as long as it is rendered.
 * Whatever it does not cover still takes input.
 */
export function Panel({
  title,
  anchor,
  onClose,
  children,
  actions,
  heading,
  pinned,
  bare,
  width = 300,
}: PanelProps) {
  const isSheet = useLayoutClass() === 'phone';
  const insets = useSafeAreaInsets();
  useDismissKey(onClose);
  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          {heading ?? (
            <Text strong role="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {actions}
        <IconButton label="Close" icon={X} onPress={onClose} />
      </View>
      {pinned}
      {bare ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      )}
    </>
  );
  return (
    <Overlay>
      {isSheet ? (
        <KeyboardAvoidingView behavior="padding" style={styles.sheetArea}>
          <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            {content}
          </View>
        </KeyboardAvoidingView>
      ) : (
        <Anchored
          anchor={anchor}
          gap={space.lg}
          sideMargin={SIDE_MARGIN}
          role="dialog"
          aria-label={title}
          style={[styles.popover, { width }]}
        >
          {content}
        </Anchored>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  popover: { ...floatingSurface, overflow: 'hidden' },
  sheetArea: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...floatingSurface,
    maxHeight: '55%',
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
});
