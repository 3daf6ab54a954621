import type { Peer } from '@pegbar/model';
import { otherPeople } from '@pegbar/sync';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/features/sign-in/session';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AvatarStack } from './avatar-stack';
import { useFilmPeople } from './film-channel';
import { usePeopleMenu } from './people-menu';

function FollowButton({ shotId, people }: { shotId: string; people: readonly Peer[] }) {
  const toggle = (userId: string) => router.navigate(`/shot/${shotId}?watch=1&follow=${userId}`);
  const { anchor, label, press, menu } = usePeopleMenu(people, { toggle });
  return (
    <>
      <Touchable ref={anchor} aria-label={label} onPress={press} style={styles.button}>
        <View style={styles.chip}>
          <AvatarStack people={people} most={3} overlap={space.sm} />
          {people.length === 1 && (
            <Text strong size="small" numberOfLines={1} style={styles.name}>
              {people[0]!.name}
            </Text>
          )}
        </View>
      </Touchable>
      {menu}
    </>
  );
}

/** For a shot's card: the others who have that shot open. The screen must call `useFilmChannel`. */
export function ShotPeople({ shotId }: { shotId: string }) {
  const { user } = useSession();
  const inShot = useFilmPeople(useShallow(({ people }) => people.filter((each) => each.shotId === shotId)));
  const people = otherPeople(inShot, user.id);
  return people.length > 0 && <FollowButton shotId={shotId} people={people} />;
}

const styles = StyleSheet.create({
  button: { padding: space.sm, borderRadius: radius.panel },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bar,
  },
  name: { flexShrink: 1, paddingLeft: space.xs, paddingRight: space.md },
});
