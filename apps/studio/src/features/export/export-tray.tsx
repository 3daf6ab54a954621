import { isUnfinished } from '@pegbar/model';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/ui/icon-button';
import { ChevronRight, Share } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { TOP_OFFSET } from '@/ui/toast';
import { floatingSurface, space } from '@/ui/tokens';
import type { DeviceExports } from './device-exports';
import { ExportCard } from './export-card';

/** In a corner of every screen. It can be folded away while exports run, and comes back when one ends. */
export function ExportTray({ exports }: { exports: DeviceExports }) {
  const { followed, isOffline } = useStore(exports.state);
  const running = followed.flatMap(({ job }) => (isUnfinished(job) ? job.id : [])).join();
  const [foldedWhile, setFoldedWhile] = useState<string>();
  const isPhone = useLayoutClass() === 'phone';
  if (followed.length === 0) return null;
  return (
    <SafeAreaView style={[styles.corner, isPhone && styles.aboveCanvas]}>
      {foldedWhile === running ? (
        <View style={floatingSurface}>
          <IconButton label="Show exports" icon={Share} onPress={() => setFoldedWhile(undefined)} />
        </View>
      ) : (
        <View role="region" aria-label="Exports" style={styles.tray}>
          <ScrollView>
            {followed.map((each) => (
              <ExportCard key={each.job.id} followed={each} isOffline={isOffline} exports={exports} />
            ))}
          </ScrollView>
          {running !== '' && (
            <IconButton
              label="Hide exports"
              icon={ChevronRight}
              style={styles.fold}
              onPress={() => setFoldedWhile(running)}
            />
          )}
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  // A phone's timeline is as wide as the tray, and there is room to spare above its canvas.
  aboveCanvas: { justifyContent: 'flex-start', paddingTop: TOP_OFFSET.phone },
  tray: { ...floatingSurface, flexDirection: 'row', width: '100%', maxWidth: 400, maxHeight: '40%' },
  fold: { alignSelf: 'center', marginRight: space.xs },
});
