import { GONE } from '@pegbar/sync';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GestureHint } from '@/features/first-visit/gesture-hint';
import { ClaimNotice } from '@/features/live/claim-notice';
import { LockNotice } from '@/features/locks/lock-notice';
import { StrandedNotice } from '@/features/saving/stranded-notice';
import { useStrandedWork } from '@/features/saving/use-stranded-work';
import { Button } from '@/ui/button';
import { CircleAlert } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { colors, floatingSurface, space } from '@/ui/tokens';
import { useEditor } from './editor-context';

/** They float over the stage: a bar that came and went would shift the canvas under the pen. */
export function ShotNotices() {
  const { replica } = useEditor();
  const shotId = useStore(replica.state, ({ shot }) => shot.id);
  const isGone = useStore(replica.state, (state) => state.isGone);
  // Work that only waits for the lock is the cloud's to explain.
  const stranded = useStrandedWork().find(({ shot, cause }) => shot.id === shotId && cause !== 'locked');
  return (
    <View style={styles.top}>
      {!isGone && <LockNotice style={styles.notice} />}
      <ClaimNotice style={styles.notice} />
      {stranded && <StrandedNotice work={stranded} style={styles.notice} />}
      {isGone && !stranded && (
        <Notice icon={CircleAlert} tint={colors.danger} message={GONE} style={styles.notice}>
          <Button label="Go to Films" onPress={() => router.dismissTo('/')} />
        </Notice>
      )}
      <GestureHint style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notice: { ...floatingSurface, maxWidth: '100%', columnGap: 2, pointerEvents: 'box-none' },
});
