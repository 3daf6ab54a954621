import { provenEmail, type NamedInvitation } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSignOut } from '@/features/account/use-sign-out';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { SignInFrame } from '@/features/sign-in/sign-in-frame';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { invitedAs } from './role-names';

interface InviteAnswerProps {
  invitation: NamedInvitation;
  token: string;
  isMember: boolean;
  /** They chose to sign out, and to sign in as the invited address. */
  onSwitch: () => void;
  onRefused: () => void;
}

/** An invitation's page, for someone who is signed in. */
export function InviteAnswer({ invitation, token, isMember, onSwitch, onRefused }: InviteAnswerProps) {
  const session = useSession();
  const { api, user } = session;
  const { signOut, dialog } = useSignOut(session);
  const openFilm = () => router.replace(`/film/${invitation.filmId}`);
  const answer = useMutation({
    mutationFn: (action: 'accept' | 'decline') =>
      api.json('POST', `/invitations/${invitation.id}/${action}`, { token }),
    onSuccess(_invitation, action) {
      void refreshResources();
      if (action === 'accept') openFilm();
      else router.replace('/');
    },
    onError: onRefused,
  });
  const answerButton = (action: 'accept' | 'decline') => ({
    busy: answer.isPending && answer.variables === action,
    onPress() {
      if (!answer.isPending) answer.mutate(action);
    },
  });

  const isForAnother = invitation.email !== user.email;
  const switchAccount = isForAnother && (
    <>
      <Button
        label={`Sign in as ${invitation.email}`}
        kind="quiet"
        onPress={() => {
          onSwitch();
          signOut();
        }}
      />
      {dialog}
    </>
  );

  if (isMember) {
    return (
      <SignInFrame
        title={`You are already in ${invitation.filmTitle}`}
        message={`This invitation is for ${invitation.email}, and it is still open.`}
      >
        <Button label="Open the film" kind="primary" onPress={openFilm} />
        {switchAccount}
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title={`Join ${invitation.filmTitle}`} message={invitedAs(invitation)}>
      {isForAnother && (
        <Text secondary>
          It was sent to {invitation.email}. You will join as {provenEmail(user.email) ?? user.displayName}.
        </Text>
      )}
      {answer.error && (
        <Text role="alert" color={colors.danger}>
          {errorMessage(answer.error)}
        </Text>
      )}
      <Button label="Accept" kind="primary" {...answerButton('accept')} />
      <Button label="Decline" {...answerButton('decline')} />
      {switchAccount}
    </SignInFrame>
  );
}
