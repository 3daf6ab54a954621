import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContextPress } from './context-press';
import { IconButton } from './icon-button';
import { EllipsisVertical } from './icons';
import { Menu, type MenuItem } from './menu';
import type { Anchor } from './overlay/anchored';
import { Text } from './text';
import { colors, radius, sizes, space } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  title: string;
  detail: string;
  picture: ReactNode;
  /** A short fact on the picture's corner. */
  badge: string;
  onOpen: () => void;
  menu?: readonly MenuItem[] | undefined;
}

export function Card({ title, detail, picture, badge, onOpen, menu }: CardProps) {
  const menuButton = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const contextPress = useContextPress(setMenuAt);
  return (
    <View>
      <Touchable
        aria-label={title}
        accessibilityHint={`${badge}, ${detail}`}
        onPress={onOpen}
        {...(menu && contextPress)}
        style={styles.card}
      >
        <View style={styles.picture}>
          {picture}
          <Text size="small" strong tabular style={styles.badge}>
            {badge}
          </Text>
        </View>
        <View style={[styles.words, menu && styles.besideMenu]}>
          <Text strong numberOfLines={1}>
            {title}
          </Text>
          <Text size="small" secondary numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      {menu && (
        <IconButton
          ref={menuButton}
          label={`Menu for ${title}`}
          icon={EllipsisVertical}
          open={menuAt !== undefined}
          onPress={() => setMenuAt(menuButton)}
          style={styles.menuButton}
        />
      )}
      {menu && menuAt && (
        <Menu label={title} anchor={menuAt} items={menu} onClose={() => setMenuAt(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, backgroundColor: colors.bar, outlineOffset: 2 },
  picture: { aspectRatio: 16 / 9, backgroundColor: colors.control },
  badge: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  words: { gap: 2, paddingVertical: space.md, paddingHorizontal: space.lg },
  besideMenu: { paddingRight: sizes.target + space.sm },
  menuButton: { position: 'absolute', right: space.xs, bottom: space.sm },
});
