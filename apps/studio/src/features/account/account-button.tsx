import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { signOut, useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { errorMessage } from '@/ui/error-message';
import { IconButton } from '@/ui/icon-button';
import { LogOut, UserRound } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { showToast } from '@/ui/toast';
import { NameDialog } from './name-dialog';

function leave() {
  signOut().catch((error: unknown) => showToast(errorMessage(error), { error: true }));
}

export function AccountButton() {
  const { user } = useSession();
  const button = useRef<View>(null);
  const [showing, setShowing] = useState<'menu' | 'name'>();
  const close = () => setShowing(undefined);
  return (
    <>
      <IconButton ref={button} label="Account" open={showing === 'menu'} onPress={() => setShowing('menu')}>
        <Avatar userId={user.id} name={user.displayName} size={32} />
      </IconButton>
      {showing === 'menu' && (
        <Menu
          label="Account"
          caption={user.email}
          anchor={button}
          items={[
            { label: 'Change name', icon: UserRound, onPress: () => setShowing('name') },
            { label: 'Sign out', icon: LogOut, onPress: leave },
          ]}
          onClose={close}
        />
      )}
      {showing === 'name' && <NameDialog onClose={close} />}
    </>
  );
}
