import { STAGE_NAMES, STATUS_NAMES, type AssignedShot } from '@pegbar/model';
import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { ShotPicture } from '@/features/shots/shot-picture';
import { PageSection, usePageMargin } from '@/ui/page';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { dueOf } from './due';
import { StatusChip } from './status-chip';

function MyShot({ shot }: { shot: AssignedShot }) {
  const due = dueOf(shot);
  const where = `${STAGE_NAMES[shot.stage]} · ${shot.filmTitle}`;
  return (
    <View role="listitem">
      <Touchable
        aria-label={[shot.name, where, STATUS_NAMES[shot.status], ...(due ? [due.label] : [])].join(', ')}
        onPress={() => router.navigate(`/shot/${shot.id}`)}
        style={styles.shot}
      >
        <View style={styles.picture}>
          <ShotPicture shotId={shot.id} revision={shot.revision} />
        </View>
        <View style={styles.words}>
          <Text strong numberOfLines={1}>
            {shot.name}
          </Text>
          <Text size="small" secondary numberOfLines={1}>
            {where}
          </Text>
          <View style={styles.status}>
            <StatusChip status={shot.status} />
            <Text
              size="small"
              secondary
              color={due?.isLate ? colors.danger : undefined}
              numberOfLines={1}
              style={styles.due}
            >
              {due?.label}
            </Text>
          </View>
        </View>
      </Touchable>
    </View>
  );
}

/** One row that scrolls sideways, so that the films keep most of the screen. */
export function MyShots({ shots }: { shots: readonly AssignedShot[] }) {
  const margin = usePageMargin();
  if (shots.length === 0) return null;
  return (
    <View style={styles.section}>
      <PageSection>
        <Text strong role="heading">
          My shots
        </Text>
      </PageSection>
      <FlatList
        horizontal
        role="list"
        aria-label="My shots"
        data={shots}
        initialNumToRender={5}
        windowSize={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MyShot shot={item} />}
        contentContainerStyle={{ gap: space.md, paddingHorizontal: margin }}
      />
      <View style={[styles.rule, { marginHorizontal: margin }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  rule: { height: 1, marginTop: space.md, backgroundColor: colors.panel },
  shot: {
    width: 324,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  picture: {
    width: 112,
    height: 63,
    borderRadius: space.sm,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  words: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  due: { flexShrink: 1 },
});
