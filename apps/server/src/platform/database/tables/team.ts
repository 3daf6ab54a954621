import type { Film, Invitation, Member } from '@pegbar/model';

export interface TeamTables {
  films: Film;
  members: Member;
  invitations: Invitation & {
    sentAt: string;
    /** With the installation's secret, this gives the link's token again, for an admin to copy. */
    linkSeed: string;
    linkHash: string;
    linkExpiresAt: string;
    /** When the link let a new account in, which it does once. */
    linkAdmittedAt: string | null;
  };
  /** `sealed` and `nextTryAt` are null once the mail server has refused the mail for good. */
  queuedMails: {
    id: string;
    recipient: string;
    topic: string | null;
    sealed: string | null;
    queuedAt: string;
    nextTryAt: string | null;
    expiresAt: string;
  };
}
