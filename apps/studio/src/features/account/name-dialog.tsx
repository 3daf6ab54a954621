import { nameSchema } from '@pegbar/model';
import { changeName, useSession } from '@/features/sign-in/session';
import { PromptDialog } from '@/ui/prompt-dialog';

export function NameDialog({ onClose }: { onClose: () => void }) {
  const session = useSession();
  return (
    <PromptDialog
      title="Change name"
      label="Name"
      submitLabel="Save"
      initialText={session.user.displayName}
      schema={nameSchema}
      onSubmit={(name) => changeName(session, name)}
      onClose={onClose}
    />
  );
}
