import { nextSlot } from '@pegbar/editor';
import type { LayerNode } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { ArrowDown, ArrowUp, Combine, Copy, FolderPlus, Pencil, Trash2, Ungroup } from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import type { AskTo } from './question';

interface LayerMenuProps {
  layer: LayerNode;
  /** It and the layers that are selected with it. */
  ids: readonly string[];
  anchor: Anchor;
  askTo: AskTo;
  onRename: () => void;
  onClose: () => void;
}

function mergeLabel({ kind, maskOf }: LayerNode): string {
  if (kind === 'group') return 'Flatten';
  return maskOf === null ? 'Merge down' : 'Apply mask';
}

export function LayerMenu({ layer, ids, anchor, askTo, onRename, onClose }: LayerMenuProps) {
  const { layers, cursor } = useEditor();
  const mayEdit = useMayEdit();
  const all = cursor.current.drawing?.layers ?? [];
  const isAlone = ids.length === 1;
  const move = (label: string, icon: MenuItem['icon'], direction: 'up' | 'down') => ({
    label,
    icon,
    disabled: nextSlot(all, ids, direction) === undefined,
    onPress: () => layers.moveOneStep(ids, direction),
  });
  const items: (MenuItem | false)[] = [
    isAlone && { label: 'Rename', icon: Pencil, onPress: onRename },
    { label: 'Duplicate', icon: Copy, onPress: () => layers.duplicate(ids) },
    move('Move up', ArrowUp, 'up'),
    move('Move down', ArrowDown, 'down'),
    isAlone && layer.kind === 'group'
      ? { label: 'Ungroup', icon: Ungroup, onPress: () => layers.ungroup(layer.id, askTo('Ungroup')) }
      : { label: 'Group', icon: FolderPlus, onPress: () => layers.group(ids) },
    {
      label: isAlone ? mergeLabel(layer) : 'Merge',
      icon: Combine,
      onPress: () => layers.merge(askTo('Merge'), ids),
    },
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => layers.delete(ids) },
  ];
  const offered = items
    .filter((item) => item !== false)
    .map((item) => (mayEdit ? item : { ...item, disabled: true }));
  const subject = isAlone ? layer.name : `${ids.length} layers`;
  return <Menu label={subject} caption={subject} anchor={anchor} items={offered} onClose={onClose} />;
}
