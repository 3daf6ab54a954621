import type { NamedInvitation } from '@pegbar/model';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { changeResource } from '@/features/server-data/change-resource';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { invitedAs } from '@/features/team/role-names';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Mail } from '@/ui/icons';
import { PageSection } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

/** However many there are, the films keep most of the screen. */
const MOST_OF_HEIGHT = 0.4;

export function YourInvitations({ invitations }: { invitations: readonly NamedInvitation[] }) {
  const maxHeight = useWindowDimensions().height * MOST_OF_HEIGHT;
  if (invitations.length === 0) return null;
  return (
    <PageSection>
      <ScrollView style={{ maxHeight }}>
        <View role="list" aria-label="Invitations" style={styles.list}>
          {invitations.map((invitation) => (
            <InvitationOffer key={invitation.id} invitation={invitation} />
          ))}
        </View>
      </ScrollView>
    </PageSection>
  );
}

function InvitationOffer({ invitation }: { invitation: NamedInvitation }) {
  const { api } = useSession();
  const [answering, setAnswering] = useState<'accept' | 'decline'>();

  async function answer(action: 'accept' | 'decline') {
    if (answering) return;
    setAnswering(action);
    await changeResource(() =>
      api.json('POST', `/invitations/${invitation.id}/${action}`).catch((error: unknown) => {
        // It may have been withdrawn since the list came.
        void refreshResources();
        throw error;
      }),
    );
    setAnswering(undefined);
  }

  return (
    <View role="listitem" style={styles.offer}>
      <Icon icon={Mail} color={colors.information} />
      <View style={styles.words}>
        <Text strong numberOfLines={2}>
          {invitation.filmTitle}
        </Text>
        <Text size="small" secondary numberOfLines={2}>
          {invitedAs(invitation)}
        </Text>
      </View>
      <View style={styles.answers}>
        <Button
          label="Decline"
          kind="quiet"
          busy={answering === 'decline'}
          onPress={() => void answer('decline')}
        />
        <Button label="Accept" busy={answering === 'accept'} onPress={() => void answer('accept')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  answers: { flexDirection: 'row', gap: space.xs, marginLeft: 'auto' },
});
