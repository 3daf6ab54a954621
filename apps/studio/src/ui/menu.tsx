import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Check, type LucideIcon } from './icons';
import { Anchored, type Anchor } from './overlay/anchored';
import { ModalLayer } from './overlay/modal-layer';
import { Overlay } from './overlay/overlay';
import { Text } from './text';
import { colors, floatingSurface, sizes, space } from './tokens';
import { Touchable } from './touchable';

export interface MenuItem {
  readonly label: string;
  readonly icon?: LucideIcon;
  /** Makes it one of a set of choices, of which the chosen one has a tick. */
  readonly checked?: boolean;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly danger?: boolean;
}

interface MenuProps {
  label: string;
  anchor: Anchor;
  items: readonly MenuItem[];
  /** Also called when an item is chosen, before its `onPress`. */
  onClose: () => void;
  /** A quiet line above the items. */
  caption?: string;
}

/** Open for as long as it is rendered. */
export function Menu({ label, anchor, items, onClose, caption }: MenuProps) {
  return (
    <Overlay modal>
      <ModalLayer onClose={onClose}>
        <Anchored anchor={anchor} style={styles.menu}>
          {caption !== undefined && (
            <Text size="small" secondary numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          )}
          <ScrollView>
            <View role="menu" aria-label={label}>
              {items.map((item) => (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  aria-current={item.checked}
                  accessibilityState={{ selected: item.checked }}
                  disabled={item.disabled}
                  onPress={() => {
                    onClose();
                    item.onPress();
                  }}
                  style={styles.item}
                >
                  {item.icon && (
                    <Icon
                      icon={item.icon}
                      size={sizes.smallIcon}
                      color={item.danger ? colors.danger : colors.icon}
                    />
                  )}
                  <Text color={item.danger ? colors.danger : colors.text} style={styles.label}>
                    {item.label}
                  </Text>
                  {item.checked && <Icon icon={Check} size={sizes.smallIcon} color={colors.accent} />}
                </Touchable>
              ))}
            </View>
          </ScrollView>
        </Anchored>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: { ...floatingSurface, width: 232, padding: space.xs },
  caption: { paddingHorizontal: space.md, paddingVertical: space.sm },
  label: { flex: 1 },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
});
