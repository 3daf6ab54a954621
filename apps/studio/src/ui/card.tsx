import { use, useId, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardDragging } from './card-grid';
import { CardRemarks } from './card-remark';
import { useContextPress } from './context-press';
import { HoldDragArea } from './hold-drag/hold-drag-area';
import { IconButton } from './icon-button';
import { EllipsisVertical } from './icons';
import { Menu, type MenuItem } from './menu';
import type { Anchor } from './overlay/anchored';
import { Text } from './text';
import { colors, radius, sizes, space } from './tokens';
import { Touchable } from './touchable';

interface CardProps {
  /** Of its item, in a grid whose cards can be dragged. */
  id?: string;
  title: string;
  detail: string;
  picture: ReactNode;
  /** A short fact on the picture's corner. */
  badge: string;
  /** A control of its own on the picture's corner, such as who is in it. */
  aside?: ReactNode;
  /** Before the detail, such as a status. */
  chip?: ReactNode;
  /** An icon button beside the menu's. */
  action?: ReactNode;
  onOpen: () => void;
  /** Alt with an arrow key, which moves it without a drag. */
  onStep?: ((direction: 'earlier' | 'later') => void) | undefined;
  menu?: readonly MenuItem[] | undefined;
}

const STEP_KEYS: Partial<Record<string, 'earlier' | 'later'>> = {
  ArrowLeft: 'earlier',
  ArrowUp: 'earlier',
  ArrowRight: 'later',
  ArrowDown: 'later',
};

export function Card(props: CardProps) {
  const { id, title, detail, picture, badge, aside, chip, action, onOpen, onStep, menu } = props;
  const menuButton = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const contextPress = useContextPress(setMenuAt);
  const dragging = use(CardDragging);
  const canDrag = dragging !== undefined && id !== undefined;
  const [remarks, setRemarks] = useState<readonly string[]>([]);
  const [pictureId, detailId] = [useId(), useId()];
  const inBrowser = {
    'aria-describedby': `${pictureId} ${detailId}`,
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'altKey' | 'preventDefault'>) {
      const direction = STEP_KEYS[event.key];
      if (!onStep || !event.altKey || !direction) return;
      event.preventDefault();
      onStep(direction);
    },
  };

  const face = (
    <Touchable
      {...inBrowser}
      aria-label={title}
      accessibilityHint={[...remarks, badge, detail].join(', ')}
      onPress={onOpen}
      {...(menu && !canDrag && contextPress)}
      style={styles.card}
    >
      <View id={pictureId} style={styles.picture}>
        <CardRemarks value={setRemarks}>{picture}</CardRemarks>
        <Text size="small" strong tabular style={styles.badge}>
          {badge}
        </Text>
      </View>
      <View style={[styles.below, menu && styles.besideMenu, action !== undefined && styles.besideBoth]}>
        <Text strong numberOfLines={1}>
          {title}
        </Text>
        <View id={detailId} style={styles.details}>
          <CardRemarks value={setRemarks}>{chip}</CardRemarks>
          <Text size="small" secondary numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        </View>
      </View>
    </Touchable>
  );
  return (
    <View>
      {canDrag ? (
        <HoldDragArea
          testID={`card of ${title}`}
          onLift={(grip) => dragging.current.lift(id, grip)}
          onDrag={(offset) => dragging.current.dragBy(id, offset)}
          onDrop={() => dragging.current.letGo(id, 'drop')}
          onCancel={() => dragging.current.letGo(id, 'cancel')}
          onMenu={setMenuAt}
        >
          {face}
        </HoldDragArea>
      ) : (
        face
      )}
      {aside && <View style={styles.aside}>{aside}</View>}
      {action && <View style={styles.action}>{action}</View>}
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
        <Menu
          label={title}
          caption={title}
          anchor={menuAt}
          items={menu}
          onClose={() => setMenuAt(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, backgroundColor: colors.bar, outlineOffset: 2 },
  picture: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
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
  below: {
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  aside: { position: 'absolute', top: 0, right: 0, maxWidth: '55%', pointerEvents: 'box-none' },
  besideMenu: { paddingRight: sizes.target + space.sm },
  besideBoth: { paddingRight: 2 * sizes.target },
  details: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  detail: { flexShrink: 1 },
  action: { position: 'absolute', right: sizes.target, bottom: space.md - 2 },
  menuButton: { position: 'absolute', right: 0, bottom: space.md - 2 },
});
