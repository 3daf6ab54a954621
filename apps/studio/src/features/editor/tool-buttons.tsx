import type { ToolName } from '@pegbar/editor';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { IconButton } from '@/ui/icon-button';
import {
  Brush,
  Eraser,
  Lasso,
  Move,
  PaintBucket,
  Pipette,
  Shapes,
  Spline,
  type LucideIcon,
} from '@/ui/icons';
import { useEditor } from './editor-context';
import { useCommand, type Command } from './shortcuts';

interface ToolLook {
  readonly tool: ToolName;
  readonly command: Command;
  readonly icon: LucideIcon;
}

const TOOLS: readonly ToolLook[] = [
  { tool: 'brush', command: 'Brush', icon: Brush },
  { tool: 'eraser', command: 'Eraser', icon: Eraser },
  { tool: 'fill', command: 'Fill', icon: PaintBucket },
  { tool: 'lasso', command: 'Lasso', icon: Lasso },
  { tool: 'move', command: 'Move', icon: Move },
  { tool: 'animate', command: 'Animate', icon: Spline },
  { tool: 'shape', command: 'Shape', icon: Shapes },
  { tool: 'eyedropper', command: 'Eyedropper', icon: Pipette },
];

/** In a narrower window, Animate is in the stage's corner. */
const ANIMATE_FROM_WIDTH = 1_000;

export const useIsAnimateInBar = () => useWindowDimensions().width >= ANIMATE_FROM_WIDTH;

/** These change nothing, so a viewer has them too. */
const VIEWER_TOOLS: readonly ToolName[] = ['lasso', 'eyedropper'];

function ToolButton({ tool, command, icon }: ToolLook) {
  const selected = useStore(useEditor().toolMode.state, (state) => state.tool === tool);
  const disabled = !useMayEdit() && !VIEWER_TOOLS.includes(tool);
  return (
    <IconButton
      {...useCommand(command)}
      icon={icon}
      selected={selected}
      disabled={disabled}
      style={styles.tool}
    />
  );
}

export function ToolButtons({ children }: { children?: ReactNode }) {
  const hasAnimate = useIsAnimateInBar();
  return (
    <View role="toolbar" aria-label="Tools" style={styles.tools}>
      {TOOLS.filter(({ tool }) => hasAnimate || tool !== 'animate').map((look) => (
        <ToolButton key={look.tool} {...look} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
  // In the narrowest split view they close up, or the last would be out of reach.
  tool: { flexShrink: 1, minWidth: 36 },
});
