import { provenEmail, type Role, type TeamMember } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeResource } from '@/features/server-data/change-resource';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';
import { UserMinus } from '@/ui/icons';
import { Text } from '@/ui/text';
import { sizes, space } from '@/ui/tokens';
import { RoleButton } from './role-button';
import { ROLE_NAMES } from './role-names';
import { PORTRAIT_SIZE, TeamRow } from './team-row';

const REMOVAL = 'They lose access to this film at once. Their saved drawings stay in it.';
const THEIR_INVITATIONS = 'Invitations that they sent stay pending, so revoke any that you do not know.';

interface MemberRowProps {
  member: TeamMember;
  /** The viewer is an admin, and this member is not the last one. */
  canManage: boolean;
}

export function MemberRow({ member, canManage }: MemberRowProps) {
  const { api, user } = useSession();
  const [asking, setAsking] = useState<'remove' | 'step down'>();
  const close = () => setAsking(undefined);
  const { filmId, userId, displayName: name } = member;
  const isYou = user.id === userId;
  const path = `/films/${filmId}/members/${userId}`;
  const setRole = (role: Role) => void changeResource(() => api.json('PATCH', path, { role }));

  return (
    <TeamRow
      portrait={<Avatar userId={userId} name={name} size={PORTRAIT_SIZE} />}
      name={
        <>
          {name}
          {isYou && <Text secondary> (you)</Text>}
        </>
      }
      detail={provenEmail(member.email) ?? 'No confirmed address'}
    >
      {canManage ? (
        <>
          <RoleButton
            name={name}
            value={member.role}
            onChange={isYou ? () => setAsking('step down') : setRole}
          />
          {isYou ? (
            <View style={styles.gap} />
          ) : (
            <IconButton label={`Remove ${name}`} icon={UserMinus} onPress={() => setAsking('remove')} />
          )}
        </>
      ) : (
        <Text secondary style={styles.role}>
          {ROLE_NAMES[member.role]}
        </Text>
      )}
      {asking === 'remove' && (
        <ConfirmDialog
          danger
          title={`Remove ${name}?`}
          message={member.role === 'admin' ? `${REMOVAL} ${THEIR_INVITATIONS}` : REMOVAL}
          confirmLabel="Remove"
          onConfirm={() => void changeResource(() => api.json('DELETE', path))}
          onClose={close}
        />
      )}
      {asking === 'step down' && (
        <ConfirmDialog
          title="Become an artist?"
          message="You will no longer manage shots or the team. Only another admin can change that back."
          confirmLabel="Become an artist"
          onConfirm={() => setRole('artist')}
          onClose={close}
        />
      )}
    </TeamRow>
  );
}

const styles = StyleSheet.create({ role: { paddingHorizontal: space.md }, gap: { width: sizes.target } });
