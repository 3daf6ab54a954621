import { useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { ClipboardPaste, Copy, Scissors, Trash2 } from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';

export function useClipboardItems(): MenuItem[] {
  const { clipboard } = useEditor();
  const isEmpty = useStore(clipboard.state, ({ copied }) => copied === undefined);
  const copy = { label: 'Copy', icon: Copy, onPress: clipboard.copy };
  if (!useMayEdit()) return [copy];
  return [
    copy,
    { label: 'Cut', icon: Scissors, onPress: clipboard.cut },
    { label: 'Paste', icon: ClipboardPaste, onPress: clipboard.paste, disabled: isEmpty },
    { label: 'Clear', icon: Trash2, onPress: clipboard.clear },
  ];
}

/** Opens where three fingers are held, or at a right-click. */
export function ClipboardMenu() {
  const { menu } = useEditor().clipboard;
  const at = useStore(menu, (state) => state.at);
  const items = useClipboardItems();
  const anchor = useRef<View>(null);
  if (!at) return null;
  return (
    <>
      <View ref={anchor} collapsable={false} style={{ position: 'absolute', left: at.x, top: at.y }} />
      <Menu
        label="Clipboard"
        anchor={anchor}
        items={items}
        onClose={() => menu.setState({ at: undefined })}
      />
    </>
  );
}
