import type { ModelSheet } from '@pegbar/model';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { RecordMenu } from '@/features/server-data/record-menu';
import { IconButton } from '@/ui/icon-button';
import { EllipsisVertical, ImagePlus } from '@/ui/icons';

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
