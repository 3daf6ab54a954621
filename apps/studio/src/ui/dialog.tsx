import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ModalLayer } from './overlay/modal-layer';
import { Overlay } from './overlay/overlay';
import { Text } from './text';
import { floatingSurface, space } from './tokens';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, with the main one last. */
  actions: ReactNode;
  closesFromOutside?: boolean;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, children, actions, closesFromOutside = true }: DialogProps) {
  return (
    <Overlay modal>
      <ModalLayer dimmed onClose={onClose} closesFromOutside={closesFromOutside}>
        <KeyboardAvoidingView behavior="padding" style={styles.area}>
          <SafeAreaView style={[styles.area, styles.centred]}>
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                <Text size="title" role="heading">
                  {title}
                </Text>
                {children}
                <View style={styles.actions}>{actions}</View>
              </ScrollView>
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { ...floatingSurface, width: '100%', maxWidth: 400, flexShrink: 1 },
  body: { padding: space.xl, gap: space.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
});
