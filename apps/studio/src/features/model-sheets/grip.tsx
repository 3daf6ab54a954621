import type { Point, Rect } from '@pegbar/render';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useEditor } from '@/features/editor/editor-context';
import { claimTouches } from '@/platform/claim-touches';
import { useSheetWindow } from './window-state';

interface GripProps {
  frame: Rect;
  /** The frame after a drag of this much. */
  change: (start: Rect, by: Point) => Rect;
}

/** A drag outlives the renders that it causes, and each of those brings a new frame. */
function createDrag(ignoresTouch: () => boolean) {
  // An object, because the worklets compiler copies the variables that a gesture's callbacks use.
  const state: { start?: { frame: Rect; x: number; y: number } | undefined } = {};
  return ({ frame, change }: GripProps) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ absoluteX: x, absoluteY: y, pointerType }) => {
        state.start = pointerType === PointerType.TOUCH && ignoresTouch() ? undefined : { frame, x, y };
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const { start } = state;
        if (start)
          useSheetWindow.setState({
            frame: change(start.frame, { x: absoluteX - start.x, y: absoluteY - start.y }),
          });
      });
}

/** A part of the window to drag it by. It moves with the pointer, so unlike a `DragArea` it measures on the screen. */
export function Grip({ frame, change, ...view }: GripProps & ViewProps) {
  const { input } = useEditor();
  const [gestureFor] = useState(() => createDrag(input.ignoresTouch));
  return (
    <GestureDetector gesture={gestureFor({ frame, change })}>
      <View {...view} ref={claimTouches} collapsable={false} />
    </GestureDetector>
  );
}
