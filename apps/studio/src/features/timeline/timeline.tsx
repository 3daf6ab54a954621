import { openTimelineSurface, RULER_HEIGHT } from '@pegbar/editor';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { RulerPeople } from '@/features/live/ruler-people';
import { KeyStrip } from '@/features/motion/key-strip';
import { edgeScrollSpeed } from '@/ui/hold-drag/edge-scroll';
import { Icon } from '@/ui/icon';
import { Magnet } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { DragMarks } from './drag-marks';
import { SurfaceMenus } from './menus/surface-menus';
import { OverTracks } from './over-tracks';
import { RepeatBar, useIsRepeating } from './repeat-bar';
import { useRowsHeight } from './resize-grip';
import { Ruler } from './ruler';
import { PasteProgress, SelectionBar } from './selection-bar';
import { RowToggles, SequenceRows } from './sequence-rows';
import { SoundStrip } from './sound-strip';
import { SurfaceArea } from './surface-area';
import { SurfaceContext } from './surface-context';
import { Transport } from './transport';
import { useSelectionKeys } from './use-selection-keys';

const NAMES_WIDTH = { tablet: 200, phone: 96 };

/** It changes what every edit does, so it is said in words while it is on. */
function KeepTimingNote({ withIcon }: { withIcon: boolean }) {
  const isOn = useStore(useEditor().timeline.session, ({ keepTiming }) => keepTiming);
  if (!isOn) return null;
  return (
    <View style={styles.note}>
      {withIcon && <Icon icon={Magnet} size={12} color={colors.accent} />}
      <Text size="small" color={colors.accent} maxFontSizeMultiplier={1}>
        Keep timing
      </Text>
    </View>
  );
}

export function Timeline() {
  const editor = useEditor();
  const surface = useMemo(() => openTimelineSurface(editor, edgeScrollSpeed), [editor]);
  useEffect(() => surface.cancel, [surface]);
  useSelectionKeys();

  const layout = useLayoutClass();
  const [namesWidth, height] = [NAMES_WIDTH[layout], useRowsHeight()];
  const isSelecting = useStore(editor.cursor.state, ({ selectedDrawings }) => selectedDrawings.length > 0);
  const [hasRoomForBoth, isRepeating] = [!useIsShort(), useIsRepeating()];
  const [fullWidth, setFullWidth] = useState(0);
  useLayoutEffect(
    () => editor.timeline.viewport.resize({ namesWidth, height, width: Math.max(0, fullWidth - namesWidth) }),
    [editor, namesWidth, height, fullWidth],
  );

  return (
    <SurfaceContext value={surface}>
      <View role="region" aria-label="Timeline" style={styles.timeline}>
        <PasteProgress />
        <SelectionBar />
        <RepeatBar />
        {(hasRoomForBoth || !(isSelecting || isRepeating)) && <Transport />}
        <View>
          <SurfaceArea
            input={surface}
            testID="timeline-surface"
            onLayout={({ nativeEvent }) => setFullWidth(nativeEvent.layout.width)}
          >
            <KeepTimingNote withIcon={layout === 'tablet'} />
            <Ruler left={namesWidth} />
            <SequenceRows namesWidth={namesWidth} height={height} />
          </SurfaceArea>
          {layout === 'tablet' && <RowToggles namesWidth={namesWidth} height={height} />}
          {height > 0 && <KeyStrip namesWidth={namesWidth} />}
          {height > 0 && <SoundStrip namesWidth={namesWidth} />}
          <RulerPeople left={namesWidth} />
          <OverTracks left={namesWidth} />
          <DragMarks />
          <SurfaceMenus />
        </View>
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  timeline: { borderTopWidth: 1, borderTopColor: colors.border },
  note: {
    position: 'absolute',
    left: space.md,
    height: RULER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
