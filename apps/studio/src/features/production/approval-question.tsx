import { STAGE_NAMES } from '@pegbar/model';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';

export function ApprovalQuestion() {
  const { approval, replica } = useEditor();
  const isAsking = useStore(approval.state, (state) => state.isAsking);
  const stage = useStore(replica.state, ({ shot }) => shot.stage);
  if (!isAsking) return null;
  return (
    <Dialog
      title="Change an approved shot?"
      onClose={approval.takeBack}
      // The next stroke may already be on its way down.
      closesFromOutside={false}
      actions={
        <>
          <Button label="Undo my change" onPress={approval.takeBack} />
          <Button label="Keep and reopen" kind="primary" onPress={approval.keep} />
        </>
      }
    >
      <Text secondary>
        {STAGE_NAMES[stage]} is approved. Your change waits on this device. If you keep it, the shot goes back
        to In progress, and the approved version stays in its history.
      </Text>
    </Dialog>
  );
}
