import { Skia, SkiaPictureView, type ISkiaViewApi, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { DisplayViewProps } from './display-props';

declare const SkiaViewApi: ISkiaViewApi;

/** On the UI thread, which is where the view reads its picture. */
function present(nativeId: number, picture: SkPicture): void {
  'worklet';
  SkiaViewApi.setJsiProperty(nativeId, 'picture', picture);
  // The view holds a reference of its own.
  picture.dispose();
}

// iOS would otherwise show our sRGB numbers as Display P3.
const nativeProps = { colorSpace: 'srgb' };

/** A transparent GPU canvas that fills its parent, and is drawn on without React. */
export function DisplayView({ onDisplay }: DisplayViewProps) {
  const view = useRef<SkiaPictureView>(null);
  useEffect(() => {
    const nativeId = view.current?.nativeId;
    if (nativeId === undefined) return undefined;
    const recorder = Skia.PictureRecorder();
    onDisplay({
      pixelRatio: PixelRatio.get(),
      draw(paint) {
        paint(recorder.beginRecording());
        scheduleOnUI(present, nativeId, recorder.finishRecordingAsPicture());
      },
    });
    return () => {
      onDisplay(undefined);
      recorder.dispose();
    };
  }, [onDisplay]);
  return <SkiaPictureView ref={view} {...nativeProps} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}
