import type { Display } from '@pegbar/editor';
import type { NoteDraft } from '@pegbar/editor/notes';
import { useCallback } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { DisplayView } from '@/platform/display/display-view';
import { PointerArea } from '@/platform/pointer/pointer-area';
import { IconButton } from '@/ui/icon-button';
import { Scan } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const HINTS = {
  loaded: 'Draw on the frame. The artwork is not changed.',
  loading: 'Loading this frame',
  failed: 'Some layers of this frame could not be loaded. Trying again.',
};

export function DraftCanvas({ draft: { screen, view, input, pad } }: { draft: NoteDraft }) {
  const showOn = useCallback((display: Display | undefined) => screen.showOn(display), [screen]);
  const images = useStore(screen.state, (state) => state.images);
  const fitted = useStore(view.state, (state) => state.fitted);
  const hasInk = useStore(pad.state, (state) => state.hasInk);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [layout.width - 2 * space.sm, layout.height - 2 * space.sm];
    view.setRoom({ x: space.sm, y: space.sm, width, height });
  };
  return (
    <View onLayout={fit} style={styles.stage}>
      <PointerArea
        label="Draw-over"
        cursor="crosshair"
        onPointer={input.pointer}
        onWheel={input.wheel}
        style={styles.area}
      >
        <DisplayView onDisplay={showOn} />
      </PointerArea>
      <View style={styles.foot}>
        {!fitted && (
          <IconButton label="Reset view" icon={Scan} onPress={() => view.reset()} style={styles.button} />
        )}
        {(!hasInk || images !== 'loaded') && (
          <Text role="status" size="small" style={styles.hint}>
            {HINTS[images]}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  area: { flex: 1 },
  foot: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: colors.panel },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
