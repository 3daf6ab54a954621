import { jest } from '@jest/globals';

// Each stand-in replaces only a module's Swift and Kotlin half, so the library's JavaScript still runs.

jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({ ...require('./native-sqlite') }));

jest.mock('../../../../node_modules/expo-secure-store/build/ExpoSecureStore', () => {
  const { keychain } = require('./keychain');
  return {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock('../../../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: (array: Uint8Array) => require('node:crypto').randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string) => require('node:crypto').hash(algorithm, text),
}));

jest.mock('../../../../node_modules/expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  ...require('./native-sign-in').nativeApple,
}));

// The whole library is replaced, since on Android it waits for the system to bring the app back.
jest.mock('expo-web-browser', () => require('./native-sign-in').webBrowser);

// The network is always up.
jest.mock('../../../../node_modules/expo-network/build/ExpoNetwork', () => ({
  addListener: () => ({ remove() {} }),
}));

// There is no dev server to show the databases on.
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => {},
}));

// The library's own stand-in: every worklet runs on this one thread.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Expo's fetch is native too. Node's keeps to the same standard.
globalThis.fetch = Reflect.get(globalThis, 'nodeFetch');

// The preset's clock is itself a mock, which would give nothing once a test had spied on it and restored it.
performance.now = () => Date.now();

// Skia's own stand-in draws with CanvasKit, but its picture view is a plain view that takes no pictures.
jest.mock('@shopify/react-native-skia', () => {
  const { Component } = require('react');
  const skia = require('@shopify/react-native-skia/lib/module/mock').Mock(
    Reflect.get(globalThis, 'CanvasKit'),
  );
  require('../../../../packages/render/src/testing/native-rules').applyNativeRules(skia.Skia);
  Reflect.set(globalThis, 'SkiaViewApi', require('./native-display').skiaViewApi);
  class SkiaPictureView extends Component {
    nativeId = 1;
    render() {
      return null;
    }
  }
  return { ...skia, SkiaPictureView };
});

jest.mock('../../../../node_modules/react-native-audio-api/lib/module/specs/NativeAudioAPIModule', () => ({
  ...require('./native-audio'),
}));

jest.mock('../../../../node_modules/expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: () => require('./system-sheets').sheets.pickImage(),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'denied' }),
}));

jest.mock('../../../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: () => require('./system-sheets').sheets.pickDocument(),
}));

jest.mock('../../../../node_modules/expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: (uri: string) => require('./system-sheets').sheets.share(uri),
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
