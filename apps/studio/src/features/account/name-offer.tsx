import { useState } from 'react';
import { dismissNameOffer, useSession, useSignInState } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { UserRound, X } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { PageSection } from '@/ui/page';
import { NameDialog } from './name-dialog';

/** A new account is named after its address. This says so once, and blocks nothing. */
export function NameOffer() {
  const { user } = useSession();
  const offered = useSignInState((state) => state.offersName);
  const [changing, setChanging] = useState(false);
  if (!offered) return null;
  return (
    <PageSection>
      <Notice icon={UserRound} message={`You appear as “${user.displayName}”.`}>
        <Button label="Change name" kind="quiet" onPress={() => setChanging(true)} />
        <IconButton label="Dismiss" icon={X} onPress={dismissNameOffer} />
      </Notice>
      {changing && <NameDialog onClose={() => setChanging(false)} />}
    </PageSection>
  );
}
