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

const CLUSTER = {
  PEGBAR_DATABASE_URL: 'postgresql://pegbar:hunter2@db/pegbar?sslmode=verify-full',
  PEGBAR_VALKEY_URL: 'valkeys://:hunter2@valkey:6380',
  PEGBAR_S3_URL: 'http://s3:8333/bucket/',
  PEGBAR_S3_PREFIX: 'studio/pegbar',
  PEGBAR_S3_ACCESS_KEY_ID: 'id',
  PEGBAR_S3_SECRET_ACCESS_KEY: 'hunter2',
};

test('a cluster is all three engines, or none', () => {
  expect(readSettings({}, {}).cluster).toBeUndefined();
  expect(readSettings(CLUSTER, {}).cluster).toMatchObject({
    databaseUrl: CLUSTER.PEGBAR_DATABASE_URL,
    valkeyUrl: 'rediss://:hunter2@valkey:6380',
    s3: { url: 'http://s3:8333/bucket', prefix: 'studio/pegbar/' },
    serversRender: true,
  });
});

test.each([
  ['PEGBAR_DATABASE_URL', ''],
  ['PEGBAR_DATABASE_URL', 'mysql://a:hunter2@db/pegbar'],
  ['PEGBAR_VALKEY_URL', ''],
  ['PEGBAR_VALKEY_URL', 'valkey:6379'],
  ['PEGBAR_S3_URL', 's3://bucket'],
  ['PEGBAR_S3_URL', 'https://s3/bucket/folder'],
  ['PEGBAR_S3_URL', 'https://id:hunter2@s3/bucket'],
  ['PEGBAR_S3_PREFIX', '../other'],
  ['PEGBAR_S3_SECRET_ACCESS_KEY', ''],
  ['PEGBAR_DATABASE_CONNECTIONS', '0'],
])('in a cluster, %s=%s is refused by name, and not quoted', (name, value) => {
  expect(() => readSettings({ ...CLUSTER, [name]: value }, {})).toThrow(
    new RegExp(`^${name} must (?!.*hunter2)`),
  );
});
