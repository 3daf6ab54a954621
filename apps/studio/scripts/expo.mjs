import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const require = createRequire(import.meta.url);

export const studioFolder = join(import.meta.dirname, '..');

/** Runs Expo's command line without its online services, and throws if it fails. */
export function expo(args) {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: studioFolder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) throw new Error(`"expo ${args[0]}" failed.`);
}

/** The page loads Skia from our own server, so that it works on a network with no internet. */
export function publishCanvasKit() {
  const skia = createRequire(require.resolve('@shopify/react-native-skia/package.json'));
  copyFileSync(
    skia.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(studioFolder, 'public', 'canvaskit.wasm'),
  );
}
