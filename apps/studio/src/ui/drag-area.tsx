import { useState } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { claimTouches } from '@/platform/claim-touches';

/** Relative to the area, and not limited to it. */
interface DragPoint {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
  /** The press that starts the drag. */
  readonly first: boolean;
}

interface DragHandlers {
  onDrag: (point: DragPoint) => void;
  onDrop: () => void;
  /** The finger turned out to be a palm. */
  onCancel: () => void;
  /** Palm rejection: while this is true a finger starts no drag, and cancels the one that it started. */
  ignoreTouch?: (() => boolean) | undefined;
  disabled?: boolean | undefined;
}

/** A drag outlives the renders that it causes, and each of those brings new handlers. */
function createDrag() {
  // An object, because the worklets compiler copies the variables that a gesture's callbacks use.
  const state = { size: { width: 0, height: 0 }, dragging: false };

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    state.size = { width: layout.width, height: layout.height };
  }

  function attach(view: View | null) {
    // A browser reports the layout some time after it has shown the view, which may be pressed by then.
    const { offsetWidth = 0, offsetHeight = 0 }: Partial<Pick<HTMLElement, 'offsetWidth' | 'offsetHeight'>> =
      view ?? {};
    if (offsetWidth > 0) state.size = { width: offsetWidth, height: offsetHeight };
    return claimTouches(view);
  }

  function gesture({ onDrag, onDrop, onCancel, ignoreTouch, disabled }: DragHandlers) {
    const isPalm = (type: PointerType) => type === PointerType.TOUCH && ignoreTouch?.() === true;
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(!disabled)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y, pointerType }) => {
        // In a browser, Enter and the space bar arrive as a press in the middle.
        state.dragging = pointerType !== PointerType.KEY && !isPalm(pointerType) && state.size.width > 0;
        if (state.dragging) onDrag({ x, y, ...state.size, first: true });
      })
      .onUpdate(({ x, y, pointerType }) => {
        if (!state.dragging) return;
        state.dragging = !isPalm(pointerType);
        if (state.dragging) onDrag({ x, y, ...state.size, first: false });
        else onCancel();
      })
      .onFinalize(({ pointerType }) => {
        if (!state.dragging) return;
        state.dragging = false;
        if (isPalm(pointerType)) onCancel();
        else onDrop();
      });
  }

  return { attach, onLayout, gesture };
}

/** Follows one finger, pen or mouse from the moment that it is pressed. */
export function DragArea({
  onDrag,
  onDrop,
  onCancel,
  ignoreTouch,
  disabled,
  ...view
}: DragHandlers & ViewProps) {
  const [drag] = useState(createDrag);
  return (
    <GestureDetector gesture={drag.gesture({ onDrag, onDrop, onCancel, ignoreTouch, disabled })}>
      <View {...view} ref={drag.attach} collapsable={false} onLayout={drag.onLayout} />
    </GestureDetector>
  );
}
