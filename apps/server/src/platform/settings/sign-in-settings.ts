import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { OperatorError } from '../errors.ts';
import { commaList } from './comma-list.ts';
import type { Variables } from './variables.ts';

const wordSchema = z.string().regex(/^[\w.-]+$/, 'must be an id of letters, digits, dots and dashes');
const domainSchema = z.string().toLowerCase().regex(z.regexes.domain, 'must be domains, such as example.com');
const signUpSchema = z.enum(['invited', 'open'], 'must be invited or open');
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints: 32 pairs of digits, with colons');
/** Whoever answers there can sign in as anyone, so it is never another machine. */
const standInSchema = z.string().regex(/^http:\/\/127\.0\.0\.1:\d+$/, 'must be http://127.0.0.1 with a port');

function signingKeyIn(path: string): KeyObject | undefined {
  try {
    const key = createPrivateKey(readFileSync(path));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : undefined;
  } catch {
    return undefined;
  }
}

const keyFileSchema = z
  .string()
  .transform(signingKeyIn)
  .pipe(z.custom<KeyObject>(Boolean, "must be the path of Apple's .p8 key, readable by this user"));

export interface AppleSettings {
  /** The audience in the iOS app. */
  readonly bundleId: string | undefined;
  /** The audience in a browser. */
  readonly servicesId: string | undefined;
  readonly teamId: string;
  readonly keyId: string;
  readonly key: KeyObject;
}

function readAppleSettings(variable: Variables): AppleSettings | undefined {
  const bundleId = variable('PEGBAR_APPLE_BUNDLE_ID', wordSchema);
  const servicesId = variable('PEGBAR_APPLE_SERVICES_ID', wordSchema);
  if (!bundleId && !servicesId) return undefined;
  function needed<Value>(name: string, schema: z.ZodType<Value>): Value {
    const value = variable(name, schema);
    if (value === undefined) throw new OperatorError(`${name} must be set too, for signing in with Apple.`);
    return value;
  }
  return {
    bundleId,
    servicesId,
    teamId: needed('PEGBAR_APPLE_TEAM_ID', wordSchema),
    keyId: needed('PEGBAR_APPLE_KEY_ID', wordSchema),
    key: needed('PEGBAR_APPLE_KEY_FILE', keyFileSchema),
  };
}

export type SignInSettings = ReturnType<typeof readSignInSettings>;

export function readSignInSettings(variable: Variables) {
  return {
    signUp: variable('PEGBAR_SIGN_UP', signUpSchema) ?? 'invited',
    signUpDomains: variable('PEGBAR_SIGN_UP_DOMAINS', commaList(domainSchema)) ?? [],
    apple: readAppleSettings(variable),
    /** The first is the one that browsers use. */
    googleClientIds: variable('PEGBAR_GOOGLE_CLIENT_IDS', commaList(wordSchema)) ?? [],
    /** For tests: a local server in the place of both providers. */
    standIn: variable('PEGBAR_SIGN_IN_STAND_IN', standInSchema),
    /** The installed apps that may open this server's links. */
    iosAppId: variable('PEGBAR_IOS_APP_ID', wordSchema),
    androidPackage: variable('PEGBAR_ANDROID_PACKAGE', wordSchema) ?? 'app.pegbar.studio',
    androidFingerprints: variable('PEGBAR_ANDROID_FINGERPRINTS', commaList(fingerprintSchema)),
  };
}
