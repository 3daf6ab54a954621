import type { MemberFilm } from '@pegbar/model';
import { router, useNavigation } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { BrushButton } from '@/features/brushes/brush-button';
import { ColorButton } from '@/features/color/color-button';
import { LayersButton } from '@/features/layers/layers-button';
import { OnionButton } from '@/features/light-table/onion-button';
import { PeopleButtons, PeopleOverTitle } from '@/features/live/people-buttons';
import { useOthers } from '@/features/live/use-people';
import { TogetherSwitch } from '@/features/locks/together-switch';
import { NotesButton, useHasNotesButton } from '@/features/notes/notes-button';
import { TitleStatus } from '@/features/production/title-status';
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
/** In a narrower window, Draw together is only under More. */
const SWITCH_FROM_WIDTH = 1_100;
/** How many buttons the bar has room for, for the others in the shot. With none, they show under the title. */
const roomForPeople = (width: number) =>
  Math.min(3, Math.max(0, Math.floor((width - 862) / (2 * sizes.target))));

function Title({ isPhone, holdsPeople }: { isPhone: boolean; holdsPeople: boolean }) {
  const { replica } = useEditor();
  const name = useStore(replica.state, ({ shot }) => shot.name);
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const film = useResource<MemberFilm>(`/films/${filmId}`).value;
  const navigation = useNavigation();
  function goBack(): void {
    const isFromReel = navigation.getState()?.routes.at(-2)?.name === 'reel/[id]';
    if (isFromReel) router.back();
    else router.dismissTo(`/film/${filmId}`);
  }
  const [someone, ...more] = useOthers();
  const hasSwitch = useWindowDimensions().width >= SWITCH_FROM_WIDTH;
  const showsPeople = holdsPeople && someone !== undefined;
  return (
    <View style={styles.side}>
      <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      <View style={[styles.names, showsPeople && styles.namesWithPeople]}>
        <Text strong role="heading" numberOfLines={1}>
          {name}
        </Text>
        {showsPeople ? (
          <PeopleOverTitle people={[someone, ...more]} />
        ) : (
          <TitleStatus filmTitle={film?.title} />
        )}
      </View>
      {!isPhone && <MoreButton />}
      {hasSwitch && (
        <View style={styles.together}>
          <TogetherSwitch />
        </View>
      )}
    </View>
  );
}

export function TopBar() {
  const isPhone = useLayoutClass() === 'phone';
  const { width } = useWindowDimensions();
  const hasOneRow = width >= ONE_ROW_FROM_WIDTH;
  const peopleRoom = roomForPeople(width);
  const extraButtons = Number(useHasNotesButton()) + Math.min(useOthers().length, peopleRoom);
  const minWidth = END_WIDTH + extraButtons * sizes.target;
  const tools = <ToolButtons>{isPhone && <BrushButton />}</ToolButtons>;
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Title isPhone={isPhone} holdsPeople={peopleRoom === 0} />
        {hasOneRow && tools}
        <View style={[styles.side, styles.end, isPhone ? styles.snug : { minWidth }]}>
          <ColorButton />
          {!isPhone && <BrushButton />}
          <LayersButton />
          <OnionButton />
          <NotesButton />
          {isPhone && <MoreButton />}
          {peopleRoom > 0 && <PeopleButtons room={peopleRoom} />}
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
  together: { marginHorizontal: space.sm },
  names: { flexShrink: 1, minHeight: sizes.target, justifyContent: 'center' },
  namesWithPeople: { height: sizes.target, paddingTop: 2, justifyContent: 'flex-start' },
});
