import { z } from 'zod';
import { OperatorError } from '../errors.ts';
import type { Variables } from './variables.ts';

export interface S3Settings {
  /** The bucket's address, with no slash at its end. */
  readonly url: string;
  /** Empty, or the start of every key, with a slash at its end. */
  readonly prefix: string;
  readonly region: string;
  readonly accessKeyId: string;
  readonly secretAccessKey: string;
}

export interface ClusterSettings {
  readonly databaseUrl: string;
  readonly databaseConnections: number;
  readonly s3: S3Settings;
  readonly valkeyUrl: string;
  /** Whether servers make exports too, or leave them all to `pegbar worker`. */
  readonly serversRender: boolean;
}

/** The message never quotes the value, which may hold a password. */
const addressLike = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: `must be like ${example}` });

const databaseSchema = addressLike(/^postgres(ql)?$/, 'postgres://user:password@host:5432/pegbar');
const valkeySchema = addressLike(/^(redis|valkey)s?$/, 'valkey://:password@host:6379').transform((text) =>
  text.replace(/^valkey/i, 'redis'),
);
const bucketSchema = addressLike(/^https?$/, 'https://s3.example.com/bucket')
  .regex(/^\w+:\/\/[^/?#@]+(\/[^/?#]*)?\/?$/, 'must name only the bucket; put a folder in PEGBAR_S3_PREFIX')
  .transform((text) => text.replace(/\/$/, ''));
const prefixSchema = z
  .string()
  .regex(/^[\w-]+(\/[\w-]+)*\/?$/, 'must be a folder of letters, digits and dashes, such as studio/pegbar')
  .transform((text) => text.replace(/\/?$/, '/'));
const connectionsSchema = z
  .string()
  .regex(/^[1-9]\d{0,2}$/, 'must be a whole number from 1 to 999')
  .transform(Number);

/** Nothing, for the embedded default. With only some of the engines, processes would each hold a part of the work. */
export function readClusterSettings(variable: Variables): ClusterSettings | undefined {
  const engines = ['PEGBAR_DATABASE_URL', 'PEGBAR_S3_URL', 'PEGBAR_VALKEY_URL'];
  const given = engines.find((name) => variable(name, z.string()));
  if (!given) return undefined;
  function needed<Value>(name: string, schema: z.ZodType<Value>): Value {
    const value = variable(name, schema);
    if (value === undefined) throw new OperatorError(`${name} must be set too, since ${given} is.`);
    return value;
  }
  return {
    databaseUrl: needed('PEGBAR_DATABASE_URL', databaseSchema),
    databaseConnections: variable('PEGBAR_DATABASE_CONNECTIONS', connectionsSchema) ?? 10,
    s3: {
      url: needed('PEGBAR_S3_URL', bucketSchema),
      prefix: variable('PEGBAR_S3_PREFIX', prefixSchema) ?? '',
      region: variable('PEGBAR_S3_REGION', z.string()) ?? 'us-east-1',
      accessKeyId: needed('PEGBAR_S3_ACCESS_KEY_ID', z.string()),
      secretAccessKey: needed('PEGBAR_S3_SECRET_ACCESS_KEY', z.string()),
    },
    valkeyUrl: needed('PEGBAR_VALKEY_URL', valkeySchema),
    serversRender: variable('PEGBAR_SERVERS_RENDER', z.enum(['on', 'off'], 'must be on or off')) !== 'off',
  };
}
