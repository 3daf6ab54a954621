import type { Lane } from '@pegbar/editor/reel';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STATUS_FILLS } from '@/features/production/status-colors';
import { colors } from '@/ui/tokens';
import type { ShotClip } from './film-lane';
import type { NoteCounts } from './open-notes';

const HEIGHT = 12;
const GAP = 2;
const DOT = 4;

const dotAt = (x: number) => `M${x.toFixed(2)} ${(HEIGHT - DOT) / 2}a2 2 0 0 0 0 ${DOT}a2 2 0 0 0 0-${DOT}`;

/** One path for each colour, so that 2,000 shots take no more views than 20. */
function pathsOf(
  { clips, frameCount }: Lane<ShotClip>,
  counts: NoteCounts,
  width: number,
): [string, string][] {
  const paths = new Map<string, string>();
  let dots = '';
  for (const { clip, framesBefore } of clips) {
    const [left, length] = [framesBefore, clip.frameCount].map((frames) => (frames * width) / frameCount) as [
      number,
      number,
    ];
    const shown = length - Math.min(GAP, length / 4);
    const fill = STATUS_FILLS[clip.status];
    paths.set(
      fill,
      `${paths.get(fill) ?? ''}M${left.toFixed(2)} 0h${shown.toFixed(2)}v${HEIGHT}H${left.toFixed(2)}z`,
    );
    if (counts.get(clip.id)) dots += dotAt(left + shown / 2);
  }
  return [...paths, [colors.text, dots]];
}

/** The whole film, each shot as wide as it is long and in the colour of its status. A dot stands for open notes. */
export const FilmBar = memo(function FilmBar({ lane, counts }: { lane: Lane<ShotClip>; counts: NoteCounts }) {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={HEIGHT}>
        {pathsOf(lane, counts, width).map(([fill, d]) => (
          <Path key={fill} fill={fill} d={d} />
        ))}
      </Svg>
    </View>
  );
});
