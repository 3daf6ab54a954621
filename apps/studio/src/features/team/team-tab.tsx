import type { TeamMember } from '@pegbar/model';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useResource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { PageSection } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { ROLE_NAMES } from './role-names';

export function TeamTab({ filmId }: { filmId: string }) {
  const members = useResource<TeamMember[]>(`/films/${filmId}/members`);
  return (
    <ResourceView resource={members} loadingLabel="Loading the team">
      {(list) => (
        <ScrollView>
          <PageSection>
            <View role="list" aria-label="Team" style={styles.list}>
              {list.map((member) => (
                <MemberRow key={member.userId} member={member} />
              ))}
            </View>
          </PageSection>
        </ScrollView>
      )}
    </ResourceView>
  );
}

function MemberRow({ member }: { member: TeamMember }) {
  const isYou = useSession().user.id === member.userId;
  return (
    <View role="listitem" style={styles.row}>
      <Avatar userId={member.userId} name={member.displayName} size={36} />
      <View style={styles.names}>
        <Text strong numberOfLines={1}>
          {member.displayName}
          {isYou && <Text secondary> (you)</Text>}
        </Text>
        <Text size="small" secondary numberOfLines={1}>
          {member.email}
        </Text>
      </View>
      <Text secondary>{ROLE_NAMES[member.role]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: 720, gap: space.sm, paddingTop: space.xs, paddingBottom: space.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  names: { flex: 1, gap: 2 },
});
