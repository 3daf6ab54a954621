import type { PlacedClip } from '@pegbar/editor/reel';
import { durationLabel, STATUS_NAMES } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS, STATUS_FILLS } from '@/features/production/status-colors';
import { ShotPicture } from '@/features/shots/shot-picture';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import type { ShotClip } from './film-lane';

export const POINTS_A_FRAME = 3;
export const BLOCK_HEIGHT = 52;
const PICTURE_WIDTH = 64;
/** Narrower blocks give their room to the name. */
const PICTURE_FROM_WIDTH = 170;
const WORDS_FROM_WIDTH = 36;

export const ShotBlock = memo(function ShotBlock({ clip: shot, framesBefore }: PlacedClip<ShotClip>) {
  const width = shot.frameCount * POINTS_A_FRAME - 2;
  return (
    <View
      testID={`block of ${shot.name}`}
      style={[styles.block, { left: framesBefore * POINTS_A_FRAME, width }]}
    >
      {width >= PICTURE_FROM_WIDTH && (
        <View style={styles.picture}>
          <ShotPicture shotId={shot.id} revision={shot.revision} />
        </View>
      )}
      {width >= WORDS_FROM_WIDTH && (
        <View style={styles.words}>
          <Text size="small" strong numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {shot.name}
          </Text>
          <Text size="small" secondary tabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
            <Text size="small" color={STATUS_COLORS[shot.status]} maxFontSizeMultiplier={1.2}>
              {STATUS_NAMES[shot.status]}
            </Text>
            {` · ${durationLabel(shot.frameCount, shot.fps)}`}
          </Text>
        </View>
      )}
      <View style={[styles.status, { backgroundColor: STATUS_FILLS[shot.status] }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    bottom: 0,
    height: BLOCK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  picture: {
    width: PICTURE_WIDTH,
    aspectRatio: 16 / 9,
    marginLeft: 6,
    marginBottom: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  words: { flex: 1, paddingLeft: space.sm, paddingRight: space.xs, marginBottom: space.xs },
  status: { position: 'absolute', left: 0, right: 0, bottom: 0, height: space.xs },
});
