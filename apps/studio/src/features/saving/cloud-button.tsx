import { useState } from 'react';
import { useWaitingNotes } from '@/features/notes/use-waiting-notes';
import { IconButton } from '@/ui/icon-button';
import { CloudAlert, CloudCheck, CloudUpload } from '@/ui/icons';
import { colors } from '@/ui/tokens';
import { SaveDialog } from './save-dialog';
import { useSaveState } from './use-save-state';

const LOOKS = {
  saved: { label: 'Saved', icon: CloudCheck, tint: colors.good },
  saving: { label: 'Saving', icon: CloudUpload, tint: colors.information },
  failed: { label: 'Save failed', icon: CloudAlert, tint: colors.danger },
};

export function CloudButton() {
  const [{ status }, notes] = [useSaveState(), useWaitingNotes()];
  const waitsForNotes = status === 'saved' && notes.count > 0;
  const look = LOOKS[waitsForNotes ? (notes.reason === undefined ? 'saving' : 'failed') : status];
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton {...look} onPress={() => setOpen(true)} />
      {open && <SaveDialog title={look.label} onClose={() => setOpen(false)} />}
    </>
  );
}
