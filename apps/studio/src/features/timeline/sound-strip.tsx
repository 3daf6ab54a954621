import { RULER_HEIGHT } from '@pegbar/editor';
import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SoundHeaders, SoundTracks } from '@/features/sound/sound-rows';
import { useIsShort } from '@/ui/layout-class';
import { forwardWheel } from './forward-wheel';
import { ScrolledFrames } from './scrolled';
import { useSurface } from './surface-context';
import { CLIPPED } from './timeline-styles';
import { ROW_HEIGHT } from './timeline-view';

/** Part of a row shows that there are more. */
const MOST_ROWS = { usual: 2.5, short: 1.5 };

/** It stays in sight however the sequences scroll, since any of them may be timed to it. */
export const SoundStrip = memo(function SoundStrip({ namesWidth }: { namesWidth: number }) {
  const { wheel } = useSurface();
  const maxHeight = MOST_ROWS[useIsShort() ? 'short' : 'usual'] * ROW_HEIGHT;
  // The sequences' rows are not under the pointer, so any turn of the wheel goes sideways.
  const tracks = useCallback(
    (view: View | null) =>
      forwardWheel(view, (turn) => wheel({ ...turn, x: turn.x + namesWidth, y: RULER_HEIGHT, shift: true })),
    [wheel, namesWidth],
  );
  return (
    <ScrollView style={[styles.strip, { maxHeight }]} contentContainerStyle={styles.columns}>
      <View style={{ width: namesWidth }}>
        <SoundHeaders />
      </View>
      <View ref={tracks} style={[styles.tracks, CLIPPED]}>
        <ScrolledFrames>
          <SoundTracks />
        </ScrolledFrames>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  columns: { flexDirection: 'row' },
  tracks: { flex: 1 },
});
