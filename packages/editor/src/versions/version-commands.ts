import type { RestoreAnswer, Shot, Version } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import type { Editor } from '../open-editor.ts';

export type VersionCommands = ReturnType<typeof versionCommands>;

type Parts = Pick<Editor, 'replica' | 'queue' | 'history' | 'playback'>;

/** Versions are the server's, so each of these needs it, and throws the reason if it fails. */
export function versionCommands({ replica, queue, history, playback }: Parts, api: ServerApi) {
  const path = `/shots/${replica.state.getState().shot.id}/versions`;
  const requestRestore = (id: string) => api.json<RestoreAnswer>('POST', `${path}/${id}/restore`);

  /** A version is of what the server has. */
  async function sendWaitingWork(): Promise<void> {
    await new Promise<void>((resolve) => queue.add(resolve));
    const { status, reason } = await replica.flush();
    if (status !== 'saved') throw new Error(`Your latest changes must be saved first. ${reason ?? ''}`);
  }

  /** Gives a way to take the restore back, or nothing if the shot was like that already. */
  async function restore(versionId: string): Promise<(() => Promise<void>) | undefined> {
    playback.pause();
    await sendWaitingWork();
    const { shot, undo } = await requestRestore(versionId);
    await replica.refresh(shot.revision);
    if (!undo) return undefined;
    const isNextToUndo = history.adopt(undo.op);
    return async () => {
      if (queue.isClosed) await requestRestore(undo.versionId);
      else if (isNextToUndo()) history.undo();
      // What has been drawn since is not thrown away: restoring keeps a version of it.
      else await restore(undo.versionId);
    };
  }

  return {
    path,
    restore,
    async nameCurrent(name: string): Promise<Version> {
      await sendWaitingWork();
      return api.json('POST', path, { name });
    },
    rename: (versionId: string, name: string | null) =>
      api.json<Version>('PATCH', `${path}/${versionId}`, { name }),
    openAsNewShot: (versionId: string) => api.json<Shot>('POST', `${path}/${versionId}/duplicate`),
  };
}
