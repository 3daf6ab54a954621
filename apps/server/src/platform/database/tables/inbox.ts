import type { InboxEntry } from '@pegbar/model';

export interface InboxTables {
  inboxEntries: Omit<InboxEntry, 'filmId' | 'filmTitle' | 'shotName' | 'actorName'> & {
    userId: string;
    /** When it is due to be mailed. Null once it has been, or has been read. */
    mailAt: string | null;
  };
  inboxMailOptOuts: { userId: string };
}
