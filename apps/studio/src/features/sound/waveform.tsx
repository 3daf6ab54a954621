import { waveformBars, type SoundTrack } from '@pegbar/editor';
import { peaksKey, shotLength } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useFrameWidth } from '@/features/timeline/timeline-view';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';

const BAR_PITCH = 3.5;
const BAR_WIDTH = 2;
const HEIGHT = 32;
/** What lies past the shot's end is not part of the film. */
const PAST_THE_END_OPACITY = 0.65;

interface WaveformProps {
  track: SoundTrack;
  /** The frames to draw, both within the track. */
  first: number;
  last: number;
}

export function Waveform({ track, first, last }: WaveformProps) {
  const { sound, previews, replica } = useEditor();
  const frameWidth = useFrameWidth();
  const key = peaksKey(track.sound.key);
  const waveform = useStore(sound.files, ({ waveforms }) => waveforms.get(key));
  const isMissing = useStore(sound.files, ({ missing }) =>
    missing.some((each) => each.startsWith(track.sound.key)),
  );
  const shotFrames = useStore(previews.state, ({ content }) => shotLength(content));
  const fps = useStore(replica.state, ({ shot }) => shot.fps);

  if (!waveform || isMissing) {
    return (
      <Text size="small" secondary numberOfLines={1} style={styles.absent}>
        {isMissing
          ? 'The server no longer has this sound. Import it again.'
          : 'Waiting for this sound from the server…'}
      </Text>
    );
  }

  const bars = waveformBars(waveform, track, { first, last }, { fps, barsInFrame: frameWidth / BAR_PITCH });
  const pathOf = (isInShot: boolean) =>
    bars
      .filter(({ atFrames }) => first + atFrames < shotFrames + 1 === isInShot)
      .map(({ atFrames, height }) => {
        // The root lifts soft consonants into sight.
        const length = Math.round(Math.sqrt(height) * (HEIGHT - BAR_WIDTH));
        return `M${(atFrames * frameWidth).toFixed(1)} ${(HEIGHT - length) / 2}v${length || 0.01}`;
      })
      .join('');
  const stroke = {
    stroke: track.muted ? colors.textSecondary : colors.information,
    strokeWidth: BAR_WIDTH,
    strokeLinecap: 'round',
  } as const;
  return (
    <View testID={`Waveform of ${track.name}`} style={styles.waveform}>
      <Svg width={(last - first + 1) * frameWidth} height={HEIGHT}>
        <Path d={pathOf(true)} {...stroke} />
        <Path d={pathOf(false)} {...stroke} opacity={PAST_THE_END_OPACITY} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
  absent: { paddingHorizontal: space.sm, pointerEvents: 'none' },
});
