import type { MemberFilm, SentInvitation, TeamMember } from '@pegbar/model';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRefreshEvery } from '@/features/films/use-refresh-every';
import { ListStatus } from '@/features/server-data/list-status';
import { useResource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { PageSection } from '@/ui/page';
import { space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { InvitationRow } from './invitation-row';
import { InviteForm } from './invite-form';
import { MemberRow } from './member-row';
import { TeamList } from './team-row';

const MAIL_CHECK_MS = 3_000;
const TWO_COLUMNS_FROM = 960;

export function TeamTab({ film }: { film: MemberFilm }) {
  const members = useResource<TeamMember[]>(`/films/${film.id}/members`);
  const isAdmin = film.role === 'admin';
  const inColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && isAdmin;
  return (
    <ResourceView resource={members} loadingLabel="Loading the team">
      {(list) => {
        const adminCount = list.filter(({ role }) => role === 'admin').length;
        return (
          <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
            <PageSection>
              <View style={[styles.page, inColumns && styles.sideBySide]}>
                {isAdmin && (
                  <View style={[styles.column, inColumns && styles.half]}>
                    <InviteForm filmId={film.id} />
                    <PendingInvitations filmId={film.id} />
                  </View>
                )}
                <View style={[styles.column, inColumns && styles.half]}>
                  <TeamList label="Team" heading={counted(list.length, 'member')}>
                    {list.map((member) => (
                      <MemberRow
                        key={member.userId}
                        member={member}
                        canManage={isAdmin && (member.role !== 'admin' || adminCount > 1)}
                      />
                    ))}
                  </TeamList>
                </View>
              </View>
            </PageSection>
          </ScrollView>
        );
      }}
    </ResourceView>
  );
}

function PendingInvitations({ filmId }: { filmId: string }) {
  const invitations = useResource<SentInvitation[]>(`/films/${filmId}/invitations`);
  const { value: list = [], error } = invitations;
  useRefreshEvery(list.some(({ mail }) => mail === 'waiting') && MAIL_CHECK_MS, invitations);
  if (error && !invitations.value) return <ListStatus list={invitations} whenEmpty="" />;
  if (list.length === 0) return null;
  return (
    <TeamList label="Pending invitations" heading={counted(list.length, 'pending invitation')}>
      {list.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </TeamList>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  column: { maxWidth: 720, gap: space.xl },
  half: { flex: 1 },
});
