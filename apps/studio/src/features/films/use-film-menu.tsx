import { nameSchema, type MemberFilm } from '@pegbar/model';
import { useState } from 'react';
import { useKeepFilmItems } from '@/features/offline/keep-items';
import { changeResource } from '@/features/server-data/change-resource';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { DoorOpen, Pencil, Trash2 } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { PromptDialog } from '@/ui/prompt-dialog';
import { counted } from '@/ui/wording';

/** The menu of a film's card and of its screen, with its dialogs. `onGone` follows leaving or deleting. */
export function useFilmMenu(film: MemberFilm, onGone?: () => void) {
  const { api, user } = useSession();
  const [dialog, setDialog] = useState<'rename' | 'leave' | 'delete'>();
  const close = () => setDialog(undefined);
  const path = `/films/${film.id}`;
  const remove = (route: string) => void changeResource(() => api.json('DELETE', route).then(onGone));

  const keep = useKeepFilmItems(film);
  const leave = { label: 'Leave', icon: DoorOpen, onPress: () => setDialog('leave') };
  const items: MenuItem[] =
    film.role === 'admin'
      ? [
          { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
          ...keep,
          ...(film.memberCount > 1 ? [leave] : []),
          { label: 'Delete', icon: Trash2, danger: true, onPress: () => setDialog('delete') },
        ]
      : [...keep, leave];

  const dialogs = (
    <>
      {dialog === 'rename' && (
        <PromptDialog
          title="Rename film"
          label="Title"
          submitLabel="Rename"
          initialText={film.title}
          schema={nameSchema}
          onSubmit={(title) => api.json('PATCH', path, { title }).then(refreshResources)}
          onClose={close}
        />
      )}
      {dialog === 'leave' && (
        <ConfirmDialog
          danger
          title={`Leave ${film.title}?`}
          message="Your saved drawings stay in the film. To come back, you will need a new invitation."
          confirmLabel="Leave"
          onConfirm={() => remove(`${path}/members/${user.id}`)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete ${film.title}?`}
          message={`This deletes the film${film.shotCount > 0 ? ` and its ${counted(film.shotCount, 'shot')}` : ''} for everyone in its team. It cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => remove(path)}
          onClose={close}
        />
      )}
    </>
  );
  return { items, dialogs };
}
