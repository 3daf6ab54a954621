import type { SaveState } from '@pegbar/sync';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';
import { CloudAlert, CloudCheck, CloudUpload } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

const LOOKS = {
  saved: { label: 'Saved', icon: CloudCheck, tint: colors.good },
  saving: { label: 'Saving', icon: CloudUpload, tint: colors.information },
  failed: { label: 'Save failed', icon: CloudAlert, tint: colors.danger },
};

function describe({ status, pendingOps }: SaveState): string {
  if (status === 'saved') return 'The server has every change that you made to this shot.';
  const waiting = pendingOps === 1 ? '1 change is' : `${pendingOps} changes are`;
  return status === 'saving'
    ? `${waiting} on the way to the server.`
    : `${waiting} waiting on this device. Pegbar keeps trying, and you can go on drawing.`;
}

/** An edit that waits for its layer's pixels is not in the outbox yet, and not saved either. */
function useSaveState(): SaveState {
  const { replica, queue } = useEditor();
  const save = useStore(replica.state, (state) => state.save);
  const queued = useStore(queue.state, ({ waiting }) => waiting);
  if (queued === 0) return save;
  return {
    ...save,
    status: save.status === 'saved' ? 'saving' : save.status,
    pendingOps: save.pendingOps + queued,
  };
}

function SaveDialog({ onClose }: { onClose: () => void }) {
  const { replica } = useEditor();
  const save = useSaveState();
  const actions = (
    <>
      <Button label="Close" onPress={onClose} />
      {save.status === 'failed' && (
        <Button kind="primary" label="Try now" onPress={() => replica.saveNow()} />
      )}
    </>
  );
  return (
    <Dialog title={LOOKS[save.status].label} onClose={onClose} actions={actions}>
      {save.reason !== undefined && <Text color={colors.danger}>{save.reason}</Text>}
      <Text secondary>{describe(save)}</Text>
    </Dialog>
  );
}

export function CloudButton() {
  const { status } = useSaveState();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton {...LOOKS[status]} onPress={() => setOpen(true)} />
      {open && <SaveDialog onClose={() => setOpen(false)} />}
    </>
  );
}
