import { use, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDismissKey, useFocusTrap } from '@/platform/overlay-keys';
import { colors } from '../tokens';
import { IsTopModal } from './overlay';

interface ModalLayerProps {
  onClose: () => void;
  children: ReactNode;
  dimmed?: boolean;
  /** False while a stray tap would lose something. */
  closesFromOutside?: boolean;
}

/** Covers the screen, and keeps touches, keys and the screen reader for its children. */
export function ModalLayer({ onClose, children, dimmed, closesFromOutside = true }: ModalLayerProps) {
  const layer = useRef<View>(null);
  useDismissKey(onClose);
  useFocusTrap(layer);
  return (
    <View
      ref={layer}
      style={StyleSheet.absoluteFill}
      accessibilityViewIsModal={use(IsTopModal)}
      onAccessibilityEscape={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closesFromOutside ? onClose : undefined}
        style={[styles.outside, dimmed && styles.dimmed]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  outside: { position: 'absolute', inset: 0, cursor: 'auto', outlineWidth: 0 },
  dimmed: { backgroundColor: colors.scrim },
});
