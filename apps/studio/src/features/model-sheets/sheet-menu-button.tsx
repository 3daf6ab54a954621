import type { ModelSheet } from '@pegbar/model';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { RecordMenu } from '@/features/server-data/record-menu';
import { IconButton } from '@/ui/icon-button';
import { EllipsisVertical, ImagePlus, Images } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { useSheetWindow } from './window-state';

export function SheetListButton({ sheets, shown }: { sheets: readonly ModelSheet[]; shown: ModelSheet }) {
  const button = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const items = sheets.map(({ id, name }, i) => ({
    // Two may have one name.
    label: `${i + 1}. ${name}`,
    checked: id === shown.id,
    onPress: () => useSheetWindow.setState({ sheetId: id }),
  }));
  return (
    <>
      <IconButton
        ref={button}
        label="Choose a sheet"
        icon={Images}
        open={isOpen}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Menu label="Model sheets" anchor={button} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

export function SheetMenuButton({ sheet, onAdd }: { sheet: ModelSheet; onAdd: () => void }) {
  const button = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        ref={button}
        label="Sheet options"
        icon={EllipsisVertical}
        open={isOpen}
        onPress={() => setOpen(true)}
      />
      <RecordMenu
        path={`/model-sheets/${sheet.id}`}
        name={sheet.name}
        noun="model sheet"
        consequence="It is removed from the film, for the whole team."
        items={[{ label: 'Add model sheets', icon: ImagePlus, onPress: onAdd }]}
        anchor={isOpen ? button : undefined}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
