import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts } from './tokens';

interface TextProps extends NativeTextProps {
  /** 12, 14 or 22 pt. */
  size?: 'small' | 'body' | 'title';
  strong?: boolean;
  secondary?: boolean;
  color?: string;
  /** Figures of equal width, so that a counter stays still. */
  tabular?: boolean;
}

export function Text({ size = 'body', strong, secondary, color, tabular, style, ...rest }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[size],
        strong && styles.strong,
        tabular && styles.tabular,
        { color: color ?? (secondary ? colors.textSecondary : colors.text) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
});
