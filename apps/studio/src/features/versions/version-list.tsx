import type { Version } from '@pegbar/model';
import { UnreachableError } from '@pegbar/sync';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListStatus } from '@/features/server-data/list-status';
import type { Resource } from '@/features/server-data/resource';
import { errorMessage } from '@/ui/error-message';
import { Icon } from '@/ui/icon';
import { CircleAlert, CloudOff, Pencil } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { VersionPicture } from './version-picture';
import { VersionRow } from './version-row';
import { authorsOf, dayOf, reasonOf, timesOf, titleOf } from './version-words';

const WHEN_EMPTY = {
  All: 'No versions yet. One is kept every ten minutes of work, and when you leave the shot changed.',
  Named: 'No named versions. Name one to keep it for good: the others thin out with age.',
};
const FILTERS = ['All', 'Named'] as const;

function StaleNotice({ error }: { error: Error }) {
  const offline = error instanceof UnreachableError;
  const message = offline ? 'No connection. This is what this device last saw.' : errorMessage(error);
  return <Notice icon={offline ? CloudOff : CircleAlert} tint={colors.danger} message={message} />;
}

interface VersionListProps {
  versions: Resource<readonly Version[]>;
  /** Without one, the shot as it is now is selected. */
  selectedId: string | undefined;
  onSelect: (version: Version | undefined) => void;
}

export function VersionList({ versions, selectedId, onSelect }: VersionListProps) {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const shown = versions.value?.filter(({ name }) => filter === 'All' || name !== null);

  function row({ item: version, index }: { item: Version; index: number }) {
    const [day, newer] = [dayOf(version.changedAt), shown?.[index - 1]];
    return (
      <>
        {(!newer || dayOf(newer.changedAt) !== day) && (
          <Text size="small" secondary style={styles.day}>
            {day}
          </Text>
        )}
        <VersionRow
          title={titleOf(version)}
          details={[`${timesOf(version)} · ${authorsOf(version)}`, reasonOf(version)]}
          isNamed={version.name !== null}
          selected={version.id === selectedId}
          onPress={() => onSelect(version)}
        >
          <VersionPicture version={version} />
        </VersionRow>
      </>
    );
  }

  return (
    <>
      <View style={styles.above}>
        <Tabs tabs={FILTERS} selected={filter} onSelect={setFilter} />
        {shown && versions.error && <StaleNotice error={versions.error} />}
      </View>
      <FlatList
        role="radiogroup"
        aria-label="Versions"
        data={shown}
        extraData={selectedId}
        renderItem={row}
        // The server draws each row's picture.
        windowSize={3}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <VersionRow
            title="Now"
            details={['The shot as it is']}
            selected={selectedId === undefined}
            onPress={() => onSelect(undefined)}
          >
            <Icon icon={Pencil} color={colors.textSecondary} />
          </VersionRow>
        }
        ListEmptyComponent={
          <View style={styles.day}>
            <ListStatus list={{ ...versions, value: shown }} whenEmpty={WHEN_EMPTY[filter]} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, gap: space.sm },
  rows: { padding: space.sm },
  day: { padding: space.sm, paddingTop: space.md },
});
