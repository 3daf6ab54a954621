import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './button';
import { CircleAlert, Info } from './icons';
import { useLayoutClass } from './layout-class';
import { Notice } from './notice';
import { colors, floatingSurface, space } from './tokens';

interface ToastOptions {
  readonly error?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 10_000;
/** Clears the editor's top bar, and the bar of tool options under it. */
export const TOP_OFFSET = { tablet: 116, phone: 164 };

/** Replaces the toast that is showing, if any. */
export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

const config: ToastConfig = {
  notice: ({ text1 = '', props: { error, action }, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible && (
      <Notice
        icon={error ? CircleAlert : Info}
        tint={error ? colors.danger : colors.information}
        message={text1}
        style={styles.toast}
      >
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Notice>
    ),
};

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + TOP_OFFSET[useLayoutClass()];
  return <Toast config={config} type="notice" topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  // A stroke that starts under a toast still reaches the canvas. Only its button takes a press.
  toast: { ...floatingSurface, maxWidth: 480, marginHorizontal: space.lg, pointerEvents: 'box-none' },
});
