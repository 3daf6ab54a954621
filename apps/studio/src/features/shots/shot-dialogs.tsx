import { nameSchema, type Shot } from '@pegbar/model';
import { z } from 'zod';
import { useDevice } from '@/features/offline/keep-for-offline';
import { changeResource } from '@/features/server-data/change-resource';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { PromptDialog } from '@/ui/prompt-dialog';

interface ShotDialogProps {
  shot: Shot;
  onClose: () => void;
}

export function RenameShotDialog({ shot, onClose }: ShotDialogProps) {
  const { api } = useSession();
  return (
    <PromptDialog
      title="Rename shot"
      label="Name"
      submitLabel="Rename"
      initialText={shot.name}
      schema={nameSchema}
      onSubmit={(name) => api.json('PATCH', `/shots/${shot.id}`, { name }).then(refreshResources)}
      onClose={onClose}
    />
  );
}

export function PlaceShotDialog(
  props: ShotDialogProps & { shotCount: number; onPlace: (position: number) => void },
) {
  const { shot, shotCount, onPlace, onClose } = props;
  const range = `Use a whole number from 1 to ${shotCount}.`;
  return (
    <PromptDialog
      title={`Move ${shot.name}`}
      label={`Place in the film, from 1 to ${shotCount}`}
      submitLabel="Move"
      inputMode="numeric"
      initialText={String(shot.position + 1)}
      schema={z.coerce.number(range).int(range).min(1, range).max(shotCount, range)}
      onSubmit={(place) => onPlace(place - 1)}
      onClose={onClose}
    />
  );
}

export function DeleteShotDialog({ shot, onClose }: ShotDialogProps) {
  const { api } = useSession();
  const hasUnsentWork = useDevice(({ waiting }) => waiting?.some((each) => each.shot.id === shot.id));
  const unsent = hasUnsentWork ? ' This device also has work in it that is not saved yet.' : '';
  return (
    <ConfirmDialog
      danger
      title={`Delete ${shot.name}?`}
      message={`Its drawings and its history are deleted for the whole team. This cannot be undone.${unsent}`}
      confirmLabel="Delete"
      onConfirm={() => void changeResource(() => api.json('DELETE', `/shots/${shot.id}`))}
      onClose={onClose}
    />
  );
}
