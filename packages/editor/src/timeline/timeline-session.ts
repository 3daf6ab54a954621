import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Workspace } from '../workspace.ts';
import type { CopiedDrawings } from './copied-drawings.ts';

interface SessionState {
  readonly keepTiming: boolean;
  /** Leaves only the transport and the ruler. */
  readonly collapsed: boolean;
  /** In points. Until it is set, the timeline is as tall as its rows need. */
  readonly rowsHeight: number | undefined;
  readonly copied: CopiedDrawings | undefined;
}

export type TimelineSession = StoreApi<SessionState>;

const sessions = new WeakMap<Workspace, TimelineSession>();

/** What the timeline carries from shot to shot, until the app closes or its user signs out. */
export function timelineSession(workspace: Workspace): TimelineSession {
  const session =
    sessions.get(workspace) ??
    createStore<SessionState>(() => ({
      keepTiming: false,
      collapsed: false,
      rowsHeight: undefined,
      copied: undefined,
    }));
  sessions.set(workspace, session);
  return session;
}
