import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { X } from './icons';
import { useIsShort, useLayoutClass } from './layout-class';
import { ModalLayer } from './overlay/modal-layer';
import { Overlay } from './overlay/overlay';
import { Text } from './text';
import { colors, floatingSurface, space } from './tokens';

interface LargePanelProps {
  title: string;
  subtitle: string | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** Covers all of a phone's screen, and nearly all of a tablet's. Open for as long as it is rendered. */
export function LargePanel({ title, subtitle, onClose, children }: LargePanelProps) {
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  const fillsWindow = isPhone || isShort;
  return (
    <Overlay modal>
      <ModalLayer dimmed onClose={onClose}>
        <SafeAreaView style={[styles.fill, fillsWindow ? styles.ground : styles.margin]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.fill, !fillsWindow && styles.panel]}
          >
            <View style={styles.header}>
              <Text strong role="heading">
                {title}
              </Text>
              <Text secondary numberOfLines={1} style={styles.fill}>
                {subtitle}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
            {children}
          </View>
        </SafeAreaView>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { backgroundColor: colors.panel },
  margin: { padding: space.xxl, pointerEvents: 'box-none' },
  panel: { ...floatingSurface, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
