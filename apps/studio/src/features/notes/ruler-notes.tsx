import { RULER_HEIGHT } from '@pegbar/editor';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useFramesInSight, useLeftOfFrame } from '@/features/timeline/timeline-view';
import { colors } from '@/ui/tokens';

const HEIGHT = 11;
const FRAMES_NAMED = 12;
/** A speech bubble whose tip is at (x, HEIGHT). */
const bubbleAt = (x: number) => `M${x} ${HEIGHT}l-2.5-3h-.5q-2 0-2-2v-4q0-2 2-2h6q2 0 2 2v4q0 2-2 2h-.5z`;

/** All the marks are two paths, and take no touches, so any number of notes costs a scrub nothing. */
export const RulerNotes = memo(function RulerNotes() {
  const byFrame = useStore(useEditor().notes.placed, (placed) => placed.byFrame);
  const { first, last } = useFramesInSight();
  const leftOf = useLeftOfFrame();
  const [open, resolved]: [number[], number[]] = [[], []];
  for (const [frame, notes] of byFrame) {
    if (frame >= first && frame <= last)
      (notes.every(({ note }) => note.resolved) ? resolved : open).push(frame);
  }
  if (open.length + resolved.length === 0) return null;

  const left = Math.floor(leftOf(first)) - HEIGHT;
  const pathOf = (frames: number[]) =>
    [...new Set(frames.map((frame) => Math.round(leftOf(frame + 0.5)) - left))].map(bubbleAt).join('');
  const named = open.slice(0, FRAMES_NAMED).join(', ') + (open.length > FRAMES_NAMED ? ' and more' : '');
  return (
    <View
      accessible
      role="img"
      aria-label={
        open.length > 0 ? `Notes on ${open.length === 1 ? 'frame' : 'frames'} ${named}` : 'Resolved notes'
      }
      style={[styles.marks, { left }]}
    >
      <Svg width={Math.ceil(leftOf(last + 1)) - left + HEIGHT} height={HEIGHT}>
        <Path d={pathOf(resolved)} fill={colors.textSecondary} fillOpacity={0.45} />
        <Path d={pathOf(open)} fill={colors.information} stroke={colors.bar} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: RULER_HEIGHT - HEIGHT, pointerEvents: 'none' },
});
