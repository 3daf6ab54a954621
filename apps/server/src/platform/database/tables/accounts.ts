import type { User } from '@pegbar/model';

export interface AccountTables {
  users: User;
  signInMails: {
    linkHash: string;
    /** Null once a newer mail has replaced the code. */
    codeHash: string | null;
    email: string;
    wrongTries: number;
    expiresAt: string;
  };
  wrongCodes: { email: string; triedAt: string };
  allowances: { key: string; spent: number; endsAt: string };
}
