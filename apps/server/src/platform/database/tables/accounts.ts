import type { Provider, User } from '@pegbar/model';

export interface AccountTables {
  users: User;
  signInMails: {
    linkHash: string;
    /** Null once a newer mail has replaced the code. */
    codeHash: string | null;
    email: string;
    wrongTries: number;
    /** Of the link that lets this address make an account, if it came with a good one. */
    invitationHash: string | null;
    askedFrom: 'app' | 'browser';
    expiresAt: string;
  };
  wrongCodes: { email: string; triedAt: string };
  sessions: { id: string; userId: string; expiresAt: string };
  identities: { provider: Provider; subject: string; userId: string };
  /** A grant with no user belonged to a deleted account, and waits to be revoked. */
  appleGrants: { subject: string; clientId: string; refreshToken: string; userId: string | null };
  tickets: { hash: string; purpose: Provider | 'first account'; expiresAt: string };
  allowances: { key: string; spent: number; endsAt: string };
}
