import type { OpenShots, ServerApi } from '@pegbar/sync';

/** For a page that is closing, so that nobody waits a minute for its locks to run out. */
export function releaseLocksInParting(api: ServerApi, shots: OpenShots): void {
  const headers = { authorization: `Bearer ${api.token()}` };
  for (const path of shots.lockReleasePaths) {
    fetch(api.address + path, { method: 'DELETE', headers, keepalive: true }).catch(() => undefined);
  }
}
