import { KEY_ROW_HEIGHT } from '@pegbar/editor';
import { keysOf, type Key, type Track } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { SurfaceButton } from '@/features/timeline/surface-button';
import { FAINT_LINE } from '@/features/timeline/timeline-styles';
import { useFramesInSight, useFrameWidth, useLeftOfFrame } from '@/features/timeline/timeline-view';
import { colors } from '@/ui/tokens';
import { EASING_NAMES } from './easings';
import { useChosenTrack, useIsAnimating, useTrackName } from './use-keys';

const MARK = 12;
const SMALL_MARK = 7;
/** Keys that crowd closer than this, in points, show as one. */
const LEAST_GAP = 3;

/** Those in sight and their neighbours, each with the x of its middle and of the next one's, cut to what is in sight. */
function useKeysInSight(keys: readonly Key[]) {
  const [{ first, last }, leftOf, frameWidth] = [useFramesInSight(), useLeftOfFrame(), useFrameWidth()];
  const xOf = (frame: number) => leftOf(Math.max(first - 1, Math.min(frame, last + 1))) + frameWidth / 2;
  return keys
    .map((key, i) => ({
      key,
      x: xOf(key.frame),
      toX: xOf((keys[i + 1] ?? key).frame),
      isInSight: key.frame >= first && key.frame <= last,
    }))
    .filter(({ x, toX, isInSight }, i) =>
      i === keys.length - 1 ? isInSight : Math.floor(toX / LEAST_GAP) > Math.floor(x / LEAST_GAP),
    );
}

function KeyMark({ track, of: { frame, easing }, x }: { track: Track; of: Key; x: number }) {
  const { motion, cursor } = useEditor();
  const [isChosen, isAnimating] = [useChosenTrack() === track, useIsAnimating()];
  const isCurrent = useStore(cursor.state, (state) => isChosen && isAnimating && state.frame === frame);
  const shape = easing === 'hold' ? undefined : easing === 'linear' ? styles.diamond : styles.round;
  return (
    <SurfaceButton
      label={`Key at frame ${frame}, ${EASING_NAMES[easing]}`}
      isCurrent={() => isCurrent}
      onActivate={() => motion.animate(track, frame)}
      style={[styles.target, { left: x - KEY_ROW_HEIGHT / 4 }]}
    >
      <View style={[styles.mark, shape, isCurrent && styles.current]} />
    </SurfaceButton>
  );
}

/** A key is square if it holds, a diamond if it is linear, and round if it eases. A line joins those that move on. */
export const KeyRow = memo(function KeyRow({ track }: { track: Track }) {
  const keys = useStore(useEditor().previews.state, ({ content }) => keysOf(content, track));
  const shown = useKeysInSight(keys);
  return (
    <View role="group" aria-label={`Keys of ${useTrackName(track)}`} style={styles.row}>
      {shown.map(
        ({ key, x, toX }) =>
          key.easing !== 'hold' && (
            <View key={key.frame} style={[styles.line, { left: x, width: toX - x }]} />
          ),
      )}
      {shown.map(
        ({ key, x, isInSight }) => isInSight && <KeyMark key={key.frame} track={track} of={key} x={x} />,
      )}
    </View>
  );
});

/** Along the foot of a sequence's own row, so that every sequence's timing can be seen at once. */
export function KeyTicks({ keys }: { keys: readonly Key[] }) {
  return useKeysInSight(keys).map(
    ({ key, x, isInSight }) =>
      isInSight && (
        <View key={key.frame} style={[styles.tick, styles.diamond, { left: x - SMALL_MARK / 2 }]} />
      ),
  );
}

const styles = StyleSheet.create({
  row: { height: KEY_ROW_HEIGHT },
  line: { position: 'absolute', top: KEY_ROW_HEIGHT / 2 - 1, height: 2, backgroundColor: FAINT_LINE },
  target: {
    position: 'absolute',
    width: KEY_ROW_HEIGHT / 2,
    height: KEY_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { width: MARK, height: MARK, borderRadius: 2, backgroundColor: colors.icon },
  diamond: { transform: [{ rotate: '45deg' }] },
  round: { width: MARK + 2, height: MARK + 2, borderRadius: MARK },
  current: { backgroundColor: colors.accent },
  tick: {
    position: 'absolute',
    bottom: 1,
    width: SMALL_MARK,
    height: SMALL_MARK,
    borderWidth: 1,
    borderColor: colors.bar,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
