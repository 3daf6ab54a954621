import { UnreachableError, type SaveState } from '@pegbar/sync';
import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { useWaitingNotes } from '@/features/notes/use-waiting-notes';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { RescueActions } from './rescue-actions';
import { useSaveState } from './use-save-state';
import { useStrandedWork } from './use-stranded-work';

function whatWaits({ status, pendingOps, obstacle }: SaveState): string {
  if (status === 'saved') return 'The server has every change that you made to this shot.';
  const waiting = `${counted(pendingOps, 'change')} ${pendingOps === 1 ? 'is' : 'are'} waiting on this device`;
  if (status === 'saving') return `${waiting}, and will be sent when you close this.`;
  if (obstacle === 'locked') return `${waiting}, and will merge when the shot is free.`;
  return obstacle ? `${waiting}.` : `${waiting}. Pegbar keeps trying, and you can go on drawing.`;
}

function whatReloadDoes({ pendingOps }: SaveState): string {
  const discards = pendingOps > 0 ? `discards ${counted(pendingOps, 'change')} for good, ` : '';
  return `Reload ${discards}shows the server's copy of the shot, and clears Undo.`;
}

/** It is also the confirmation of Reload, so nothing is sent while it is open: the count that it gives stays true. */
export function SaveDialog({ title, onClose }: { title: string; onClose: () => void }) {
  const { replica, queue } = useEditor();
  const save = useSaveState();
  const notes = useWaitingNotes();
  const shotId = replica.state.getState().shot.id;
  const stranded = useStrandedWork().find(({ id }) => id === shotId);
  useEffect(() => replica.holdUploads(), [replica]);

  function reload(): void {
    // Behind the edits that it counted, and with the hold kept until they are gone.
    const letGo = replica.holdUploads();
    onClose();
    queue.add(() => {
      replica
        .reload()
        .then(() => showToast('Reloaded from the server.'))
        .catch((error: unknown) => {
          if (!(error instanceof UnreachableError)) return showToast(errorMessage(error), { error: true });
          showToast('No connection, so this is the last copy that the server confirmed.');
        })
        .finally(letGo);
    });
  }

  const actions = (
    <>
      <Button label="Reload" kind={save.pendingOps > 0 ? 'danger' : 'secondary'} onPress={reload} />
      {save.status === 'failed' && !stranded && (
        <Button label="Try now" onPress={() => (onClose(), replica.saveNow())} />
      )}
      <Button label="Close" onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      {save.reason !== undefined && <Text color={colors.danger}>{save.reason}</Text>}
      {(save.status !== 'saved' || notes.count === 0) && <Text>{whatWaits(save)}</Text>}
      {notes.count > 0 && (
        <Text>
          Your notes are waiting on this device, and Reload leaves them.{' '}
          {notes.reason !== save.reason && notes.reason}
        </Text>
      )}
      {stranded && <RescueActions work={stranded} onSaved={onClose} />}
      <Text secondary>{whatReloadDoes(save)}</Text>
    </Dialog>
  );
}
