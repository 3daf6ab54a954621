import { startPostgres } from './postgres.ts';
import { startSeaweedFs } from './seaweedfs.ts';
import { startValkey } from './valkey.ts';

/** Real PostgreSQL, Valkey and SeaweedFS on loopback. Give `env` to each `pegbar` process of the cluster. */
export async function startEngines({ flushes = true } = {}) {
  const starts = await Promise.allSettled([startPostgres({ flushes }), startValkey(), startSeaweedFs()]);
  const engines = starts.flatMap((start) => (start.status === 'fulfilled' ? start.value : []));
  const close = () => Promise.all(engines.map((engine) => engine.close())).then(() => undefined);
  for (const start of starts)
    if (start.status === 'rejected') await close().then(() => Promise.reject(start.reason));
  return { env: Object.fromEntries(engines.flatMap(({ env }) => Object.entries(env))), close };
}
