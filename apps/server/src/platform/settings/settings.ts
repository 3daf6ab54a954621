import envPaths from 'env-paths';
import { resolve } from 'node:path';
import { z } from 'zod';
import { readClusterSettings, type ClusterSettings } from './cluster-settings.ts';
import { commaList } from './comma-list.ts';
import { readMailSettings, type MailSettings } from './mail-settings.ts';
import { readSignInSettings, type SignInSettings } from './sign-in-settings.ts';
import { checked, variablesIn } from './variables.ts';

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const portSchema = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, PORT_RANGE)
  .transform(Number);

const folderSchema = z
  .string()
  .min(1, 'must name a folder')
  .transform((path) => resolve(path));

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

const originSchema = z
  .string()
  .refine(isOrigin, 'must be an address with no path, such as https://pegbar.example.com')
  .transform((text) => new URL(text).origin);

const proxiesSchema = commaList(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges, such as 127.0.0.1'),
);

const logLevelSchema = z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info');

const metricsTokenSchema = z.string().regex(/^[!-~]{16,}$/, 'must be at least 16 characters, with no spaces');

export interface Settings {
  readonly port: number;
  /** Listen on every interface, not only on loopback. */
  readonly lan: boolean;
  /** In a cluster, it holds only work in progress and caches. */
  readonly dataDir: string;
  readonly cluster: ClusterSettings | undefined;
  readonly webDir: string;
  /** The address that links use, if people do not reach the server where it listens. */
  readonly publicUrl: string | undefined;
  /** Other origins whose pages may call the API. */
  readonly allowedOrigins: readonly string[];
  /** Those whose `X-Forwarded-For` is believed. */
  readonly trustedProxies: readonly string[];
  /** A path, or a name to look for on PATH. */
  readonly ffmpeg: string;
  readonly logLevel: z.infer<typeof logLevelSchema>;
  /** Without one, no metrics are kept or served. */
  readonly metricsToken: string | undefined;
  readonly mail: MailSettings;
  readonly signIn: SignInSettings;
}

/** Command-line options, which win over their variables. */
export interface SettingFlags {
  readonly port?: string;
  readonly data?: string;
  readonly lan?: boolean;
}

export function readSettings(env: NodeJS.ProcessEnv, flags: SettingFlags): Settings {
  const variable = variablesIn(env);
  return {
    port: checked('--port', flags.port, portSchema) ?? variable('PEGBAR_PORT', portSchema) ?? 4024,
    lan: flags.lan ?? false,
    dataDir:
      checked('--data', flags.data, folderSchema) ??
      variable('PEGBAR_DATA_DIR', folderSchema) ??
      envPaths('pegbar', { suffix: '' }).data,
    webDir:
      variable('PEGBAR_WEB_DIR', folderSchema) ?? resolve(import.meta.dirname, '../../../../studio/dist'),
    publicUrl: variable('PEGBAR_PUBLIC_URL', originSchema),
    allowedOrigins: variable('PEGBAR_ALLOWED_ORIGINS', commaList(originSchema)) ?? [],
    trustedProxies: variable('PEGBAR_TRUSTED_PROXIES', proxiesSchema) ?? [],
    ffmpeg: variable('PEGBAR_FFMPEG', z.string()) ?? 'ffmpeg',
    logLevel: variable('PEGBAR_LOG_LEVEL', logLevelSchema) ?? 'warn',
    cluster: readClusterSettings(variable),
    metricsToken: variable('PEGBAR_METRICS_TOKEN', metricsTokenSchema),
    mail: readMailSettings(variable),
    signIn: readSignInSettings(variable),
  };
}
