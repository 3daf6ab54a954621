import type { Lane } from '@pegbar/editor/reel';
import type { Size } from '@pegbar/render';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STATUS_FILLS } from '@/features/production/status-colors';
import { colors } from '@/ui/tokens';
import type { ShotClip } from './film-lane';
import type { NoteCounts } from './open-notes';

const GAP = 2;
const DOT = 4;

/** A bar with round ends. One that is as wide as it is high is a dot. */
function pill(left: number, top: number, { width, height }: Size): string {
  const round = Math.min(width, height) / 2;
  const [x, radii, straight] = [left + round, round, width - 2 * round].map((length) => length.toFixed(2));
  const end = `a${radii} ${height / 2} 0 0 1 0 `;
  return `M${x} ${top}h${straight}${end}${height}h-${straight}${end}-${height}z`;
}

interface FilmBarProps {
  lane: Lane<ShotClip>;
  height: number;
  counts?: NoteCounts;
}

/** One path for each colour, so that 2,000 shots take no more views than 20. */
function pathsOf({ lane, height, counts }: FilmBarProps, width: number): [string, string][] {
  const paths = new Map<string, string>();
  const frameWidth = width / lane.frameCount;
  let dots = '';
  for (const { clip, framesBefore } of lane.clips) {
    const [left, length] = [framesBefore * frameWidth, clip.frameCount * frameWidth];
    const shown = length - Math.min(GAP, length / 4);
    const fill = STATUS_FILLS[clip.status];
    paths.set(fill, (paths.get(fill) ?? '') + pill(left, 0, { width: shown, height }));
    if (counts?.get(clip.id))
      dots += pill(left + (shown - DOT) / 2, (height - DOT) / 2, { width: DOT, height: DOT });
  }
  return [...paths, [colors.text, dots]];
}

/** The whole film, each shot as wide as it is long and in the colour of its status. A dot stands for open notes. */
export const FilmBar = memo(function FilmBar(bar: FilmBarProps) {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={bar.height}>
        {pathsOf(bar, width).map(([fill, d]) => (
          <Path key={fill} fill={fill} d={d} />
        ))}
      </Svg>
    </View>
  );
});
