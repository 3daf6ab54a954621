import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AcrossTask } from '@/features/across/across-task';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { FillOptions } from '@/features/fill/fill-options';
import { AnimateButton, AnimateOptions } from '@/features/motion/animate-options';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { FlipHorizontal2, FlipVertical2, RotateCwSquare, X } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, floatingSurface, space } from '@/ui/tokens';
import { useClipboardItems } from './clipboard-menu';
import { RAIL_ROOM } from './width-rail';

/** The flip icons are named after the mirror's axis, and the buttons after the way the artwork goes. */
function MoveOptions() {
  const { mover } = useEditor();
  return (
    <>
      <IconButton
        label="Flip horizontally"
        icon={FlipVertical2}
        onPress={() => mover.transformInPlace([-1, 0, 0, 1, 0, 0])}
      />
      <IconButton
        label="Flip vertically"
        icon={FlipHorizontal2}
        onPress={() => mover.transformInPlace([1, 0, 0, -1, 0, 0])}
      />
      <IconButton
        label="Turn a quarter"
        icon={RotateCwSquare}
        onPress={() => mover.transformInPlace([0, 1, -1, 0, 0, 0])}
      />
    </>
  );
}

function SelectionOptions({ withClipboard }: { withClipboard: boolean }) {
  const items = useClipboardItems();
  const deselect = useCommand('Deselect');
  const isPhone = useLayoutClass() === 'phone';
  return (
    <>
      {withClipboard && items.map((item) => <IconButton key={item.label} {...item} />)}
      {isPhone ? (
        <IconButton {...deselect} icon={X} />
      ) : (
        <Button kind="quiet" label={deselect.label} onPress={deselect.onPress} />
      )}
    </>
  );
}

const HINTS: Record<string, string> = {
  lasso: 'Draw around what you want to select',
  shape: 'Draw a line, an ellipse or a polygon',
};

/** The current tool's own controls, in a bar over the top of the canvas. */
export function ToolOptions({ railSide }: { railSide: 'left' | 'right' }) {
  const { toolMode, selection, across, lightTable } = useEditor();
  const tool = useStore(toolMode.state, (state) => state.tool);
  const hasSelection = useStore(selection, ({ outline }) => outline !== undefined);
  const isPhone = useLayoutClass() === 'phone';
  const task = useStore(across.state, (state) => state.task);
  // Shift and trace has its own bar in the same place.
  const isShifting = useStore(lightTable.shifter.state, ({ chosenId }) => chosenId !== undefined);
  if (isShifting) return null;
  const hint = hasSelection || task ? undefined : HINTS[tool];
  if (hint) {
    return (
      <View style={[styles.top, styles.passive]}>
        <Text size="small" secondary style={styles.hint}>
          {hint}
        </Text>
      </View>
    );
  }
  if (tool !== 'fill' && tool !== 'move' && tool !== 'animate' && !hasSelection && !task) return null;
  return (
    <View style={[styles.top, isPhone && { [railSide]: RAIL_ROOM }]}>
      <View role="toolbar" aria-label="Tool options" style={styles.bar}>
        {(task ?? tool) === 'fill' && <FillOptions />}
        {tool === 'move' && <MoveOptions />}
        {tool === 'animate' && <AnimateOptions />}
        <AcrossTask />
        {tool === 'move' && !hasSelection && !task && <AnimateButton />}
        {hasSelection && <SelectionOptions withClipboard={tool === 'lasso' || tool === 'move'} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { top: space.xs, pointerEvents: 'none' },
  hint: { paddingHorizontal: space.sm, borderRadius: space.sm, backgroundColor: colors.backdrop },
  bar: {
    ...floatingSurface,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
