import { randomBytes } from 'node:crypto';

/** The `PEGBAR_*` settings that lead to a cluster's engines. */
export type ClusterEnv = Record<string, string>;

export interface ClusterPlace {
  readonly env: ClusterEnv;
  remove(): Promise<void>;
}

/** `npm run test:cluster` puts the engines' settings here, as JSON. Their database is the one to copy. */
export const ENGINES_VARIABLE = 'PEGBAR_TEST_ENGINES';

export function testEngines(): ClusterEnv | undefined {
  const text = process.env[ENGINES_VARIABLE];
  return text ? JSON.parse(text) : undefined;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function runOnPostgres(url: string, statement: string): Promise<void> {
  const { Client } = await import('pg');
  const client = new Client(url).on('error', () => undefined);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, statement: string) =>
  runOnPostgres(withDatabase(url, 'postgres'), statement);

export const emptyDatabase = (url: string) =>
  runOnPostgres(url, 'drop schema public cascade; create schema public');

/** A database and a part of the bucket that nothing else uses. It starts as a copy of the engines' own, or empty. */
export async function placeOn(engines: ClusterEnv, { isEmpty = false } = {}): Promise<ClusterPlace> {
  const url = engines.PEGBAR_DATABASE_URL!;
  const name = `test_${randomBytes(8).toString('hex')}`;
  const template = isEmpty ? 'template1' : new URL(url).pathname.slice(1);
  await administer(url, `create database ${name} template ${template} strategy file_copy`);
  return {
    env: { ...engines, PEGBAR_DATABASE_URL: withDatabase(url, name), PEGBAR_S3_PREFIX: name },
    remove: () => administer(url, `drop database ${name} with (force)`),
  };
}

/** Nothing, outside `npm run test:cluster`. */
export async function newClusterPlace(): Promise<ClusterPlace | undefined> {
  const engines = testEngines();
  return engines && placeOn(engines);
}
