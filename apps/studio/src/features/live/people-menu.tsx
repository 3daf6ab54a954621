import type { Peer } from '@pegbar/model';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { Menu } from '@/ui/menu';
import { followLabel } from './use-people';

interface Follower {
  readonly followedId?: string | undefined;
  readonly toggle: (userId: string) => void;
}

/** For people who have to share one button. It follows a lone person, and otherwise asks whom. */
export function usePeopleMenu(people: readonly Peer[], { followedId, toggle }: Follower) {
  const anchor = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const items = people.map(({ userId, name }, index) => ({
    // Two people may have one name, and an item is known by its label.
    label: people.findIndex((each) => each.name === name) === index ? name : `${name} (${index + 1})`,
    checked: userId === followedId,
    onPress: () => toggle(userId),
  }));
  const menu = isOpen && (
    <Menu
      label="People"
      caption="Choose someone to follow"
      anchor={anchor}
      items={items}
      onClose={() => setOpen(false)}
    />
  );
  const only = people.length === 1 ? people[0] : undefined;
  const label = only ? followLabel(only) : 'People in this shot';
  const press = () => (only ? toggle(only.userId) : setOpen(true));
  return { anchor, isOpen, label, press, menu };
}
