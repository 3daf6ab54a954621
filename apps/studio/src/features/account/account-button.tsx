import { provenEmail } from '@pegbar/model';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/icon-button';
import { LogOut, Settings } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { useSignOut } from './use-sign-out';

export function AccountButton() {
  const session = useSession();
  const { user } = session;
  const button = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const { signOut, dialog } = useSignOut(session);

  return (
    <>
      <IconButton ref={button} label="Account" open={isOpen} onPress={() => setOpen(true)}>
        <Avatar userId={user.id} name={user.displayName} size={32} />
      </IconButton>
      {isOpen && (
        <Menu
          label="Account"
          caption={provenEmail(user.email) ?? user.displayName}
          anchor={button}
          items={[
            { label: 'Account settings', icon: Settings, onPress: () => router.push('/account') },
            { label: 'Sign out', icon: LogOut, onPress: signOut },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
      {dialog}
    </>
  );
}
