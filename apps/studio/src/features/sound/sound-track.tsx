import { SOUNDTRACK_ID, spanOf, type SoundTrack } from '@pegbar/editor';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import {
  ROW_HEIGHT,
  useFramesInSight,
  useFrameWidth,
  useLeftOfFrame,
} from '@/features/timeline/timeline-view';
import { HoldDragArea } from '@/ui/hold-drag/hold-drag-area';
import type { Anchor } from '@/ui/overlay/anchored';
import { pressX } from '@/ui/press-x';
import { colors, space } from '@/ui/tokens';
import { SwipeArea } from './swipe-area';
import { TrackMenu } from './track-menu';
import { TrimHandle } from './trim-handle';
import { useLiveChange } from './use-live-change';
import { Waveform } from './waveform';

const CORNER = 6;

/** Only what is in sight is laid out: a soundtrack is millions of points long. */
export const SoundTrackRow = memo(function SoundTrackRow({ track }: { track: SoundTrack }) {
  const { sound, timeline } = useEditor();
  const [leftOfFrame, frameWidth, inSight] = [useLeftOfFrame(), useFrameWidth(), useFramesInSight()];
  const isSelected = useStore(sound.state, ({ selectedId }) => selectedId === track.id);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const move = useLiveChange(() => sound.drag(track, 'whole'));

  const span = spanOf(track);
  const [first, last] = [Math.max(span.first, inSight.first), Math.min(span.last, inSight.last)];
  return (
    <SwipeArea style={styles.row}>
      <HoldDragArea
        testID={`Move ${track.name}`}
        style={[styles.clip, { left: leftOfFrame(first), width: Math.max(0, last - first + 1) * frameWidth }]}
        onLift={() => sound.select(track.id)}
        onDrag={({ x }) => move.show(Math.round(x / frameWidth))}
        onDrop={move.commit}
        onCancel={move.cancel}
        onMenu={setMenuAt}
      >
        <Pressable
          role="button"
          aria-label={`${track.name}, frames ${span.first} to ${span.last}`}
          aria-current={isSelected}
          style={styles.face}
          onPress={(event) => {
            sound.select(track.id);
            timeline.seek(first + Math.floor(pressX(event) / frameWidth));
          }}
        >
          {isSelected && <View style={styles.outline} />}
          {first <= last && <Waveform track={track} first={first} last={last} />}
        </Pressable>
      </HoldDragArea>
      {isSelected && track.id !== SOUNDTRACK_ID && (
        <>
          <TrimHandle track={track} end="start" />
          <TrimHandle track={track} end="end" />
        </>
      )}
      {menuAt && <TrackMenu track={track} anchor={menuAt} onClose={() => setMenuAt(undefined)} />}
    </SwipeArea>
  );
});

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, overflow: 'hidden' },
  clip: { position: 'absolute', height: ROW_HEIGHT },
  face: { flex: 1, justifyContent: 'center', userSelect: 'none' },
  outline: {
    position: 'absolute',
    inset: 0,
    marginVertical: space.xs,
    borderRadius: CORNER,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
});
