import { placeAt, type ReelPlayer } from '@pegbar/editor/reel';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { DragArea } from '@/ui/drag-area';
import { colors, radius, space } from '@/ui/tokens';
import type { Reel } from './film-lane';
import { NoteMarks } from './note-marks';
import type { NoteCounts } from './open-notes';
import { BLOCK_HEIGHT, POINTS_A_FRAME, ShotBlock } from './shot-block';

/** The blocks are chosen anew once in so many frames. */
const FRAMES_IN_STRETCH = 48;
const TAP_SLOP = 6;
/** With room to spare, or a finger that is meant for a mark would be drawn to the buttons above. */
const MARKS_HEIGHT = 34;
/** A tap this near to a note's mark goes to its frame, which is too narrow for a finger. */
const MARK_REACH_FRAMES = 18 / POINTS_A_FRAME;

function createMarks() {
  const lists = new Set<readonly number[]>();
  return {
    add: (frames: readonly number[]) => {
      lists.add(frames);
      return () => void lists.delete(frames);
    },
    nearest(frame: number): number {
      const distanceTo = (mark: number) => Math.abs(mark - frame);
      const near = [...lists].flat().filter((mark) => distanceTo(mark) <= MARK_REACH_FRAMES);
      return near.sort((a, b) => distanceTo(a) - distanceTo(b))[0] ?? frame;
    },
  };
}

/** Only this renders for each frame that is played. */
function UnderPlayhead({ player, children }: { player: ReelPlayer; children: ReactNode }) {
  const frame = useStore(player.state, (state) => state.frame);
  const transform = [{ translateX: (0.5 - frame) * POINTS_A_FRAME }];
  return <View style={[styles.film, { transform }]}>{children}</View>;
}

/** The shots near the playhead, which stays in the middle. Drag the film under it, or tap a frame. */
export function ShotStrip({ player, lane, counts }: Reel & { counts: NoteCounts }) {
  const middle = useStore(player.state, ({ frame }) => frame - (frame % FRAMES_IN_STRETCH));
  const reach = useWindowDimensions().width / 2 / POINTS_A_FRAME + FRAMES_IN_STRETCH;
  const near = lane.clips.slice(placeAt(lane, middle - reach).index, placeAt(lane, middle + reach).index + 1);
  const [marks] = useState(createMarks);
  const press = useRef({ x: 0, frame: 1, pressedFrame: 1, isDrag: false });

  return (
    <DragArea
      testID="shot strip"
      onDrag={({ x, width, first }) => {
        if (first) {
          const { frame } = player.state.getState();
          press.current = { x, frame, pressedFrame: frame + (x - width / 2) / POINTS_A_FRAME, isDrag: false };
        }
        const moved = x - press.current.x;
        press.current.isDrag ||= Math.abs(moved) > TAP_SLOP;
        if (press.current.isDrag) player.scrub(press.current.frame - moved / POINTS_A_FRAME);
      }}
      onDrop={() => press.current.isDrag || player.scrub(marks.nearest(press.current.pressedFrame))}
      onCancel={() => player.scrub(press.current.frame)}
      style={styles.strip}
    >
      <UnderPlayhead player={player}>
        {near.map((placed) => (
          <ShotBlock key={placed.clip.id} {...placed} />
        ))}
        {near
          .filter(({ clip }) => counts.has(clip.id))
          .map((placed) => (
            <NoteMarks key={placed.clip.id} {...placed} onMarks={marks.add} />
          ))}
      </UnderPlayhead>
      <View style={styles.playhead} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: MARKS_HEIGHT + BLOCK_HEIGHT + space.sm,
    overflow: 'hidden',
    cursor: 'pointer',
    userSelect: 'none',
  },
  film: { position: 'absolute', left: '50%', right: 0, top: 0, bottom: space.sm, pointerEvents: 'none' },
  playhead: {
    position: 'absolute',
    left: '50%',
    top: MARKS_HEIGHT,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
