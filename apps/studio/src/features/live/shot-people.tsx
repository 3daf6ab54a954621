import { otherPeople } from '@pegbar/sync';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/features/sign-in/session';
import { AvatarStack } from './avatar-stack';
import { useFilmPeople } from './film-channel';

/** For a shot's card: the others who have that shot open. The screen must call `useFilmChannel`. */
export function ShotPeople({ shotId }: { shotId: string }) {
  const { user } = useSession();
  const inShot = useFilmPeople(useShallow(({ people }) => people.filter((each) => each.shotId === shotId)));
  const people = otherPeople(inShot, user.id);
  if (people.length === 0) return null;
  return (
    <View role="group" aria-label="In this shot">
      <AvatarStack people={people} most={3} />
    </View>
  );
}
