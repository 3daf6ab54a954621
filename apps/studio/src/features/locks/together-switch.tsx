import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { SwitchRow } from '@/ui/switch-row';
import { tryLock } from './try-lock';

/** For whoever holds the lock. */
export function TogetherSwitch() {
  const { lock, painter } = useEditor().replica;
  const held = useStore(lock.state, (state) => state.lock);
  if (held?.userId !== painter.userId) return null;
  return (
    <SwitchRow
      label="Draw together"
      value={held.together}
      onChange={(on) => void tryLock(lock.setTogether(on))}
    />
  );
}
