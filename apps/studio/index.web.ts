// Fast Refresh needs this import to come first.
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { CANVASKIT_URL } from './src/platform/graphics/canvaskit-url';

// Skia's modules read CanvasKit as they load, and the router loads ours when it first renders.
LoadSkiaWeb({ locateFile: () => CANVASKIT_URL }).then(
  () => renderRootComponent(App),
  (error: unknown) => {
    console.error(error);
    document.getElementById('starting')?.remove();
    document.getElementById('start-failed')?.removeAttribute('hidden');
  },
);
