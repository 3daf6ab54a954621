import { hash } from 'node:crypto';
import type { Bus } from '../bus.ts';
import { migrate } from '../database/migrate.ts';
import { OperatorError } from '../errors.ts';
import type { FileStore } from '../file-store.ts';
import { loadInstallation, type Installation } from '../installation.ts';
import type { ClusterSettings } from '../settings/cluster-settings.ts';
import type { Storage } from '../storage.ts';
import { openPostgres, SILENCE_MS } from './postgres.ts';
import { s3Store } from './s3-store.ts';
import { openValkeyBus } from './valkey-bus.ts';

const OWNER_KEY = 'studio/owner.txt';
const PROBE_KEY = 'studio/written-once.txt';

const markOf = ({ secret }: Installation) => Buffer.from(hash('sha256', `owner ${secret}`));

/** A studio removes the files that its records do not list, so two must never share a place. */
export async function claimBucket(files: FileStore, installation: Installation): Promise<void> {
  await files.putOnce(PROBE_KEY, Buffer.from('first'));
  if ((await files.putOnce(PROBE_KEY, Buffer.from('second'))) !== 'conflict') {
    await files.remove(PROBE_KEY);
    throw new OperatorError(
      'This S3 store overwrites a file in spite of If-None-Match, so it cannot be used.',
    );
  }
  if ((await files.putOnce(OWNER_KEY, markOf(installation))) === 'conflict') {
    throw new OperatorError(
      "That bucket holds another database's files; check PEGBAR_DATABASE_URL, or choose another PEGBAR_S3_PREFIX.",
    );
  }
}

export async function releaseBucket(files: FileStore, installation: Installation): Promise<void> {
  if ((await files.read(OWNER_KEY))?.equals(markOf(installation))) await files.remove(OWNER_KEY);
}

export async function openClusterStorage(settings: ClusterSettings): Promise<Storage> {
  let bus: Bus | undefined;
  const publish: Bus['publish'] = (topic, message) => bus?.publish(topic, message);
  const database = await openPostgres(settings, { publish }, { silenceMs: SILENCE_MS });
  const close = () => database.close().finally(() => bus?.close());
  try {
    await migrate(database);
    const installation = await loadInstallation(database);
    const files = s3Store(settings.s3);
    await claimBucket(files, installation);
    bus = await openValkeyBus(settings.valkeyUrl, installation.epoch);
    return { database, bus, files, installation, close };
  } catch (error) {
    await close();
    throw error;
  }
}
