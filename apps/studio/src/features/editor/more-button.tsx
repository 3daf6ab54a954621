import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useClipboardItems } from '@/features/canvas/clipboard-menu';
import { useEditorExportItem } from '@/features/export/use-editor-export-item';
import { useImportItem } from '@/features/import/use-import-item';
import { useLockItems } from '@/features/locks/use-lock-items';
import { toggleSheetWindow } from '@/features/model-sheets/window-state';
import { useNotesItems } from '@/features/notes/notes-button';
import { detailsItem } from '@/features/production/status-items';
import { useOpenShot } from '@/features/production/title-status';
import { useOpenHistory } from '@/features/versions/history-host';
import { useHardwareKeys } from '@/platform/hardware-keys';
import { IconButton } from '@/ui/icon-button';
import {
  Ellipsis,
  FlipVertical2,
  Hand,
  History,
  Images,
  Keyboard,
  PanelLeft,
  PanelRight,
  PenTool,
  Scan,
  Search,
  ZoomIn,
} from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import { useEditor } from './editor-context';
import { ShortcutSheet } from './shortcut-sheet';
import { ZoomPanel } from './zoom-panel';

function useViewItems(): MenuItem[] {
  const { view, preferences } = useEditor();
  const { penOnly, railSide } = useStore(preferences);
  const otherSide = railSide === 'left' ? 'right' : 'left';
  return [
    { label: 'Mirror view', icon: FlipVertical2, onPress: () => view.toggleMirror() },
    { label: 'Actual size', icon: Search, onPress: () => view.showActualSize() },
    { label: 'Reset view', icon: Scan, onPress: () => view.reset() },
    {
      label: penOnly ? 'Let fingers paint' : 'Pen only',
      icon: penOnly ? Hand : PenTool,
      onPress: () => preferences.setState({ penOnly: !penOnly }),
    },
    {
      label: `Slider on the ${otherSide}`,
      icon: otherSide === 'left' ? PanelLeft : PanelRight,
      onPress: () => preferences.setState({ railSide: otherSide }),
    },
  ];
}

/** A button for every gesture that has none of its own, since the system may take gestures for itself. */
export function MoreButton() {
  const anchor = useRef<View>(null);
  const [showing, setShowing] = useState<'menu' | 'shortcuts' | 'zoom'>();
  const close = () => setShowing(undefined);
  const help = { label: 'Gestures and keys', icon: Keyboard, onPress: () => setShowing('shortcuts') };
  const history = { label: 'Version history', icon: History, onPress: useOpenHistory() };
  const items = [
    ...useLockItems(),
    ...useNotesItems(),
    detailsItem(useOpenShot()),
    { label: 'Model sheets', icon: Images, onPress: toggleSheetWindow },
    history,
    useImportItem(),
    useEditorExportItem(),
    ...useClipboardItems(),
    { label: 'Zoom and turn', icon: ZoomIn, onPress: () => setShowing('zoom') },
    ...useViewItems(),
    help,
  ];
  useHardwareKeys(({ combo, down }) => {
    if (combo === '?' && down) help.onPress();
    return combo === '?';
  });
  return (
    <>
      <IconButton
        ref={anchor}
        label="More"
        icon={Ellipsis}
        open={showing === 'menu'}
        onPress={() => setShowing('menu')}
      />
      {showing === 'menu' && <Menu label="More" anchor={anchor} items={items} onClose={close} />}
      {showing === 'zoom' && <ZoomPanel anchor={anchor} onClose={close} />}
      {showing === 'shortcuts' && <ShortcutSheet onClose={close} />}
    </>
  );
}
