import { RULER_HEIGHT } from '@pegbar/editor';
import { shotLength } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { RulerNotes } from '@/features/notes/ruler-notes';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { rulerMarks } from './ruler-marks';
import { ScrolledFrames } from './scrolled';
import { CLIPPED, FAINT_LINE } from './timeline-styles';
import { useFramesInSight, useFrameWidth, useLeftOfFrame } from './timeline-view';

function Ticks() {
  const fps = useStore(useEditor().replica.state, ({ shot }) => shot.fps);
  const { first, last } = useFramesInSight();
  const leftOf = useLeftOfFrame();
  const { ticks, labels } = rulerMarks(first, last, useFrameWidth(), fps);
  const left = Math.floor(leftOf(first));
  const lines = ticks.map(
    ({ frame, height }) => `M${Math.round(leftOf(frame)) - left + 0.5} ${RULER_HEIGHT}v-${height}`,
  );
  return (
    <View aria-hidden style={styles.ticks}>
      <Svg
        width={Math.ceil(leftOf(last + 1)) - left}
        height={RULER_HEIGHT}
        style={{ position: 'absolute', left }}
      >
        <Path d={lines.join('')} stroke={FAINT_LINE} />
      </Svg>
      {labels.map(({ frame, text }) => (
        <View key={frame} style={[styles.second, { left: Math.round(leftOf(frame)) }]}>
          <Text
            size="small"
            secondary
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

function PlaybackRange() {
  const { playback, previews } = useEditor();
  const hasRange = useStore(playback.state, ({ range }) => range) !== undefined;
  // The shot's end may cut the range short.
  useStore(previews.state, ({ content }) => shotLength(content));
  const sight = useFramesInSight();
  const leftOf = useLeftOfFrame();
  const { first, last } = playback.loop;
  if (!hasRange || last < sight.first || first > sight.last) return null;
  const left = leftOf(Math.max(first, sight.first));
  return (
    <View
      accessible
      role="img"
      aria-label={`Playback range, frames ${first} to ${last}`}
      style={[styles.range, { left, width: leftOf(Math.min(last, sight.last) + 1) - left }]}
    >
      {first >= sight.first && <View style={[styles.handle, { left: 0 }]} />}
      {last <= sight.last && <View style={[styles.handle, { right: 0 }]} />}
    </View>
  );
}

export const Ruler = memo(function Ruler({ left }: { left: number }) {
  return (
    <View role="group" aria-label="Ruler" style={[styles.ruler, CLIPPED, { marginLeft: left }]}>
      <ScrolledFrames>
        <PlaybackRange />
        <Ticks />
        <RulerNotes />
      </ScrolledFrames>
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT },
  ticks: { flex: 1, pointerEvents: 'none' },
  second: {
    position: 'absolute',
    bottom: 0,
    width: 56,
    height: 18,
    borderLeftWidth: 1,
    borderColor: colors.textSecondary,
  },
  label: { marginLeft: 5, marginTop: -3 },
  range: {
    position: 'absolute',
    top: 4,
    bottom: 0,
    borderRadius: 3,
    backgroundColor: `${colors.information}2E`,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 6,
    borderRadius: 3,
    backgroundColor: colors.information,
  },
});
