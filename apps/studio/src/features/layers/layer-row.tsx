import type { LayerRow as Row } from '@pegbar/editor';
import type { LayerNode } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { Avatar } from '@/ui/avatar';
import { HoldDragArea } from '@/ui/hold-drag/hold-drag-area';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import {
  Check,
  ChevronDown,
  ChevronRight,
  CornerLeftDown,
  Eye,
  EyeOff,
  Folder,
  FolderOpen,
} from '@/ui/icons';
import type { Anchor } from '@/ui/overlay/anchored';
import { Text } from '@/ui/text';
import { colors, DISABLED_OPACITY, radius, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { LayerDetails } from './layer-details';
import { LayerPicture, PICTURE_SIZE } from './layer-picture';
import { describeLayer, LayerSummary } from './layer-summary';
import { indentOf, ROW_HEIGHT } from './list-layout';

/** What a row asks of its list. The object stays the same, so that rows render only when they change. */
export interface RowActions {
  choose(layer: LayerNode, how: 'only' | 'also' | 'range'): void;
  openMenu(layer: LayerNode, anchor: Anchor): void;
  moveOneStep(layer: LayerNode, direction: 'up' | 'down'): void;
  lift(row: Row, grip: Point): void;
  dragBy(offset: Point): void;
  letGo(how: 'drop' | 'cancel'): void;
}

interface LayerRowProps extends Row {
  top: number;
  isCurrent: boolean;
  isSelected: boolean;
  /** A collapsed group that hides the current layer. */
  holdsCurrent: boolean;
  isCollapsed: boolean;
  isCarried: boolean;
  actions: RowActions;
}

type Modifiers = Partial<Pick<MouseEvent, 'shiftKey' | 'ctrlKey' | 'metaKey'>>;

function choiceBy({ shiftKey, ctrlKey, metaKey }: Modifiers) {
  if (shiftKey) return 'range';
  return ctrlKey || metaKey ? 'also' : 'only';
}

export const LayerRow = memo(function LayerRow(props: LayerRowProps) {
  const { layer, depth, top, isCurrent, isSelected, holdsCurrent, isCollapsed, isCarried, actions } = props;
  const { layers, claims } = useEditor();
  const holder = useStore(claims.state, () => claims.holderOf(layer.id));
  const mayEdit = useMayEdit();
  const { id, name, visible } = layer;
  const isGroup = layer.kind === 'group';
  const descriptionId = useId();
  const inBrowser = {
    'aria-describedby': descriptionId,
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'altKey' | 'preventDefault'>) {
      if (!event.altKey || (event.key !== 'ArrowUp' && event.key !== 'ArrowDown')) return;
      event.preventDefault();
      actions.moveOneStep(layer, event.key === 'ArrowUp' ? 'up' : 'down');
    },
  };

  return (
    <View style={[styles.row, { top }, isSelected && styles.selected, isCarried && styles.carried]}>
      <HoldDragArea
        testID={`row of ${name}`}
        onLift={(grip) => actions.lift({ layer, depth }, grip)}
        onDrag={(offset) => actions.dragBy(offset)}
        onDrop={() => actions.letGo('drop')}
        onCancel={() => actions.letGo('cancel')}
        onMenu={(at) => actions.openMenu(layer, at)}
        style={[styles.head, { paddingLeft: space.sm + indentOf(depth) }]}
      >
        {layer.clipped && layer.maskOf === null && (
          <Icon icon={CornerLeftDown} size={sizes.smallIcon} color={colors.textSecondary} />
        )}
        {isGroup && (
          <Touchable
            aria-label={`${isCollapsed ? 'Expand' : 'Collapse'} ${name}`}
            onPress={() => layers.setCollapsed(id, !isCollapsed)}
            style={styles.fold}
          >
            <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={sizes.smallIcon} />
            <Icon icon={isCollapsed ? Folder : FolderOpen} />
          </Touchable>
        )}
        <Touchable
          {...inBrowser}
          aria-label={name}
          aria-current={isCurrent}
          accessibilityHint={describeLayer(layer)}
          accessibilityState={{ selected: isCurrent }}
          onPress={(event) => actions.choose(layer, choiceBy((event?.nativeEvent ?? {}) as Modifiers))}
          style={styles.name}
        >
          {!isGroup && <LayerPicture layer={layer} />}
          <LayerSummary layer={layer} isCurrent={isCurrent} />
          <Text id={descriptionId} style={styles.unseen}>
            {describeLayer(layer)}
          </Text>
        </Touchable>
        {holder && <Avatar userId={holder.userId} name={holder.name} />}
        <Touchable
          role="checkbox"
          aria-label={`Select ${name}`}
          aria-checked={isSelected}
          onPress={() => actions.choose(layer, 'also')}
          style={styles.checkTarget}
        >
          <View style={[styles.check, isSelected && styles.checked]}>
            {isSelected && <Icon icon={Check} size={14} color={colors.onAccent} />}
          </View>
        </Touchable>
        <IconButton
          label={`${visible ? 'Hide' : 'Show'} ${name}`}
          icon={visible ? Eye : EyeOff}
          disabled={!mayEdit}
          tint={visible ? undefined : colors.textSecondary}
          onPress={() => layers.update(id, { visible: !visible })}
        />
      </HoldDragArea>
      {isCurrent && <LayerDetails layer={layer} onMenu={(anchor) => actions.openMenu(layer, anchor)} />}
      {(isCurrent || holdsCurrent) && <View style={styles.bar} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  selected: { backgroundColor: `${colors.accent}21` },
  carried: { opacity: DISABLED_OPACITY },
  bar: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.accent },
  head: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  fold: {
    width: PICTURE_SIZE.width + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  name: {
    flex: 1,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.sm,
  },
  unseen: { display: 'none' },
  checkTarget: { alignItems: 'center', justifyContent: 'center' },
  check: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: `${colors.textSecondary}B3`,
    borderRadius: radius.round,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
