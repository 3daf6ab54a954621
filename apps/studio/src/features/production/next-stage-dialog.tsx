import { STAGE_NAMES, stageAfter, type Shot } from '@pegbar/model';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { closeShotDialog } from './change-shot';
import { AssignmentFields, FormError, useShotForm } from './shot-form';

/** Follows the approval of any stage but the last. */
export function NextStageDialog({ shot }: { shot: Shot }) {
  const stage = stageAfter(shot.stage) ?? shot.stage;
  // The date was for the stage that is done.
  const [start] = useState({ stage, dueDate: null });
  const form = useShotForm(shot, start);
  return (
    <Dialog
      title={`${STAGE_NAMES[shot.stage]} approved`}
      onClose={closeShotDialog}
      closesFromOutside={form.isUntouched}
      actions={
        <>
          <Button label="Not now" onPress={closeShotDialog} />
          <Button
            label={`Start ${STAGE_NAMES[stage]}`}
            kind="primary"
            busy={form.saving.isPending}
            onPress={() => form.saving.mutate()}
          />
        </>
      }
    >
      <Text secondary>
        Move “{shot.name}” on to {STAGE_NAMES[stage]}, and choose who does it.
      </Text>
      <AssignmentFields form={form} />
      <FormError form={form} />
    </Dialog>
  );
}
