import { isUnfinished, type ExportJob, type ExportRequest } from '@pegbar/model';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from './client.ts';

export async function endOfExport(owner: Client, id: string, everyMs = 10): Promise<ExportJob> {
  for (;;) {
    const job = await owner.json<ExportJob>('GET', `/exports/${id}`);
    if (!isUnfinished(job)) return job;
    await sleep(everyMs);
  }
}

/** `path` is a shot's or a film's. */
export async function finishedExport(owner: Client, path: string, request: Partial<ExportRequest>) {
  return endOfExport(owner, (await owner.json<ExportJob>('POST', `${path}/exports`, request)).id);
}
