import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** False for someone who watches or is locked out, and once the shot is gone. */
export function useMayEdit(): boolean {
  const { lock, state } = useEditor().replica;
  const isGone = useStore(state, (replica) => replica.isGone);
  return useStore(lock.state, () => lock.reasonReadOnly === undefined) && !isGone;
}
