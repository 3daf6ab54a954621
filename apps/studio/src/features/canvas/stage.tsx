import type { Display } from '@pegbar/editor';
import { useCallback } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { DisplayView } from '@/platform/display/display-view';
import { PointerArea } from '@/platform/pointer/pointer-area';
import { useLayoutClass } from '@/ui/layout-class';
import { colors, space } from '@/ui/tokens';
import { StageNotices } from './stage-notices';
import { RAIL_ROOM, WidthRail } from './width-rail';

/** The canvas, and the controls that float over it. */
export function Stage() {
  const { input, screen, view } = useEditor();
  const isPhone = useLayoutClass() === 'phone';
  const showOn = useCallback((display: Display | undefined) => screen.showOn(display), [screen]);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const margin = isPhone ? space.sm : space.xl;
    // A phone has no width to spare for keeping the canvas in the middle.
    const left = isPhone ? margin : RAIL_ROOM;
    view.setRoom({
      x: left,
      y: margin,
      width: layout.width - left - RAIL_ROOM,
      height: layout.height - 2 * margin,
    });
  }

  return (
    <View style={styles.stage} onLayout={fitCanvas}>
      <PointerArea
        label="Canvas"
        cursor="crosshair"
        onPointer={input.pointer}
        onWheel={input.wheel}
        style={styles.area}
      >
        <DisplayView onDisplay={showOn} />
      </PointerArea>
      <StageNotices />
      <WidthRail />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  area: { flex: 1 },
});
