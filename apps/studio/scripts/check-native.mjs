import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo, studioFolder } from './expo.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';
// Hermes has no compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** Bundling finds the imports that only a browser accepts. */
function checkBundles(folder) {
  const platforms = ['ios', 'android'];
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  expo(['export', ...flags, '--output-dir', folder, ...(hasBytecode ? [] : ['--no-bytecode'])]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of platforms) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    if (hasBytecode) assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${platform}: not bytecode`);
    assert.ok(bundle.includes('Server address'), `${platform}: the sign-in screen is missing`);
    assert.ok(bundle.includes('PRAGMA synchronous'), `${platform}: the SQLite store is missing`);
  }
}

/** Prebuild writes beside app.json and edits package.json, so it runs on a copy of them. */
function checkProjects(folder) {
  const copy = join(folder, 'apps', 'studio');
  mkdirSync(copy, { recursive: true });
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(studioFolder, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(studioFolder, '..', '..', 'node_modules'), join(folder, 'node_modules'), 'junction');
  expo(['prebuild', copy, '--no-install', '--platform', 'all']);

  const expectIn = (path, patterns) => {
    const text = readFileSync(join(copy, path), 'utf8');
    for (const pattern of patterns) assert.ok(pattern.test(text), `${path} lacks ${pattern}`);
  };
  expectIn('android/app/src/main/AndroidManifest.xml', [
    /android:usesCleartextTraffic="true"/,
    /android\.permission\.ACCESS_LOCAL_NETWORK/,
    /android:scheme="pegbar"/,
  ]);
  expectIn('ios/Pegbar/Info.plist', [
    /NSLocalNetworkUsageDescription<\/key>\s*<string>Pegbar/,
    /NSPhotoLibraryUsageDescription<\/key>\s*<string>Pegbar/,
    /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Pegbar/,
    /NSAllowsLocalNetworking<\/key>\s*<true/,
    /UIInterfaceOrientationLandscapeLeft/,
    /<string>pegbar<\/string>/,
  ]);
  expectIn('ios/Pegbar/SplashScreen.storyboard', [/image="SplashScreenLogo"/]);
  expectIn('android/app/src/main/res/values/styles.xml', [/@drawable\/splashscreen_logo/]);
  expectIn('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', [/<foreground/, /<monochrome/]);
  const asked = ['ios/Pegbar/Info.plist', 'android/app/src/main/AndroidManifest.xml']
    .map((path) => readFileSync(join(copy, path), 'utf8'))
    .join();
  assert.doesNotMatch(
    asked,
    /NSMicrophone|UIBackgroundModes|FOREGROUND_SERVICE|RECORD_AUDIO"(?! tools:node="remove")/,
  );
  expectIn('ios/Pegbar.xcodeproj/project.pbxproj', [/TARGETED_DEVICE_FAMILY = "1,2"/]);
}

const scratch = mkdtempSync(join(tmpdir(), 'pegbar-native-'));
try {
  checkProjects(join(scratch, 'projects'));
  checkBundles(join(scratch, 'bundles'));
  console.log('The iOS and Android bundles and projects are as expected.');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
