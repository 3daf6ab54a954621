import type { StrokeToolName } from '@pegbar/editor';
import { convertRgbToLab65, parseHex } from 'culori/fn';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { DisplayView } from '@/platform/display/display-view';
import { PointerArea } from '@/platform/pointer/pointer-area';
import { IconButton } from '@/ui/icon-button';
import { RotateCcw } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const HEIGHTS = { tablet: 112, phone: 80 };
/** A colour lighter than this (CIE lightness) is lost on paper, so it is tried on a dark ground. */
const LIGHTEST_ON_PAPER = 90;

function isLight(hex: string): boolean {
  const rgb = parseHex(hex);
  return rgb !== undefined && convertRgbToLab65(rgb).l > LIGHTEST_ON_PAPER;
}

/** Keyed by its tool. */
export function Pad({ tool }: { tool: StrokeToolName }) {
  const { brushes, settings } = useEditor();
  const [pad] = useState(() => brushes.newPad(tool));
  const isDrawnOn = useStore(pad.state, (state) => state.isDrawnOn);
  const hasLightInk = useStore(settings.state, ({ color }) => tool === 'brush' && isLight(color.hex));
  const ink = hasLightInk || tool === 'eraser' ? colors.text : colors.border;
  return (
    <View
      onLayout={({ nativeEvent }) => pad.resize(nativeEvent.layout)}
      style={[styles.pad, { height: HEIGHTS[useLayoutClass()] }, hasLightInk && styles.dark]}
    >
      <PointerArea
        label="Preview pad"
        cursor="crosshair"
        onPointer={pad.input.pointer}
        onWheel={pad.input.wheel}
        style={styles.area}
      >
        <DisplayView onDisplay={pad.showOn} />
      </PointerArea>
      {isDrawnOn ? (
        <IconButton
          label="Clear"
          icon={RotateCcw}
          tint={ink}
          onPress={() => pad.clear()}
          style={styles.clear}
        />
      ) : (
        <Text size="small" color={ink} style={styles.hint}>
          Try it here
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.paper },
  dark: { backgroundColor: colors.backdrop },
  area: { flex: 1 },
  clear: { position: 'absolute', top: 0, right: 0 },
  hint: { position: 'absolute', top: space.sm, right: space.md, pointerEvents: 'none' },
});
