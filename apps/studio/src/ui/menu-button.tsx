import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { IconButton } from './icon-button';
import { EllipsisVertical } from './icons';
import { Menu, type MenuItem } from './menu';

/** Three dots that open a menu. */
export function MenuButton({ label, items }: { label: string; items: readonly MenuItem[] }) {
  const button = useRef<View>(null);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        ref={button}
        label={label}
        icon={EllipsisVertical}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open && <Menu label={label} anchor={button} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
