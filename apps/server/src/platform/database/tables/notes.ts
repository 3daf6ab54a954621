import type { NoteAnchor } from '@pegbar/model';

interface Writing {
  id: string;
  /** Rises in the order of arrival, within a shot or a note. */
  number: number;
  /** It outlives the account. Null for what came in a file, which gives only a name. */
  authorId: string | null;
  importedAuthor: string | null;
  text: string;
  createdAt: string;
}

export interface NoteTables {
  /** The anchor's ids are no foreign keys, since a deleted drawing can come back. `drawOver` is the model's JSON. */
  notes: Writing &
    NoteAnchor & {
      shotId: string;
      drawOver: string | null;
      versionId: string | null;
      resolvedAt: string | null;
    };
  noteReplies: Writing & { noteId: string };
  /** The ids of deleted notes and replies, so that a device which sends one again does not bring it back. */
  deletedNotes: { shotId: string; id: string };
}
