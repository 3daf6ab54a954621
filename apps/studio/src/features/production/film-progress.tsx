import {
  progressByStage,
  SHOT_DEFAULTS,
  STAGE_NAMES,
  type Shot,
  type StageProgress,
  type Status,
} from '@pegbar/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '@/ui/card-layout';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { STATUS_FILLS } from './status-colors';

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
      <View style={!isPhone && styles.words}>
        <Text size="small" strong numberOfLines={1}>
          {STAGE_NAMES[stage]}
        </Text>
        <Text size="small" secondary tabular numberOfLines={1}>
          {isPhone ? seconds(doneFrames) : words}
        </Text>
      </View>
    </View>
  );
}

/** One bar for each stage, each as long as the film. It draws the same few views however many shots there are. */
export function FilmProgress({ shots, leading }: { shots: readonly Shot[]; leading: ReactNode }) {
  const allFrames = shots.reduce((total, { frameCount }) => total + frameCount, 0);
  const gap = useLayoutClass() === 'phone' ? space.sm : CARD_GAP;
  return (
    <View role="group" aria-label="Progress by stage" style={[styles.stages, { gap }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {progressByStage(shots).map((progress) => (
        <StageBar key={progress.stage} progress={progress} allFrames={allFrames} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', alignItems: 'center' },
  leading: { borderRadius: radius.control, backgroundColor: colors.control },
  stage: { flex: 1, gap: space.xs + 2 },
  bar: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  words: { flexDirection: 'row', gap: space.sm },
});
