import type { Peer } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/icon-button';
import { colors, radius, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AvatarStack } from './avatar-stack';
import { usePeopleMenu } from './people-menu';
import { followLabel, useFollowing, useOthers } from './use-people';

function PersonButton({ person }: { person: Peer }) {
  const { followedId, toggle } = useFollowing();
  const isFollowed = followedId === person.userId;
  return (
    <IconButton
      label={followLabel(person)}
      selected={isFollowed}
      tint={colors.accent}
      onPress={() => toggle(person.userId)}
    >
      <View style={[styles.ring, isFollowed && styles.followed]}>
        <Avatar {...person} size={26} />
      </View>
    </IconButton>
  );
}

function CrowdButton({ people }: { people: readonly Peer[] }) {
  const { anchor, isOpen, label, press, menu } = usePeopleMenu(people, useFollowing());
  return (
    <>
      <IconButton ref={anchor} label={label} open={isOpen} onPress={press}>
        <AvatarStack people={people} most={2} />
      </IconButton>
      {menu}
    </>
  );
}

/** The others in the shot, in at most `room` buttons. */
export function PeopleButtons({ room }: { room: number }) {
  const others = useOthers();
  const alone = others.length > room ? others.slice(0, room - 1) : others;
  return (
    <>
      {alone.map((person) => (
        <PersonButton key={person.userId} person={person} />
      ))}
      {alone.length < others.length && <CrowdButton people={others.slice(alone.length)} />}
    </>
  );
}

const SMALL = 18;
/** Of one small avatar with its ring, and of what each further one adds. */
const [FIRST_WIDTH, NEXT_WIDTH] = [22, 15];

/** Where there is no room for another button, this one lies over the title, and shows in place of its second line. */
export function PeopleOverTitle({ people }: { people: readonly [Peer, ...Peer[]] }) {
  const { anchor, label, press, menu } = usePeopleMenu(people, useFollowing());
  const [width, setWidth] = useState(0);
  const most = Math.max(1, Math.min(3, 1 + Math.floor((width - FIRST_WIDTH) / NEXT_WIDTH)));
  return (
    <>
      <View style={styles.wantedRoom} />
      <Touchable
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        ref={anchor}
        aria-label={label}
        onPress={press}
        style={styles.overTitle}
      >
        <AvatarStack people={people} most={most} size={SMALL} />
      </Touchable>
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.round },
  followed: { borderColor: colors.accent },
  wantedRoom: { width: FIRST_WIDTH + 2 * NEXT_WIDTH },
  overTitle: {
    position: 'absolute',
    inset: 0,
    minWidth: 0,
    height: sizes.target,
    justifyContent: 'flex-end',
    borderRadius: 0,
  },
});
