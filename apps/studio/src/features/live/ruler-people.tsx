import { RULER_HEIGHT } from '@pegbar/editor';
import type { Peer } from '@pegbar/model';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { CLIPPED } from '@/features/timeline/timeline-styles';
import { useViewport } from '@/features/timeline/timeline-view';
import { Avatar } from '@/ui/avatar';
import { sizes } from '@/ui/tokens';
import { useFollowing, useOthers } from './use-people';

const SIZE = 20;
/** People on one frame fan out by this much each, and stand clear of the playhead's flag. */
const FAN = 16;
const FLAG_CLEARANCE = 26;

function Marker({ person }: { person: Peer }) {
  const { live, cursor } = useEditor();
  const frame = useStore(live.people, ({ peers }) => peers.get(person.peerId)?.frame ?? 1);
  const rank = useStore(live.people, ({ others }) =>
    others.filter((each) => each.frame === frame).findIndex(({ peerId }) => peerId === person.peerId),
  );
  const isOnMyFrame = useStore(cursor.state, (state) => state.frame === frame);
  const x = useViewport(({ scrollX, frameWidth, width }) => {
    const at = (frame - 0.5) * frameWidth - scrollX;
    return at >= 0 && at <= width ? at : undefined;
  });
  const { toggle } = useFollowing();
  if (x === undefined) return null;
  const middle = x + rank * FAN + (isOnMyFrame ? FLAG_CLEARANCE : 0);
  const place = { transform: [{ translateX: middle }] };
  const onPress = () => toggle(person.userId);
  // Targets overlap where people are close. The avatars lie above them all, so a tap on one is always its own.
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${person.name}, on frame ${frame}`}
        onPress={onPress}
        style={[styles.target, place]}
      />
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={[styles.face, place]}>
        <Avatar {...person} size={SIZE} />
      </Pressable>
    </>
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

const centred = (size: number) =>
  ({
    position: 'absolute',
    top: (sizes.target - size) / 2,
    left: -size / 2,
    width: size,
    height: size,
  }) as const;

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: (RULER_HEIGHT - sizes.target) / 2,
    right: 0,
    height: sizes.target,
    pointerEvents: 'box-none',
  },
  target: centred(sizes.target),
  face: { ...centred(SIZE), zIndex: 1 },
});
