import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, DISABLED_OPACITY, radius, sizes } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View> | undefined;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control: a full-size target that shows hover, press and disabled. */
export function Touchable({ style, children, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View style={[styles.wash, { backgroundColor: pressed ? colors.pressed : colors.hovered }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    borderRadius: radius.control,
    overflow: 'hidden',
    userSelect: 'none',
  },
  disabled: { opacity: DISABLED_OPACITY },
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
