import { describeEntry, entryAddress, isMilestone, type InboxEntry, type InboxRead } from '@pegbar/model';
import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { StatusChip } from '@/features/production/status-chip';
import { changeResource } from '@/features/server-data/change-resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Inbox } from '@/ui/icons';
import { Page, usePageMargin } from '@/ui/page';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { timeAgo } from '@/ui/wording';
import { useInbox } from './use-inbox';

function EntryRow({ entry, onOpen }: { entry: InboxEntry; onOpen: () => void }) {
  const { kind, excerpt } = entry;
  const isUnread = entry.readAt === null;
  const where = `${entry.filmTitle} · ${timeAgo(entry.createdAt)}`;
  return (
    <View role="listitem">
      <Touchable
        aria-label={[...(isUnread ? ['Unread'] : []), describeEntry(entry), excerpt, where]
          .filter(Boolean)
          .join('. ')}
        onPress={onOpen}
        style={[styles.entry, isUnread && styles.unread]}
      >
        <Avatar userId={entry.actorId ?? ''} name={entry.actorName ?? '?'} size={32} />
        <View style={styles.words}>
          <Text strong={isUnread} secondary={!isUnread} numberOfLines={3}>
            {describeEntry(entry)}
          </Text>
          {excerpt !== '' && (
            <Text secondary numberOfLines={2}>
              {excerpt}
            </Text>
          )}
          <View style={styles.facts}>
            {isMilestone(kind) && <StatusChip status={kind} />}
            <Text size="small" secondary numberOfLines={1} style={styles.where}>
              {where}
            </Text>
          </View>
        </View>
        <View style={[styles.mark, isUnread && styles.lit]} />
      </Touchable>
    </View>
  );
}

export function InboxScreen() {
  const { api } = useSession();
  const inbox = useInbox();
  const margin = usePageMargin();
  const { unread = 0, entries: [newest] = [] } = inbox.value ?? {};
  const markRead = (which: InboxRead) => api.json('POST', '/me/inbox/read', which);

  function open(entry: InboxEntry): void {
    // Offline, the shot still opens, and its entry stays unread.
    if (entry.readAt === null) markRead({ ids: [entry.id] }).catch(() => undefined);
    router.push(entryAddress(entry));
  }

  return (
    <Page
      title="Inbox"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      onBack={() => (router.canGoBack() ? router.back() : router.dismissTo('/'))}
      actions={
        unread > 0 &&
        newest && (
          <Button
            label="Mark all as read"
            onPress={() => void changeResource(() => markRead({ through: newest.createdAt }))}
          />
        )
      }
    >
      <ResourceView resource={inbox} loadingLabel="Loading your inbox">
        {({ entries }) =>
          entries.length > 0 ? (
            <FlatList
              role="list"
              aria-label="Inbox"
              data={entries}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <EntryRow entry={item} onOpen={() => open(item)} />}
              contentContainerStyle={[styles.list, { paddingHorizontal: margin }]}
            />
          ) : (
            <EmptyState
              icon={Inbox}
              title="Nothing yet"
              message="Shots that are assigned to you, requests for a review or a retake, and notes that mention you arrive here."
            />
          )
        }
      </ResourceView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: space.sm, paddingVertical: space.lg },
  entry: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.panel },
  unread: { backgroundColor: colors.bar },
  words: { flex: 1, gap: space.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  where: { flexShrink: 1 },
  mark: { width: space.sm, height: space.sm, marginTop: 6, borderRadius: radius.round },
  lit: { backgroundColor: colors.information },
});
