import { OperatorError } from '../platform/errors.ts';
import type { ClusterSettings } from '../platform/settings/cluster-settings.ts';
import type { Settings } from '../platform/settings/settings.ts';

/** `what` starts the refusal's sentence. */
export function requireCluster({ cluster }: Settings, what: string): ClusterSettings {
  if (cluster) return cluster;
  throw new OperatorError(
    `${what} needs a cluster; set PEGBAR_DATABASE_URL, PEGBAR_S3_URL and PEGBAR_VALKEY_URL.`,
  );
}
