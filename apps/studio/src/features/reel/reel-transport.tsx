import { placeAt } from '@pegbar/editor/reel';
import { durationLabel, frameLabel } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/ui/icon-button';
import { Repeat } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { FilmBar } from './film-bar';
import type { Reel } from './film-lane';
import { FrameSlider } from './frame-slider';
import { PlayButtons } from './play-buttons';
import { ShotStrip } from './shot-strip';

/** The frame is the shot's own, as in the editor and in notes. */
function Counter({ player, lane, inLine }: Reel & { inLine: boolean }) {
  const filmFrame = useStore(player.state, (state) => state.frame);
  const { clip, frame } = placeAt(lane, filmFrame);
  return (
    <View style={[styles.counter, inLine ? styles.inLine : styles.side]}>
      <Text strong tabular numberOfLines={1}>
        {frameLabel(frame, clip.fps)}
      </Text>
      <Text size="small" secondary tabular numberOfLines={1}>
        Film {durationLabel(filmFrame, clip.fps)} of {durationLabel(lane.frameCount, clip.fps)}
      </Text>
    </View>
  );
}

export function ReelTransport(reel: Reel) {
  const { player, lane } = reel;
  const isLooping = useStore(player.state, (state) => state.isLooping);
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  const isStacked = isPhone && !isShort;
  return (
    <View style={styles.transport}>
      {isStacked && <Counter {...reel} inLine />}
      <View style={styles.buttons}>
        {isStacked ? <View style={styles.side} /> : <Counter {...reel} inLine={false} />}
        <PlayButtons player={player} hasShots />
        <View style={[styles.side, styles.end]}>
          <IconButton
            label="Loop this shot"
            shortcut="L"
            icon={Repeat}
            selected={isLooping}
            tint={isLooping ? colors.accent : colors.textSecondary}
            onPress={() => player.setLooping(!isLooping)}
          />
        </View>
      </View>
      {!isShort && <ShotStrip {...reel} />}
      <FrameSlider label="Film" player={player} track={<FilmBar lane={lane} />} style={styles.slider} />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { paddingTop: space.sm, backgroundColor: colors.bar },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, paddingHorizontal: space.lg },
  end: { alignItems: 'flex-end' },
  counter: { paddingHorizontal: space.lg },
  inLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
  },
  slider: { marginHorizontal: space.md },
});
