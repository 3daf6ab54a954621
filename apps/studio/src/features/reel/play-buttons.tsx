import type { ReelPlayer } from '@pegbar/editor/reel';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/ui/icon-button';
import { ChevronLeft, ChevronRight, Pause, Play, SkipBack, SkipForward } from '@/ui/icons';
import { colors } from '@/ui/tokens';

/** With `hasShots` it also goes from shot to shot. */
export function PlayButtons({ player, hasShots }: { player: ReelPlayer; hasShots?: boolean }) {
  const isPlaying = useStore(player.state, (state) => state.isPlaying);
  return (
    <View style={styles.buttons}>
      {hasShots && (
        <IconButton label="Previous shot" shortcut="↑" icon={SkipBack} onPress={() => player.skip(-1)} />
      )}
      <IconButton label="Previous frame" shortcut="←" icon={ChevronLeft} onPress={() => player.step(-1)} />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        shortcut="Space"
        icon={isPlaying ? Pause : Play}
        tint={colors.text}
        onPress={() => player.toggle()}
        style={styles.play}
      />
      <IconButton label="Next frame" shortcut="→" icon={ChevronRight} onPress={() => player.step(1)} />
      {hasShots && (
        <IconButton label="Next shot" shortcut="↓" icon={SkipForward} onPress={() => player.skip(1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  play: { backgroundColor: colors.control },
});
