import { conflictsIn } from '@pegbar/editor/conflicts';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** The open shot's conflicts. Their banner can be put away, and comes back with a new one. */
export function useConflicts() {
  const content = useStore(useEditor().replica.state, (state) => state.content);
  const conflicts = useMemo(() => conflictsIn(content), [content]);
  const [postponed, setPostponed] = useState<ReadonlySet<string>>(new Set());
  return {
    conflicts,
    isOpen: conflicts.some(({ copy }) => !postponed.has(copy.id)),
    open: () => setPostponed(new Set()),
    putAway: () => setPostponed(new Set(conflicts.map(({ copy }) => copy.id))),
  };
}
