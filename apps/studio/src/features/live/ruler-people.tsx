import { RULER_HEIGHT } from '@pegbar/editor';
import type { Peer } from '@pegbar/model';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { CLIPPED } from '@/features/timeline/timeline-styles';
import { useViewport } from '@/features/timeline/timeline-view';
import { Avatar } from '@/ui/avatar';
import { useFollowing, useOthers } from './use-people';

const SIZE = 20;
/** People on one frame fan out by this much each, and stand clear of the playhead's flag. */
const FAN = 12;
const FLAG_CLEARANCE = 26;

function Marker({ person }: { person: Peer }) {
  const { live, cursor } = useEditor();
  const frame = useStore(live.people, ({ peers }) => peers.get(person.peerId)?.frame ?? 1);
  const rank = useStore(live.people, ({ others }) =>
    others.filter((each) => each.frame === frame).findIndex(({ peerId }) => peerId === person.peerId),
  );
  const isOnMyFrame = useStore(cursor.state, (state) => state.frame === frame);
  const x = useViewport(({ scrollX, frameWidth, width }) => {
    const middle = (frame - 0.5) * frameWidth - scrollX;
    return middle >= 0 && middle <= width ? middle : undefined;
  });
  const { toggle } = useFollowing();
  if (x === undefined) return null;
  const left = x - RULER_HEIGHT / 2 + rank * FAN + (isOnMyFrame ? FLAG_CLEARANCE : 0);
  return (
    <Pressable
      role="button"
      aria-label={`${person.name}, on frame ${frame}`}
      onPress={() => toggle(person.userId)}
      style={[styles.marker, { transform: [{ translateX: left }] }]}
    >
      <Avatar {...person} size={SIZE} />
    </Pressable>
  );
}

/** Each other person, on the ruler at their frame. */
export function RulerPeople({ left }: { left: number }) {
  return (
    <View style={[styles.strip, CLIPPED, { left }]}>
      {useOthers().map((person) => (
        <Marker key={person.userId} person={person} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, right: 0, height: RULER_HEIGHT, pointerEvents: 'box-none' },
  marker: {
    position: 'absolute',
    width: RULER_HEIGHT,
    height: RULER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
