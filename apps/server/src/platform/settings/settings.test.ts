import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('with nothing set, the server is private and keeps its data outside the checkout', () => {
  const settings = readSettings({ PEGBAR_PUBLIC_URL: '' }, {});
  expect(settings).toMatchObject({ port: 4024, lan: false, publicUrl: undefined, allowedOrigins: [] });
  expect(settings.dataDir.startsWith(resolve(import.meta.dirname, '../../../../..'))).toBe(false);
});

test('options win over variables', () => {
  const env = {
    PEGBAR_PORT: '80',
    PEGBAR_DATA_DIR: 'a',
    PEGBAR_ALLOWED_ORIGINS: 'http://a.test, https://B.test:8/',
  };
  expect(readSettings(env, {})).toMatchObject({
    port: 80,
    dataDir: resolve('a'),
    allowedOrigins: ['http://a.test', 'https://b.test:8'],
  });
  expect(readSettings(env, { port: '0', data: 'b' })).toMatchObject({ port: 0, dataDir: resolve('b') });
});

test.each([
  ['PEGBAR_PORT', '65536'],
  ['PEGBAR_PORT', '8e1'],
  ['PEGBAR_PUBLIC_URL', 'pegbar.example.com'],
  ['PEGBAR_PUBLIC_URL', 'https://example.com/pegbar'],
  ['PEGBAR_ALLOWED_ORIGINS', '*'],
  ['PEGBAR_LOG_LEVEL', 'loud'],
  ['PEGBAR_TRUSTED_PROXIES', 'true'],
  ['PEGBAR_SIGN_UP', 'yes'],
  ['PEGBAR_SIGN_UP_DOMAINS', 'studio.test,'],
  ['PEGBAR_SIGN_IN_STAND_IN', 'http://keys.test:80'],
  ['PEGBAR_ANDROID_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value }, {})).toThrow(`${name} must be`);
});

test('Apple needs the key that revokes its tokens', () => {
  const env = { PEGBAR_APPLE_BUNDLE_ID: 'a.b', PEGBAR_APPLE_TEAM_ID: 'TEAM', PEGBAR_APPLE_KEY_ID: 'KEY' };
  expect(() => readSettings(env, {})).toThrow('PEGBAR_APPLE_KEY_FILE must be set');
  expect(() => readSettings({ ...env, PEGBAR_APPLE_KEY_FILE: import.meta.filename }, {})).toThrow('.p8 key');
});
