import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { colors, fonts, radius, sizes, space } from './tokens';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string | undefined;
  /** Called on Enter. */
  onSubmit?: () => void;
  /** Shares the field's row. The label, which must be short, then lies inside the field. */
  leading?: ReactNode;
}

const isBrowser = Platform.OS === 'web';

export function TextField(props: TextFieldProps) {
  const { label, error, onSubmit, leading, style, selectTextOnFocus, onFocus, onBlur, ...rest } = props;
  const [focused, setFocused] = useState(false);
  const errorId = useId();
  const inRow = leading !== undefined;
  return (
    <View style={styles.field}>
      <View style={[styles.field, inRow && styles.row]}>
        {leading}
        <Text
          size="small"
          secondary
          aria-hidden
          numberOfLines={inRow ? 1 : undefined}
          style={inRow && styles.innerLabel}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          {...(error !== undefined && { 'aria-invalid': true, 'aria-describedby': errorId })}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance="dark"
          enterKeyHint="done"
          // The focus stays, so that a refused entry can be corrected.
          // oxlint-disable-next-line typescript/no-deprecated -- React Native Web knows only the older prop.
          {...(isBrowser ? { blurOnSubmit: false } : { submitBehavior: 'submit', selectTextOnFocus })}
          onSubmitEditing={() => onSubmit?.()}
          {...rest}
          onFocus={(event) => {
            // React Native Web selects on a timer, which can fire after the first letters and lose them.
            if (isBrowser && selectTextOnFocus && event.target instanceof HTMLInputElement)
              event.target.select();
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inRow && styles.afterLabel,
            focused && styles.focused,
            error !== undefined && styles.invalid,
            style,
          ]}
        />
      </View>
      {error !== undefined && (
        <Text id={errorId} role="alert" size="small" color={colors.danger}>
          {error}
        </Text>
      )}
    </View>
  );
}

const INNER_LABEL_WIDTH = 44;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  innerLabel: {
    width: INNER_LABEL_WIDTH,
    marginRight: -INNER_LABEL_WIDTH,
    paddingLeft: space.md,
    zIndex: 1,
    pointerEvents: 'none',
  },
  afterLabel: { paddingLeft: INNER_LABEL_WIDTH, paddingRight: space.xs },
  input: {
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari on a phone zooms the page into any field with smaller text.
    fontSize: 16,
  },
  focused: { borderColor: colors.information },
  invalid: { borderColor: colors.danger },
});
