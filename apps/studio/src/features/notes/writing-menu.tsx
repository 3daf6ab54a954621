import { noteTextSchema, type Note, type Reply } from '@pegbar/model';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useRole, useTeam } from '@/features/production/film-team';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Dialog } from '@/ui/dialog';
import { Pencil, Trash2 } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { MenuButton } from '@/ui/menu-button';
import { MentionField } from './mention-field';
import { tryChange } from './try-change';

function RewordDialog({ note, filmId, onClose }: { note: Note; filmId: string; onClose: () => void }) {
  const { list } = useEditor().notes;
  const [text, setText] = useState(note.text);
  const { data: reworded, error } = noteTextSchema.safeParse(text);
  const canSave = reworded !== undefined && (reworded !== '' || note.drawOver !== null);
  const save = () => canSave && tryChange(list.reword(note.id, reworded).then(onClose));
  const actions = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Save" kind="primary" disabled={!canSave} onPress={save} />
    </>
  );
  return (
    <Dialog title="Edit the note" actions={actions} closesFromOutside={text === note.text} onClose={onClose}>
      <MentionField
        label="Note"
        placeholder="What should change?"
        team={useTeam(filmId)}
        lines={4}
        text={text}
        error={error?.issues[0]?.message}
        onChange={setText}
        onSubmit={save}
      />
    </Dialog>
  );
}

/** What its author, or an admin, can do to a note or to one of its replies. */
export function WritingMenu({ note, reply }: { note: Note; reply?: Reply }) {
  const { replica, notes } = useEditor();
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const isAdmin = useRole(filmId) === 'admin';
  const isOwn = (reply ?? note).author.userId === useSession().user.id;
  const [showing, setShowing] = useState<'reword' | 'delete'>();
  if (!isOwn && !isAdmin) return null;

  const close = () => setShowing(undefined);
  const noun = reply ? 'reply' : 'note';
  const items: MenuItem[] = [
    ...(isOwn && !reply ? [{ label: 'Edit', icon: Pencil, onPress: () => setShowing('reword') }] : []),
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => setShowing('delete') },
  ];
  return (
    <>
      <MenuButton label={`Options for this ${noun}`} items={items} />
      {showing === 'reword' && <RewordDialog note={note} filmId={filmId} onClose={close} />}
      {showing === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete this ${noun}?`}
          message={
            reply
              ? 'It goes for everyone.'
              : 'It goes for everyone, with its replies. To keep it, resolve it instead.'
          }
          confirmLabel="Delete"
          onConfirm={() =>
            tryChange(reply ? notes.list.deleteReply(note.id, reply.id) : notes.list.delete(note.id))
          }
          onClose={close}
        />
      )}
    </>
  );
}
