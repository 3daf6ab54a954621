import type { Display } from '@pegbar/editor';
import type { VersionPlayer } from '@pegbar/editor/versions';
import { frameLabel } from '@pegbar/model';
import { useCallback } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { DisplayView } from '@/platform/display/display-view';
import { IconButton } from '@/ui/icon-button';
import { CloudOff, Pause, Play } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { Slider } from '@/ui/slider';
import { ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';

/** Only this renders for each frame that is played. */
function Transport({ player }: { player: VersionPlayer }) {
  const fps = useStore(useEditor().replica.state, ({ shot }) => shot.fps);
  const { status, frameCount } = useStore(player.state);
  const frame = useStore(player.cursor.state, (state) => state.frame);
  const isPlaying = useStore(player.playback.state, ({ direction }) => direction !== undefined);
  const disabled = status === 'failed' || frameCount === 1;
  return (
    <View style={styles.transport}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        disabled={disabled}
        onPress={() => player.playback.toggle('forward')}
      />
      <Slider
        label="Frame"
        min={1}
        max={Math.max(2, frameCount)}
        step={1}
        value={frame}
        disabled={disabled}
        onChange={(next) => player.scrub(next)}
        style={styles.grow}
      />
      <Text size="small" secondary tabular style={styles.counter}>
        {frameLabel(frame, fps)}
      </Text>
    </View>
  );
}

export function VersionViewer({ player, onRetry }: { player: VersionPlayer; onRetry: () => void }) {
  const { status, error } = useStore(player.state);
  const lacksPictures = useStore(player.screen.state, ({ images }) => images === 'failed');
  const showOn = useCallback((display: Display | undefined) => player.screen.showOn(display), [player]);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [layout.width - 2 * space.sm, layout.height - 2 * space.sm];
    player.view.setRoom({ x: space.sm, y: space.sm, width, height });
  };
  return (
    <>
      <View testID="version picture" onLayout={fit} style={styles.picture}>
        <DisplayView onDisplay={showOn} />
        {status !== 'shown' && (
          <View style={[styles.cover, status === 'loading' && styles.dimmed]}>
            {status === 'failed' ? (
              <ErrorState error={error} onRetry={onRetry} />
            ) : (
              <LoadingState label="Loading the version" />
            )}
          </View>
        )}
        {status === 'shown' && lacksPictures && (
          <Notice
            icon={CloudOff}
            message="Some drawings have not loaded. Still trying."
            style={styles.notice}
          />
        )}
      </View>
      <Transport player={player} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  dimmed: { backgroundColor: colors.scrim },
  notice: { alignSelf: 'center', margin: space.lg },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingRight: space.lg,
  },
  grow: { flex: 1 },
  counter: { minWidth: 100, textAlign: 'right' },
});
