import type { Note, NoteAnchor, NoteInput, NotePatch } from '@pegbar/model';
import type { ServerApi } from '../server-api.ts';

export type NoteChange = { readonly noteId: string } & (
  | { readonly type: 'add'; readonly note: NoteAnchor & Pick<Note, 'text' | 'drawOver'> & NoteInput }
  | { readonly type: 'update'; readonly patch: NotePatch }
  | { readonly type: 'delete' }
  | { readonly type: 'reply'; readonly replyId: string; readonly text: string }
  | { readonly type: 'deleteReply'; readonly replyId: string }
);

/** A change that the server does not have yet. */
export interface WaitingChange {
  /** In the device's store. A shot's keys sort in the order of their making. */
  readonly key: string;
  readonly shotId: string;
  readonly change: NoteChange;
  readonly madeAt: string;
  /** Why the server would not take it. It then stays until its author discards it. */
  readonly refusal?: string | undefined;
}

export interface ShownNote extends Note {
  /** Some of it is only on this device. */
  readonly unsent?: Pick<WaitingChange, 'refusal'>;
}

/** What its author wrote or drew, and would lose with it. Undefined for the other changes. */
export function workIn(change: NoteChange): Pick<Note, 'text' | 'drawOver'> | undefined {
  if (change.type === 'add') return change.note;
  const text =
    change.type === 'reply' ? change.text : change.type === 'update' ? change.patch.text : undefined;
  return text ? { text, drawOver: null } : undefined;
}

/** Each may be sent twice. Gives the note as it then is, or undefined if it is gone. */
export async function sendChange(
  api: ServerApi,
  { shotId, change }: WaitingChange,
): Promise<Note | undefined> {
  const path = `/notes/${change.noteId}`;
  switch (change.type) {
    case 'add':
      return api.json<Note>('POST', `/shots/${shotId}/notes`, { ...change.note, id: change.noteId });
    case 'update':
      return api.json<Note>('PATCH', path, change.patch);
    case 'reply':
      return api.json<Note>('POST', `${path}/replies`, { id: change.replyId, text: change.text });
    case 'deleteReply':
      await api.json('DELETE', `${path}/replies/${change.replyId}`);
      return api.json<Note>('GET', path);
    case 'delete':
      return api.json<undefined>('DELETE', path);
  }
}

function changed(note: Note | undefined, { change, shotId, madeAt }: WaitingChange, userId: string) {
  const own = { author: { userId, name: null }, createdAt: madeAt };
  switch (change.type) {
    case 'add':
      return (
        note ?? {
          ...change.note,
          ...own,
          id: change.noteId,
          shotId,
          versionId: null,
          resolved: false,
          replies: [],
        }
      );
    case 'update': {
      const { text, resolved } = change.patch;
      return note && { ...note, text: text ?? note.text, resolved: resolved ?? note.resolved };
    }
    case 'reply':
      if (!note || note.replies.some(({ id }) => id === change.replyId)) return note;
      return { ...note, replies: [...note.replies, { ...own, id: change.replyId, text: change.text }] };
    case 'deleteReply':
      return note && { ...note, replies: note.replies.filter(({ id }) => id !== change.replyId) };
    case 'delete':
      return undefined;
  }
}

/** What a device shows: the server's notes, with its own waiting changes laid over them. */
export function withWaiting(notes: readonly Note[], waiting: readonly WaitingChange[], userId: string) {
  const byId = new Map<string, ShownNote>(notes.map((note) => [note.id, note]));
  for (const each of waiting) {
    const before = byId.get(each.change.noteId);
    const note = changed(before, each, userId);
    if (note) byId.set(note.id, { ...note, unsent: { refusal: before?.unsent?.refusal ?? each.refusal } });
    else byId.delete(each.change.noteId);
  }
  return [...byId.values()];
}
