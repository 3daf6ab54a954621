import { spanOf, type SoundTrack } from '@pegbar/editor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { ROW_HEIGHT, useFrameWidth, useLeftOfFrame } from '@/features/timeline/timeline-view';
import { DragArea } from '@/ui/drag-area';
import { colors, radius, sizes } from '@/ui/tokens';
import { useLiveChange } from './use-live-change';

const GRIP_WIDTH = 6;

/** One end of the selected clip. A screen reader's user trims through the clip's menu. */
export function TrimHandle({ track, end }: { track: SoundTrack; end: 'start' | 'end' }) {
  const { sound, input } = useEditor();
  const [leftOfFrame, frameWidth] = [useLeftOfFrame(), useFrameWidth()];
  const trim = useLiveChange(() => sound.drag(track, end));
  // The area stays put while it is dragged, since the drag is measured from it.
  const [held, setHeld] = useState<{ left: number; pressX: number }>();

  const { first, last } = spanOf(track);
  const edge = leftOfFrame(end === 'start' ? first : last + 1);
  // Half of it lies on the clip, but never so much that a short clip has nothing left to be moved by.
  const inside = Math.min(sizes.target / 2, ((last - first + 1) * frameWidth) / 3);
  const left = end === 'start' ? edge + inside - sizes.target : edge - inside;
  const finish = (how: () => void) => () => {
    how();
    setHeld(undefined);
  };
  return (
    <>
      <View style={[styles.grip, { left: end === 'start' ? edge : edge - GRIP_WIDTH }]} />
      <DragArea
        testID={`Trim ${end} of ${track.name}`}
        style={[styles.area, { left: held?.left ?? left }]}
        ignoreTouch={input.ignoresTouch}
        onDrag={({ x, first: isPress }) => {
          if (isPress) setHeld({ left, pressX: x });
          else if (held) trim.show(Math.round((x - held.pressX) / frameWidth));
        }}
        onDrop={finish(trim.commit)}
        onCancel={finish(trim.cancel)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', width: sizes.target, height: ROW_HEIGHT, cursor: 'pointer' },
  grip: {
    position: 'absolute',
    top: ROW_HEIGHT / 4,
    width: GRIP_WIDTH,
    height: ROW_HEIGHT / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
