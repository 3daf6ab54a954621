import type { Display } from '@pegbar/editor';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { LightTableControls } from '@/features/light-table/light-table-controls';
import { LiveNotes } from '@/features/live/live-notes';
import { PenNames } from '@/features/live/pen-names';
import { DisplayView } from '@/platform/display/display-view';
import { PointerArea } from '@/platform/pointer/pointer-area';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { showToast } from '@/ui/toast';
import { colors, sizes, space } from '@/ui/tokens';
import { ClipboardMenu } from './clipboard-menu';
import { StageNotices } from './stage-notices';
import { ToolOptions } from './tool-options';
import { RAIL_ROOM, WidthRail } from './width-rail';

/** In a short window the rail is two buttons wide, and the flip strip lies level on the other side. */
const SIDES_WHEN_SHORT = [RAIL_ROOM + sizes.target, 250] as const;
const LEVEL_FROM_WIDTH = 600;

/** Offered once, after the first pen stroke. */
function usePenOnlyOffer(): void {
  const { preferences } = useEditor();
  useEffect(
    () =>
      preferences.subscribe(({ hasUsedPen, penOnly }, before) => {
        if (!hasUsedPen || before.hasUsedPen || penOnly) return;
        const action = { label: 'Pen only', onPress: () => preferences.setState({ penOnly: true }) };
        showToast('Keep your fingers for gestures?', { action });
      }),
    [preferences],
  );
}

/** The canvas, and the controls that float over it. */
export function Stage() {
  const { input, screen, view, toolMode, preferences } = useEditor();
  const isPhone = useLayoutClass() === 'phone';
  const isShort = useIsShort();
  const isMoving = useStore(toolMode.state, ({ tool }) => tool === 'move' || tool === 'animate');
  const railSide = useStore(preferences, (state) => state.railSide);
  const [size, setSize] = useState<LayoutRectangle>();
  const showOn = useCallback((display: Display | undefined) => screen.showOn(display), [screen]);
  usePenOnlyOffer();

  useEffect(() => {
    if (!size) return;
    const margin = isPhone || isShort ? space.sm : space.xl;
    // A phone has no width to spare for keeping the canvas in the middle.
    const [rail, opposite] =
      isShort && size.width >= LEVEL_FROM_WIDTH
        ? SIDES_WHEN_SHORT
        : [RAIL_ROOM, isPhone ? margin : RAIL_ROOM];
    const [width, height] = [size.width - opposite - rail, size.height - 2 * margin];
    view.setRoom({ x: railSide === 'left' ? rail : opposite, y: margin, width, height });
  }, [view, size, isPhone, isShort, railSide]);

  return (
    <View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <PointerArea
        label="Canvas"
        cursor={isMoving ? 'move' : 'crosshair'}
        onPointer={input.pointer}
        onWheel={input.wheel}
        style={styles.area}
      >
        {size && <DisplayView onDisplay={showOn} />}
      </PointerArea>
      <PenNames />
      <LiveNotes />
      <ToolOptions railSide={railSide} />
      <LightTableControls side={railSide === 'left' ? 'right' : 'left'} />
      <StageNotices side={railSide === 'left' ? 'right' : 'left'} />
      <WidthRail side={railSide} />
      <ClipboardMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  area: { flex: 1 },
});
