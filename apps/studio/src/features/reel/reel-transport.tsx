import { placeAt } from '@pegbar/editor/reel';
import { frameLabel } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { MessageSquareText, Repeat } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { FilmBar } from './film-bar';
import type { Reel } from './film-lane';
import { FrameSlider } from './frame-slider';
import type { NoteCounts } from './open-notes';
import { PlayButtons } from './play-buttons';
import { ShotStrip } from './shot-strip';

/** "2:05" */
const clockTime = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** The frame is the shot's own, as in the editor and in notes. */
function Counter({ player, lane }: Reel) {
  const filmFrame = useStore(player.state, (state) => state.frame);
  const { clip, frame } = placeAt(lane, filmFrame);
  return (
    <View style={styles.side}>
      <Text strong tabular numberOfLines={1}>
        {frameLabel(frame, clip.fps)}
      </Text>
      <Text size="small" secondary tabular numberOfLines={1}>
        Film {clockTime(filmFrame / clip.fps)} of {clockTime(lane.frameCount / clip.fps)}
      </Text>
    </View>
  );
}

export function ReelTransport({
  counts,
  onAddNote,
  ...reel
}: Reel & { counts: NoteCounts; onAddNote: () => void }) {
  const { player, lane } = reel;
  const isLooping = useStore(player.state, (state) => state.isLooping);
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  const loop = (
    <IconButton
      label="Loop this shot"
      shortcut="L"
      icon={Repeat}
      selected={isLooping}
      tint={isLooping ? colors.accent : colors.textSecondary}
      onPress={() => player.setLooping(!isLooping)}
    />
  );
  const addNote = <Button label="New note" kind="primary" icon={MessageSquareText} onPress={onAddNote} />;
  const isStacked = isPhone && !isShort;
  return (
    <View style={styles.transport}>
      {isStacked && (
        <View style={[styles.row, styles.above]}>
          <Counter {...reel} />
          {addNote}
        </View>
      )}
      <View style={styles.row}>
        {isStacked ? <View style={styles.side} /> : <Counter {...reel} />}
        <PlayButtons player={player} hasShots />
        <View style={[styles.side, styles.end]}>
          {loop}
          {!isStacked && addNote}
        </View>
      </View>
      {!isShort && <ShotStrip {...reel} counts={counts} />}
      <FrameSlider
        label="Film"
        player={player}
        track={<FilmBar lane={lane} height={space.md} counts={counts} />}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { paddingTop: space.sm, backgroundColor: colors.bar },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg },
  above: { paddingBottom: space.sm },
  side: { flex: 1 },
  end: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  slider: { marginHorizontal: space.md },
});
