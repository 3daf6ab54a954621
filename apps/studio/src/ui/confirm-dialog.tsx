import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm: () => void;
  /** Also called on confirming, before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={confirmLabel} kind={danger ? 'danger' : 'primary'} onPress={confirm} />
        </>
      }
    >
      <Text secondary>{message}</Text>
    </Dialog>
  );
}
