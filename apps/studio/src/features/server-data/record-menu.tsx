import { nameSchema } from '@pegbar/model';
import { useState } from 'react';
import { useSession } from '@/features/sign-in/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Pencil, Trash2 } from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { PromptDialog } from '@/ui/prompt-dialog';
import { changeResource } from './change-resource';
import { refreshResources } from './query-client';

interface RecordMenuProps {
  /** The record's route. */
  path: string;
  name: string;
  /** What it is, such as "colour". */
  noun: string;
  /** What deleting it means. */
  consequence: string;
  /** Shown above Rename and Delete. */
  items: readonly MenuItem[];
  /** The menu is open while it has one. Its dialogs outlast it. */
  anchor: Anchor | undefined;
  onClose: () => void;
}

/** The menu of a named record on the server, with the dialogs that rename and delete it. */
export function RecordMenu({ path, name, noun, consequence, items, anchor, onClose }: RecordMenuProps) {
  const { api } = useSession();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const closeDialog = () => setDialog(undefined);
  const allItems = [
    ...items,
    { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => setDialog('delete') },
  ];
  return (
    <>
      {anchor && <Menu label={name} caption={name} anchor={anchor} items={allItems} onClose={onClose} />}
      {dialog === 'rename' && (
        <PromptDialog
          title={`Rename ${noun}`}
          label="Name"
          submitLabel="Rename"
          initialText={name}
          schema={nameSchema}
          onSubmit={(newName) => api.json('PATCH', path, { name: newName }).then(refreshResources)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete ${name}?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={() => void changeResource(() => api.json('DELETE', path))}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
