import type { MemberFilm } from '@pegbar/model';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { BrushButton } from '@/features/brushes/brush-button';
import { ColorButton } from '@/features/color/color-button';
import { LayersButton } from '@/features/layers/layers-button';
import { OnionButton } from '@/features/light-table/onion-button';
import { PeopleButtons, PeopleOverTitle } from '@/features/live/people-buttons';
import { useOthers } from '@/features/live/use-people';
import { CloudButton } from '@/features/saving/cloud-button';
import { useResource } from '@/features/server-data/resource';
import { IconButton } from '@/ui/icon-button';
import { ChevronLeft } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { useEditor } from './editor-context';
import { MoreButton } from './more-button';
import { ToolButtons } from './tool-buttons';

const END_WIDTH = 6 * sizes.target + space.sm;
/** A small phone on its side just fits it all in one row, without the title. */
const ONE_ROW_FROM_WIDTH = 650;
/** Narrower than this, everyone else shares one button. */
const THREE_PEOPLE_FROM_WIDTH = 1_050;

function Title({ isPhone }: { isPhone: boolean }) {
  const { replica } = useEditor();
  const name = useStore(replica.state, ({ shot }) => shot.name);
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const film = useResource<MemberFilm>(`/films/${filmId}`).value;
  const [someone, ...more] = useOthers();
  const showsPeople = isPhone && someone !== undefined;
  return (
    <View style={styles.side}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => router.dismissTo(`/film/${filmId}`)} />
      <View style={[styles.names, showsPeople && styles.namesWithPeople]}>
        <Text strong role="heading" numberOfLines={1}>
          {name}
        </Text>
        {showsPeople ? (
          <PeopleOverTitle people={[someone, ...more]} />
        ) : (
          <Text size="small" secondary numberOfLines={1}>
            {film?.title ?? ' '}
          </Text>
        )}
      </View>
      {!isPhone && <MoreButton />}
    </View>
  );
}

export function TopBar() {
  const isPhone = useLayoutClass() === 'phone';
  const { width } = useWindowDimensions();
  const hasOneRow = width >= ONE_ROW_FROM_WIDTH;
  const tools = <ToolButtons>{isPhone && <BrushButton />}</ToolButtons>;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Title isPhone={isPhone} />
        {hasOneRow && tools}
        <View style={[styles.side, styles.end, isPhone && styles.snug]}>
          <ColorButton />
          {!isPhone && <BrushButton />}
          <LayersButton />
          <OnionButton />
          {isPhone ? <MoreButton /> : <PeopleButtons room={width >= THREE_PEOPLE_FROM_WIDTH ? 3 : 1} />}
          <CloudButton />
        </View>
      </View>
      {!hasOneRow && tools}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs + 1, gap: space.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Equal sides keep the tools in the middle. Where that is too wide, the title gives way.
  side: { flexGrow: 1, flexShrink: 1, flexBasis: END_WIDTH, flexDirection: 'row', alignItems: 'center' },
  end: { flexShrink: 0, justifyContent: 'flex-end' },
  snug: { flexGrow: 0, flexBasis: 'auto' },
  names: { flexShrink: 1 },
  namesWithPeople: { flexGrow: 1, height: sizes.target, paddingTop: 2 },
});
