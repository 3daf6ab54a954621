import type { ShotChanges, Version } from '@pegbar/model';

/** `authorIds` are JSON lists of user ids, which outlast the accounts. */
export interface VersionTables {
  versions: Omit<Version, 'authors'> & {
    authorIds: string;
    /** The outbox whose late work it was kept before. */
    lateOutboxId: string | null;
  };
  /** A record as a version had it, if it changed before the next version was kept. Null if it did not exist yet. */
  versionRecords: { versionId: string; kind: keyof ShotChanges; recordId: string; record: string | null };
  /** The changes to a shot's content since its newest version. */
  shotWork: {
    shotId: string;
    authorIds: string;
    /** Null while there are none. The fields below still tell of the last change. */
    startedAt: string | null;
    changedAt: string;
    revision: number;
    outboxId: string | null;
    posterFrame: number;
  };
}
