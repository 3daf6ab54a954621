import type { SaveState } from '@pegbar/sync';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** An edit that waits for its layer's pixels is not in the outbox yet, and not saved either. */
export function useSaveState(): SaveState {
  const { replica, queue } = useEditor();
  const save = useStore(replica.state, (state) => state.save);
  const queued = useStore(queue.state, ({ waiting }) => waiting);
  if (queued === 0) return save;
  return {
    ...save,
    status: save.status === 'saved' ? 'saving' : save.status,
    pendingOps: save.pendingOps + queued,
  };
}
