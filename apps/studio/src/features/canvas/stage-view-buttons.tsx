import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { useIsAnimateInBar } from '@/features/editor/tool-buttons';
import { AnimateCornerButton } from '@/features/motion/animate-corner-button';
import { IconButton } from '@/ui/icon-button';
import { Frame, Grid3x3, SquareSquare } from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import { colors } from '@/ui/tokens';

/** Switches between the camera's view and the whole stage, and chooses the guides. */
export function StageViewButtons() {
  const { view, preferences } = useEditor();
  const showsStage = useStore(view.state, (state) => state.showsStage);
  const { showsSafeAreas, showsThirds } = useStore(preferences);
  const anchor = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const guides: MenuItem[] = [
    {
      label: 'Safe areas',
      icon: SquareSquare,
      checked: showsSafeAreas,
      onPress: () => preferences.setState({ showsSafeAreas: !showsSafeAreas }),
    },
    {
      label: 'Thirds',
      icon: Grid3x3,
      checked: showsThirds,
      onPress: () => preferences.setState({ showsThirds: !showsThirds }),
    },
  ];
  const isAnimateInBar = useIsAnimateInBar();
  return (
    <>
      {!isAnimateInBar && <AnimateCornerButton />}
      <IconButton
        {...useCommand('Whole stage')}
        icon={Frame}
        selected={showsStage}
        style={showsStage ? undefined : styles.button}
      />
      <IconButton
        ref={anchor}
        label="Guides"
        icon={Grid3x3}
        open={isOpen}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && <Menu label="Guides" anchor={anchor} items={guides} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.panel } });
