import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComparePanel } from '@/features/compare/compare-panel';
import { shotAddress } from '@/features/editor/shot-address';
import { StatusButton } from '@/features/production/status-button';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ChevronLeft, GitCompareArrows, Pencil } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { stopAtFrame, useCurrentShot, type FramePlace, type Reel } from './film-lane';

export function ReelHeader({ title, onBack, ...reel }: Reel & { title: string; onBack: () => void }) {
  const shot = useCurrentShot(reel);
  const [compared, setCompared] = useState<FramePlace>();
  const isPhone = useLayoutClass() === 'phone';
  const Action = isPhone ? IconButton : Button;

  const stopHere = () => stopAtFrame(reel);

  function openInEditor(): void {
    const { shotId, frame } = stopHere();
    router.push(shotAddress(shotId, { frame }));
  }

  return (
    <View style={[styles.header, !isPhone && styles.roomy]}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <View style={styles.titles}>
        <Text strong role="heading" numberOfLines={1}>
          {shot.name}
        </Text>
        <Text size="small" secondary numberOfLines={1}>
          {title}
        </Text>
      </View>
      <StatusButton shot={shot} onOpen={stopHere} />
      <IconButton label="Compare versions" icon={GitCompareArrows} onPress={() => setCompared(stopHere())} />
      <Action label="Open in the editor" icon={Pencil} onPress={openInEditor} />
      {compared && <ComparePanel {...compared} onClose={() => setCompared(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  roomy: { gap: space.sm, padding: space.sm },
  titles: { flex: 1 },
});
