import type { Editor } from '@pegbar/editor';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useEditor } from '@/features/editor/editor-context';
import { FINGER_SLOP_PT } from '@/ui/hold-drag/hold-drag';

function swipeFor({ timeline: { viewport }, previews }: Editor) {
  // A clip that is being moved shows a preview, and the same finger must not scroll as well.
  const scrolls = (type: PointerType) => type !== PointerType.MOUSE && !previews.isShowing;
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-2 * FINGER_SLOP_PT, 2 * FINGER_SLOP_PT])
    .onBegin(() => viewport.stop())
    .onChange(({ changeX, pointerType }) => {
      if (scrolls(pointerType)) viewport.scrollBy({ x: -changeX, y: 0 });
    });
}

/** A sideways swipe scrolls the frames, as it does on the sequences' rows. */
export function SwipeArea(view: ViewProps) {
  const editor = useEditor();
  const swipe = useMemo(() => swipeFor(editor), [editor]);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
