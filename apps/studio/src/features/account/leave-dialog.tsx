import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession, type Session } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { hasWaitingWork } from './use-sign-out';

interface LeaveDialogProps {
  /** Also the label of its button. */
  action: string;
  message: string;
  /** Shown too if this device has unsent work. */
  ifWaiting: string;
  leave: (session: Session) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a step that the server must agree to, and stays open with the reason if it does not. */
export function LeaveDialog({ action, message, ifWaiting, leave, onClose, children }: LeaveDialogProps) {
  const session = useSession();
  const waiting = useQuery({
    queryKey: ['has waiting work'],
    queryFn: () => hasWaitingWork(session),
    gcTime: 0,
  });
  const leaving = useMutation({ mutationFn: () => leave(session) });
  return (
    <Dialog
      title={`${action}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={action} kind="danger" busy={leaving.isPending} onPress={() => leaving.mutate()} />
        </>
      }
    >
      <Text secondary>{message}</Text>
      {children}
      {waiting.data && <Text>{ifWaiting}</Text>}
      {leaving.isError && (
        <Text role="alert" color={colors.danger}>
          {errorMessage(leaving.error)}
        </Text>
      )}
    </Dialog>
  );
}
