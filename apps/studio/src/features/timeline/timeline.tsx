import { shotLength } from '@pegbar/model';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useLayoutClass } from '@/ui/layout-class';
import { colors } from '@/ui/tokens';
import { Playhead, Ruler } from './ruler';
import { SequenceHeader } from './sequence-header';
import { SequenceTrack } from './sequence-track';
import {
  FRAME_WIDTH,
  leftOfFrame,
  ROW_HEIGHT,
  TimelineViewContext,
  type TimelineView,
} from './timeline-view';
import { Transport } from './transport';

const HEADER_WIDTH = { tablet: 200, phone: 96 };
/** Rows beyond this share of the window's height scroll. */
const MOST_OF_WINDOW = 0.25;

export function Timeline() {
  const { previews, cursor } = useEditor();
  const sequences = useStore(previews.state, ({ content }) => content.sequences);
  const [view] = useState(() => createStore<TimelineView>(() => ({ scrollX: 0, width: 0 })));
  const width = useStore(view, (state) => state.width);
  const scroller = useRef<ScrollView>(null);
  const headerWidth = HEADER_WIDTH[useLayoutClass()];
  const maxHeight = Math.max(ROW_HEIGHT, useWindowDimensions().height * MOST_OF_WINDOW);

  // The playhead may lie past the end, and there is always empty room to put it there.
  const lastFrame = useStore(cursor.state, ({ frame }) => Math.max(frame, shotLength({ sequences })));
  const tracksWidth = Math.max(width, leftOfFrame(lastFrame) + width);

  useEffect(
    () =>
      cursor.state.subscribe(({ frame }, before) => {
        const { scrollX, width: inSight } = view.getState();
        const x = leftOfFrame(frame);
        if (frame === before.frame || (x >= scrollX && x + FRAME_WIDTH <= scrollX + inSight)) return;
        scroller.current?.scrollTo({ x: Math.max(0, x - inSight / 4), animated: false });
      }),
    [cursor, view],
  );

  const topFirst = [...sequences].reverse();
  return (
    <TimelineViewContext value={view}>
      <View role="region" aria-label="Timeline" style={styles.timeline}>
        <Transport />
        <View>
          <Ruler left={headerWidth} />
          <ScrollView style={[styles.rows, { maxHeight }]} contentContainerStyle={styles.columns}>
            <View style={{ width: headerWidth }}>
              {topFirst.map((sequence) => (
                <SequenceHeader key={sequence.id} sequence={sequence} />
              ))}
            </View>
            <ScrollView
              ref={scroller}
              horizontal
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => view.setState({ scrollX: nativeEvent.contentOffset.x })}
              onLayout={({ nativeEvent }) => view.setState({ width: nativeEvent.layout.width })}
            >
              <View style={{ width: tracksWidth }}>
                {topFirst.map((sequence) => (
                  <SequenceTrack key={sequence.id} sequence={sequence} />
                ))}
              </View>
            </ScrollView>
          </ScrollView>
          <Playhead left={headerWidth} />
        </View>
      </View>
    </TimelineViewContext>
  );
}

const styles = StyleSheet.create({
  timeline: { borderTopWidth: 1, borderTopColor: colors.border },
  // Room for a second sequence, so that adding one does not move the canvas.
  rows: { flexGrow: 0, minHeight: 2 * ROW_HEIGHT },
  columns: { flexDirection: 'row' },
});
