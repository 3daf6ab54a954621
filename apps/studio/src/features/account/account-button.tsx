import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { workspaceFor } from '@/features/saving/workspace';
import { signOut, useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { ConfirmDialog } from '@/ui/confirm-dialog';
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
  const session = useSession();
  const { user } = session;
  const button = useRef<View>(null);
  const [showing, setShowing] = useState<'menu' | 'name' | 'unsent'>();
  const close = () => setShowing(undefined);

  async function leaveOrAsk(): Promise<void> {
    const workspace = await workspaceFor(session).catch(() => undefined);
    if (workspace?.shots.hasWaitingWork) setShowing('unsent');
    else leave();
  }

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
            { label: 'Sign out', icon: LogOut, onPress: () => void leaveOrAsk() },
          ]}
          onClose={close}
        />
      )}
      {showing === 'name' && <NameDialog onClose={close} />}
      {showing === 'unsent' && (
        <ConfirmDialog
          danger
          title="Some work is not saved yet"
          message="It has not reached the server, and is only on this device. It is sent when you sign in here again."
          confirmLabel="Sign out"
          onConfirm={leave}
          onClose={close}
        />
      )}
    </>
  );
}
