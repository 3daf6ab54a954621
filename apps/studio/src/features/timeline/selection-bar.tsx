import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AcrossButton } from '@/features/across/across-button';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ArrowLeft, ArrowLeftRight, ArrowRight, ClipboardPaste, Copy, Trash2, X } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { DrawingMenu } from './menus/drawing-menu';
import { MenuButton } from './menus/menu-button';

const RATES = ['ones', 'twos', 'threes'];
/** Below this, most icons are in the menu only. */
const ICONS_FROM_WIDTH = 740;

export function SelectionBar() {
  const { timeline, cursor } = useEditor();
  const drawings = useStore(cursor.state, (state) => state.selectedDrawings);
  const canPaste = useStore(timeline.session, ({ copied }) => copied !== undefined);
  const isRoomy = useWindowDimensions().width >= ICONS_FROM_WIDTH;
  const [earlier, later] = [useCommand('Move earlier'), useCommand('Move later')];
  const mayEdit = useMayEdit();
  if (drawings.length === 0) return null;
  const ids = drawings.map(({ id }) => id);
  const holds = new Set(drawings.map(({ holdFrames }) => holdFrames));
  const [sharedHold] = holds.size === 1 ? holds : [];
  return (
    <View role="toolbar" aria-label="Selected drawings" style={styles.bar}>
      <IconButton label="Deselect drawings" shortcut="Escape" icon={X} onPress={timeline.selection.clear} />
      <Text strong tabular numberOfLines={1} style={styles.count}>
        {isRoomy ? counted(drawings.length, 'drawing') : drawings.length}
      </Text>
      {mayEdit &&
        RATES.map((name, i) => (
          <IconButton
            key={name}
            label={`On ${name}`}
            selected={sharedHold === i + 1}
            onPress={() => timeline.setHold(ids, i + 1)}
            tint={colors.accent}
            style={isRoomy ? styles.rate : styles.snugRate}
          >
            <Text
              strong
              maxFontSizeMultiplier={1.2}
              color={sharedHold === i + 1 ? colors.accent : colors.icon}
            >
              {`On ${i + 1}s`}
            </Text>
          </IconButton>
        ))}
      {mayEdit && isRoomy && (
        <>
          <View style={styles.divider} />
          <IconButton {...earlier} icon={ArrowLeft} />
          <IconButton {...later} icon={ArrowRight} />
          <IconButton
            label="Reverse"
            icon={ArrowLeftRight}
            disabled={ids.length < 2}
            onPress={() => timeline.reverseDrawings(ids)}
          />
          <View style={styles.divider} />
          <IconButton
            label="Copy drawings"
            shortcut="Ctrl+C"
            icon={Copy}
            onPress={() => timeline.copyDrawings(ids)}
          />
          <IconButton
            label="Paste drawings"
            shortcut="Ctrl+V"
            icon={ClipboardPaste}
            disabled={!canPaste}
            onPress={() => timeline.pasteDrawings(ids.at(-1))}
          />
          <IconButton
            label="Delete drawings"
            shortcut="Delete"
            icon={Trash2}
            onPress={() => timeline.deleteDrawing(ids)}
          />
          <View style={styles.divider} />
        </>
      )}
      {mayEdit && <AcrossButton />}
      <MenuButton label="Selection options" menu={DrawingMenu} menuProps={{ drawingId: ids[0]! }} />
    </View>
  );
}

/** A paste from another film copies files. Leaving the shot cancels it. */
export function PasteProgress() {
  const { pasting } = useEditor().timeline;
  const slow = useStore(pasting, (state) => state.slow);
  useEffect(() => () => pasting.getState().slow?.cancel(), [pasting]);
  if (!slow) return null;
  return (
    <View role="status" style={[styles.bar, styles.progress]}>
      <ActivityIndicator color={colors.icon} />
      <Text tabular numberOfLines={1} style={styles.count}>
        Pasting from another film… {Math.round(slow.fraction * 100)}%
      </Text>
      <Button kind="quiet" label="Cancel" onPress={slow.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.panel,
  },
  progress: { gap: space.md, paddingLeft: space.md },
  count: { flex: 1 },
  rate: { width: 60 },
  snugRate: { width: 52 },
  divider: { width: 1, height: 24, marginHorizontal: space.sm, backgroundColor: colors.border },
});
