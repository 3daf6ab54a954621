import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Users } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { tryLock } from './try-lock';

/** The Draw together switch, for whoever holds the lock. */
export function useLockItems(): MenuItem[] {
  const { lock, painter } = useEditor().replica;
  const held = useStore(lock.state, (state) => state.lock);
  if (held?.userId !== painter.userId) return [];
  const onPress = () => void tryLock(lock.setTogether(!held.together));
  return [{ label: held.together ? 'Stop drawing together' : 'Draw together', icon: Users, onPress }];
}
