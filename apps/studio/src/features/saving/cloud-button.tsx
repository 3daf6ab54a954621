import { useState } from 'react';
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
  const look = LOOKS[useSaveState().status];
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton {...look} onPress={() => setOpen(true)} />
      {open && <SaveDialog title={look.label} onClose={() => setOpen(false)} />}
    </>
  );
}
