import { RULER_HEIGHT } from '@pegbar/editor';
import { memo, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SoundHeaders, SoundTracks } from '@/features/sound/sound-rows';
import { forwardWheel } from './forward-wheel';
import { ScrolledFrames } from './scrolled';
import { useSurface } from './surface-context';
import { CLIPPED } from './timeline-styles';
import { ROW_HEIGHT } from './timeline-view';

const MOST_HEIGHT = 2.5 * ROW_HEIGHT;

/** It stays in sight however the sequences scroll, since any of them may be timed to it. */
export const SoundStrip = memo(function SoundStrip({ namesWidth }: { namesWidth: number }) {
  const { wheel } = useSurface();
  // The sequences' rows are not under the pointer, so any turn of the wheel goes sideways.
  const tracks = useCallback(
    (view: View | null) =>
      forwardWheel(view, (turn) => wheel({ ...turn, x: turn.x + namesWidth, y: RULER_HEIGHT, shift: true })),
    [wheel, namesWidth],
  );
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.columns}>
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
  strip: { flexGrow: 0, maxHeight: MOST_HEIGHT },
  columns: { flexDirection: 'row' },
  tracks: { flex: 1 },
});
