import { namedInvitationSchema } from '@pegbar/model';
import { createServerApi, ProblemError } from '@pegbar/sync';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { SessionContext, useSignInState } from '@/features/sign-in/session';
import { SignInFrame } from '@/features/sign-in/sign-in-frame';
import { ownServerAddress } from '@/platform/own-server';
import { Button } from '@/ui/button';
import { ErrorState, LoadingState } from '@/ui/states';
import { InviteAnswer } from './invite-answer';
import { invitedAs } from './role-names';

const DEAD_LINK = [400, 404, 410];

/** Where an invitation's link leads. Opening it changes nothing, so a mail scanner cannot use it up. */
export function InviteScreen({ token }: { token: string }) {
  const session = useSignInState((state) => state.session);
  const address = ownServerAddress ?? session?.address ?? '';
  const [switchingTo, setSwitchingTo] = useState<string>();
  const lookUp = useQuery({
    queryKey: ['invitation', address, token, session?.user.id],
    enabled: address !== '',
    gcTime: 0,
    async queryFn() {
      const api = createServerApi({ address, fetch });
      const invitation = namedInvitationSchema.parse(
        await api.json('POST', '/invitations/look-up', { token }),
      );
      const isMember = await session?.api.json('GET', `/films/${invitation.filmId}`).then(
        () => true,
        () => false,
      );
      return { invitation, isMember: isMember ?? false };
    },
  });
  const { data, error } = lookUp;

  const params = { next: `/invite/${token}`, ...(data && { email: data.invitation.email }) };
  const signIn = (
    <Button
      label="Sign in to accept"
      kind="primary"
      onPress={() => router.replace({ pathname: '/sign-in', params })}
    />
  );

  if (!session && switchingTo) {
    return <Redirect href={{ pathname: '/sign-in', params: { ...params, email: switchingTo } }} />;
  }
  if (address === '') {
    return (
      <SignInFrame title="You are invited" message="Sign in to your studio’s server to see the invitation.">
        {signIn}
      </SignInFrame>
    );
  }
  if (error instanceof ProblemError && DEAD_LINK.includes(error.problem.status)) {
    return (
      <SignInFrame
        title="This link no longer works"
        message={`${error.message} Your films and invitations show on the Films page. If this one is not there, ask its admin to invite you again.`}
      >
        <Button
          label={session ? 'Go to Films' : 'Sign in'}
          kind="primary"
          onPress={() => router.replace('/')}
        />
      </SignInFrame>
    );
  }
  if (!data) {
    if (!error) return <LoadingState label="Opening the invitation" />;
    return <ErrorState error={error} onRetry={() => void lookUp.refetch()} />;
  }
  if (!session) {
    return (
      <SignInFrame title={`Join ${data.invitation.filmTitle}`} message={invitedAs(data.invitation)}>
        {signIn}
      </SignInFrame>
    );
  }
  return (
    <SessionContext value={session}>
      <InviteAnswer
        {...data}
        token={token}
        onSwitch={() => setSwitchingTo(data.invitation.email)}
        onRefused={() => void lookUp.refetch()}
      />
    </SessionContext>
  );
}
