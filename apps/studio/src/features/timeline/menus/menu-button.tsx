import { useRef, useState, type ComponentType } from 'react';
import type { View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Ellipsis } from '@/ui/icons';
import type { TimelineMenuProps } from './menu-props';
import { useAsk } from './use-ask';

interface MenuButtonProps<Own> {
  label: string;
  /** Rendered only while it is open. */
  menu: ComponentType<TimelineMenuProps & NoInfer<Own>>;
  menuProps: Own;
}

export function MenuButton<Own>({ label, menu: Content, menuProps }: MenuButtonProps<Own>) {
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const { ask, asked } = useAsk();
  return (
    <>
      <IconButton ref={anchor} label={label} icon={Ellipsis} open={open} onPress={() => setOpen(true)} />
      {open && <Content {...menuProps} anchor={anchor} ask={ask} onClose={() => setOpen(false)} />}
      {asked}
    </>
  );
}
