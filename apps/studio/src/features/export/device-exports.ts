import {
  exportJobSchema,
  isUnfinished,
  type ExportJob,
  type ExportRequest,
  type SignedLink,
} from '@pegbar/model';
import { isGone, type DeviceStore, type ServerApi, type StoreWrite } from '@pegbar/sync';
import { createStore } from 'zustand';
import { saveDownload, SAVES_BY } from '@/platform/save-file';
import { errorMessage } from '@/ui/error-message';
import { choicesSchema, type Choices } from './choices';

const CHOICES_KEY = 'export-choices';
const FOLLOWED = 'export/';
const POLL_MS = { usual: 400, afterFailure: 3_000 };
/** After this, the person has gone on to something else, which a share sheet would interrupt. */
const STILL_WAITING_MS = 15_000;
const GONE = 'The server no longer has this export.';

export interface FollowedExport {
  readonly job: ExportJob;
  /** If it was asked for in this run of the app. Only then is it saved unasked, so that two tabs do not both. */
  readonly startedMs?: number;
  /** Set while the file comes to the device. */
  readonly transfer?: { readonly fraction: number; readonly stop: AbortController } | undefined;
  readonly isSaved?: boolean;
  /** Why the last Cancel or Save failed. */
  readonly trouble?: string | undefined;
}

export type DeviceExports = ReturnType<typeof openDeviceExports>;

/** The exports that this device asked for, each until it has been saved or dismissed, across relaunches too. */
export function openDeviceExports(
  { api, store }: { api: ServerApi; store: DeviceStore },
  isSignedIn: () => boolean,
) {
  const state = createStore(() => ({ followed: [] as readonly FollowedExport[], isOffline: false }));
  const choices = createStore<Choices>(() => choicesSchema.parse({}));
  let isPolling = false;

  // On a full device these last only until the app closes. Saving is what reports a full device.
  const keep = (write: StoreWrite) => store.write(write).catch(() => false);
  const find = (id: string) => state.getState().followed.find(({ job }) => job.id === id);
  const setFollowed = (next: (all: readonly FollowedExport[]) => readonly FollowedExport[]) =>
    state.setState(({ followed }) => ({ followed: next(followed) }));
  const amend = (id: string, change: Partial<FollowedExport>) =>
    setFollowed((all) => all.map((each) => (each.job.id === id ? { ...each, ...change } : each)));

  function dismiss(id: string): void {
    setFollowed((all) => all.filter(({ job }) => job.id !== id));
    void keep({ remove: [FOLLOWED + id] });
  }

  async function save(id: string): Promise<void> {
    const { job, transfer } = find(id) ?? {};
    if (!job || transfer) return;
    const stop = new AbortController();
    const onProgress = (fraction: number) => amend(id, { transfer: { fraction, stop }, trouble: undefined });
    onProgress(0);
    try {
      const { path } = await api.json<SignedLink>('POST', `/exports/${id}/link`);
      await saveDownload(job.fileName, api.address + path, { signal: stop.signal, onProgress });
      amend(id, { isSaved: true });
      void keep({ remove: [FOLLOWED + id] });
    } catch (error) {
      if (!stop.signal.aborted) amend(id, { trouble: isGone(error) ? GONE : errorMessage(error) });
    }
    amend(id, { transfer: undefined });
  }

  function take(followed: FollowedExport, latest: ExportJob | undefined): void {
    const { job, startedMs } = followed;
    amend(job.id, { job: latest ?? { ...job, status: 'failed', failure: GONE } });
    if (latest?.status !== 'done' || startedMs === undefined) return;
    if (SAVES_BY === 'downloading' || Date.now() - startedMs < STILL_WAITING_MS) void save(job.id);
  }

  async function poll(): Promise<void> {
    if (isPolling) return;
    isPolling = true;
    const unfinished = () => state.getState().followed.filter(({ job }) => isUnfinished(job));
    for (let asked = unfinished(); asked.length > 0 && isSignedIn(); asked = unfinished()) {
      const jobs = await api.json<ExportJob[]>('GET', '/exports').catch(() => undefined);
      state.setState({ isOffline: !jobs });
      if (jobs)
        for (const each of asked)
          take(
            each,
            jobs.find(({ id }) => id === each.job.id),
          );
      if (unfinished().length === 0) break;
      await new Promise((resolve) => setTimeout(resolve, jobs ? POLL_MS.usual : POLL_MS.afterFailure));
    }
    isPolling = false;
  }

  async function restore(): Promise<void> {
    const [stored, entries] = await Promise.all([store.get(CHOICES_KEY), store.entries(FOLLOWED)]);
    if (typeof stored === 'string') choices.setState(choicesSchema.parse(JSON.parse(stored)));
    const jobs = entries.flatMap(
      ([, text]) => exportJobSchema.safeParse(JSON.parse(text as string)).data ?? [],
    );
    jobs.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    setFollowed((all) => [...jobs.filter(({ id }) => !find(id)).map((job) => ({ job })), ...all]);
    await poll();
  }
  restore().catch(console.error);

  return {
    state,
    choices,
    save,
    dismiss,
    choose(change: Partial<Choices>): void {
      choices.setState(change);
      void keep({ put: [[CHOICES_KEY, JSON.stringify(choices.getState())]] });
    },
    /** `path` is a shot's or a film's. Gives the export's id. */
    async start(path: string, request: ExportRequest): Promise<string> {
      const job = await api.json<ExportJob>('POST', `${path}/exports`, request);
      await keep({ put: [[FOLLOWED + job.id, JSON.stringify(job)]] });
      setFollowed((all) => [...all.filter(({ isSaved }) => !isSaved), { job, startedMs: Date.now() }]);
      void poll();
      return job.id;
    },
    async cancel(id: string): Promise<void> {
      try {
        await api.json('DELETE', `/exports/${id}`);
      } catch (error) {
        if (!isGone(error)) return amend(id, { trouble: `Not cancelled. ${errorMessage(error)}` });
      }
      dismiss(id);
    },
  };
}
