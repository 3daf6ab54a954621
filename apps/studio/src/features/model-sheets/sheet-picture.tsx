import type { Display } from '@pegbar/editor';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { DisplayView } from '@/platform/display/display-view';
import { PointerArea } from '@/platform/pointer/pointer-area';
import { IconButton } from '@/ui/icon-button';
import { Minus, Plus, Scan } from '@/ui/icons';
import { LoadingState } from '@/ui/states';
import { colors } from '@/ui/tokens';
import { SheetTrouble } from './sheet-notes';

const ZOOM_STEP = Math.SQRT2;

export function SheetPicture({ bitmapKey }: { bitmapKey: string }) {
  const { modelSheets, toolMode } = useEditor();
  const { viewer } = modelSheets;
  useEffect(() => {
    void viewer.show(bitmapKey);
    return () => void viewer.show(undefined);
  }, [viewer, bitmapKey]);
  const { isLoading, error } = useStore(viewer.state);
  const isSampling = useStore(toolMode.state, ({ tool }) => tool === 'eyedropper');
  const showOn = useCallback((display: Display | undefined) => viewer.showOn(display), [viewer]);
  return (
    <View
      testID="sheet-picture"
      aria-busy={isLoading}
      style={styles.picture}
      onLayout={({ nativeEvent }) => viewer.resize(nativeEvent.layout)}
    >
      <PointerArea
        label="Model sheet"
        cursor={isSampling ? 'crosshair' : 'grab'}
        onPointer={viewer.input.pointer}
        onWheel={viewer.input.wheel}
        style={styles.picture}
      >
        <DisplayView onDisplay={showOn} />
      </PointerArea>
      {(isLoading || error !== undefined) && (
        <View style={StyleSheet.absoluteFill}>
          {isLoading ? (
            <LoadingState label="Loading the sheet…" />
          ) : (
            <SheetTrouble error={error} onRetry={() => void viewer.show(bitmapKey)} />
          )}
        </View>
      )}
    </View>
  );
}

export function ZoomButtons() {
  const { viewer } = useEditor().modelSheets;
  return (
    <>
      <IconButton label="Zoom sheet out" icon={Minus} onPress={() => viewer.zoomBy(1 / ZOOM_STEP)} />
      <IconButton label="Zoom sheet in" icon={Plus} onPress={() => viewer.zoomBy(ZOOM_STEP)} />
      <IconButton label="Fit sheet" icon={Scan} onPress={() => viewer.fit()} />
    </>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: colors.backdrop } });
