import {
  progressByStage,
  SHOT_DEFAULTS,
  STAGE_NAMES,
  type Shot,
  type StageProgress,
  type Status,
} from '@pegbar/model';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilmBar } from '@/features/reel/film-bar';
import { filmLaneOf } from '@/features/reel/film-lane';
import { CARD_GAP } from '@/ui/card-layout';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { STATUS_FILLS } from './status-colors';

const STRIP_HEIGHT = 8;

/** Nearest to done first, so that a bar fills from the left. */
const UNDER_WAY: readonly Status[] = ['inReview', 'retake', 'inProgress'];

/** To a tenth, so that a stage with one short shot left does not read as done. */
const seconds = (frames: number) => `${Number((frames / SHOT_DEFAULTS.fps).toFixed(1))}s`;

function StageBar({ progress, allFrames }: { progress: StageProgress; allFrames: number }) {
  const { stage, doneFrames, frames } = progress;
  const parts = [
    ['approved', doneFrames] as const,
    ...UNDER_WAY.map((each) => [each, frames[each]] as const),
  ];
  const words = `${seconds(doneFrames)} of ${seconds(allFrames)}`;
  const isPhone = useLayoutClass() === 'phone';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={STAGE_NAMES[stage]}
      aria-valuemin={0}
      aria-valuemax={allFrames}
      aria-valuenow={doneFrames}
      aria-valuetext={`${words} approved`}
      style={styles.stage}
    >
      <View style={styles.words}>
        <Text size="small" numberOfLines={1}>
          {STAGE_NAMES[stage]}
        </Text>
        <Text size="small" secondary tabular numberOfLines={1}>
          {isPhone ? seconds(doneFrames) : words}
        </Text>
      </View>
      <View style={styles.bar}>
        {parts.map(([status, count]) => (
          <View
            key={status}
            style={{
              width: `${(100 * count) / Math.max(1, allFrames)}%`,
              backgroundColor: STATUS_FILLS[status],
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** A strip of the shots, over a bar for each stage. It draws the same few views however many shots there are. */
export function FilmProgress({ shots, leading }: { shots: readonly Shot[]; leading: ReactNode }) {
  const lane = useMemo(() => filmLaneOf(shots), [shots]);
  const gap = useLayoutClass() === 'phone' ? space.sm : CARD_GAP;
  return (
    <View style={styles.progress}>
      <View style={styles.film}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <View accessible role="img" aria-label="The shots, by length and status" style={styles.strip}>
          <FilmBar lane={lane} height={STRIP_HEIGHT} />
        </View>
      </View>
      <View role="group" aria-label="Progress by stage" style={[styles.stages, { gap }]}>
        {progressByStage(shots).map((progress) => (
          <StageBar key={progress.stage} progress={progress} allFrames={lane.frameCount} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md },
  film: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  leading: { borderRadius: radius.control, backgroundColor: colors.control },
  strip: { flex: 1, height: STRIP_HEIGHT },
  stages: { flexDirection: 'row', alignItems: 'flex-end' },
  stage: { flex: 1, gap: space.xs },
  bar: {
    flexDirection: 'row',
    height: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
