import type { InvitationLink, SentInvitation } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeResource } from '@/features/server-data/change-resource';
import { useSession } from '@/features/sign-in/session';
import { copyText } from '@/platform/copy-text';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Ban, Link, Mail, Send, Shield, UserRound } from '@/ui/icons';
import { MenuButton } from '@/ui/menu-button';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { colors, radius, sizes } from '@/ui/tokens';
import { timeAgo } from '@/ui/wording';
import { LINK_COPIED, LinkDialog } from './link-dialog';
import { ROLE_NAMES } from './role-names';
import { PORTRAIT_SIZE, TeamRow } from './team-row';

const hasExpired = ({ linkExpiresAt }: SentInvitation) => Date.parse(linkExpiresAt) <= Date.now();

function progressOf(invitation: SentInvitation, viewerId: string) {
  const { invitedBy, invitedByName } = invitation;
  const by = invitedByName && invitedBy !== viewerId ? ` by ${invitedByName}` : '';
  if (hasExpired(invitation)) return 'Its link has expired. Resend it.';
  if (invitation.mail === 'waiting') return 'Waiting for the mail server';
  if (invitation.mail === 'sent') return `Invited ${timeAgo(invitation.sentAt)}${by}`;
  return (
    <Text size="small" color={colors.danger}>
      The mail was refused. Check the address.
    </Text>
  );
}

export function InvitationRow({ invitation }: { invitation: SentInvitation }) {
  const { api, user } = useSession();
  const [revoking, setRevoking] = useState(false);
  const [shownLink, setShownLink] = useState<string>();
  const { email } = invitation;
  const path = `/invitations/${invitation.id}`;
  const role = invitation.role === 'admin' ? 'artist' : 'admin';

  // Fetched only when asked for, so that it is never among the lists that the device keeps.
  async function copyLink() {
    const { url } = await api.json<InvitationLink>('GET', `${path}/link`);
    if (await copyText(url)) showToast(LINK_COPIED);
    else setShownLink(url);
  }

  async function resend() {
    await api.json('POST', `${path}/resend`);
    showToast('Invitation sent again.');
  }

  const items = [
    { label: 'Resend', icon: Send, onPress: () => void changeResource(resend) },
    {
      label: `Invite as ${role}`,
      icon: role === 'admin' ? Shield : UserRound,
      onPress: () => void changeResource(() => api.json('PATCH', path, { role })),
    },
    { label: 'Revoke', icon: Ban, danger: true, onPress: () => setRevoking(true) },
  ];

  return (
    <TeamRow
      portrait={
        <View style={styles.portrait}>
          <Icon icon={Mail} size={sizes.smallIcon} color={colors.textSecondary} />
        </View>
      }
      name={email}
      detail={
        <>
          {ROLE_NAMES[invitation.role]} · {progressOf(invitation, user.id)}
        </>
      }
    >
      {!hasExpired(invitation) && (
        <IconButton
          label={`Copy link for ${email}`}
          icon={Link}
          onPress={() => void changeResource(copyLink)}
        />
      )}
      <MenuButton label={`Menu for ${email}`} items={items} />
      {shownLink && <LinkDialog url={shownLink} onClose={() => setShownLink(undefined)} />}
      {revoking && (
        <ConfirmDialog
          danger
          title="Revoke this invitation?"
          message={`Its link stops working, and ${email} can no longer accept it.`}
          confirmLabel="Revoke"
          onConfirm={() => void changeResource(() => api.json('DELETE', path))}
          onClose={() => setRevoking(false)}
        />
      )}
    </TeamRow>
  );
}

const styles = StyleSheet.create({
  portrait: {
    width: PORTRAIT_SIZE,
    height: PORTRAIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
});
