import type { DrawingNode } from '@pegbar/model';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { useEditor } from '@/features/editor/editor-context';
import { useContextPress } from '@/ui/context-press';
import { Copy, Eye, EyeOff, Timer, Trash2 } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { pressX } from '@/ui/press-x';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { HoldDialog } from './hold-dialog';
import { FRAME_WIDTH, leftOfFrame, ROW_HEIGHT } from './timeline-view';

const THUMBNAIL_WIDTH = 44;
const HOLD_SHOWN_FROM = 4;

interface DrawingBlockProps {
  drawing: DrawingNode;
  /** From 1, within its sequence. */
  number: number;
  firstFrame: number;
  sequenceId: string;
}

export const DrawingBlock = memo(function DrawingBlock({
  drawing,
  number,
  firstFrame,
  sequenceId,
}: DrawingBlockProps) {
  const { timeline, cursor } = useEditor();
  const { id, holdFrames, hidden, layers } = drawing;
  const isCurrent = useStore(cursor.state, (state) => state.drawing?.id === id);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const menuPress = useContextPress(setMenuAt);
  const [settingHold, setSettingHold] = useState(false);
  const label = `Drawing ${number}, hold ${holdFrames}${hidden ? ', hidden' : ''}`;

  const items = [
    { label: 'Set hold', icon: Timer, onPress: () => setSettingHold(true) },
    { label: 'Duplicate', icon: Copy, onPress: () => timeline.duplicateDrawing(id) },
    {
      label: hidden ? 'Show' : 'Hide',
      icon: hidden ? Eye : EyeOff,
      onPress: () => timeline.setDrawingHidden(id, !hidden),
    },
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => timeline.deleteDrawing(id) },
  ];

  return (
    <>
      <Touchable
        aria-label={label}
        aria-current={isCurrent}
        onPress={(event) =>
          timeline.seek(
            firstFrame + Math.min(holdFrames - 1, Math.floor(pressX(event) / FRAME_WIDTH)),
            sequenceId,
          )
        }
        {...menuPress}
        style={[styles.place, { left: leftOfFrame(firstFrame), width: holdFrames * FRAME_WIDTH }]}
      >
        <View style={[styles.block, isCurrent && styles.current]}>
          <Thumbnail layers={layers} style={[styles.thumbnail, hidden && styles.hidden]} />
          {holdFrames >= HOLD_SHOWN_FROM && (
            <Text size="small" secondary tabular>
              {holdFrames}
            </Text>
          )}
        </View>
      </Touchable>
      {menuAt && <Menu label={label} anchor={menuAt} items={items} onClose={() => setMenuAt(undefined)} />}
      {settingHold && <HoldDialog drawing={drawing} onClose={() => setSettingHold(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: 0,
    height: ROW_HEIGHT,
    minWidth: 0,
    paddingVertical: 3,
    paddingHorizontal: 1,
  },
  block: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 7,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
  current: { borderColor: colors.accent },
  thumbnail: { width: THUMBNAIL_WIDTH, height: 32, flexShrink: 1 },
  hidden: { opacity: 0.25 },
});
