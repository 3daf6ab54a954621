import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';
import { colors, sizes, space } from './tokens';
import { Tooltip } from './tooltip';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style' | 'disabled' | 'onLongPress'> {
  /** The accessible name, and the tooltip. */
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** In place of an icon: a swatch or an avatar. With neither, it shows its label. */
  children?: ReactNode;
  /** Makes it a toggle. When on it has the accent fill, unless it has a `tint`. */
  selected?: boolean;
  /** Its panel or menu is showing. */
  open?: boolean;
  tint?: string | undefined;
  /** The key that does the same, as the tooltip shows it. */
  shortcut?: string;
  /** To anchor a panel or a menu. */
  ref?: RefObject<View | null>;
}

export function IconButton(props: IconButtonProps) {
  const { label, onPress, icon, children, selected, open, tint, shortcut, ref, style, ...rest } = props;
  const ownRef = useRef<View>(null);
  const anchor = ref ?? ownRef;
  const [hovered, setHovered] = useState(false);
  const filled = selected && !tint;
  const showsLabel = !icon && !children;
  return (
    <>
      <Touchable
        {...rest}
        ref={anchor}
        aria-label={label}
        aria-expanded={open}
        {...(selected !== undefined && toggleState(selected))}
        onPress={() => {
          setHovered(false);
          onPress();
        }}
        onHoverIn={() => setHovered(true)}
        onHoverOut={() => setHovered(false)}
        style={[
          styles.button,
          showsLabel && styles.worded,
          open && styles.open,
          filled && styles.selected,
          style,
        ]}
      >
        {icon && (
          <Icon icon={icon} color={filled ? colors.onAccent : (tint ?? (open ? colors.text : colors.icon))} />
        )}
        {children}
        {showsLabel && (
          <Text strong numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        )}
      </Touchable>
      {hovered && !showsLabel && !open && !rest.disabled && (
        <Tooltip anchor={anchor} label={label} shortcut={shortcut} />
      )}
    </>
  );
}

/** A browser reads the first of these, and a device the second. */
function toggleState(selected: boolean) {
  return { 'aria-pressed': selected, accessibilityState: { selected } };
}

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  worded: { width: 'auto', paddingHorizontal: space.md },
  open: { backgroundColor: colors.control },
  selected: { backgroundColor: colors.accent },
});
