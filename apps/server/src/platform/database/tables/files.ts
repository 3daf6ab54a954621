export interface FileTables {
  /** A film's files. A row is the promise that the file is stored, and so that ops may name its key. */
  files: {
    key: string;
    filmId: string;
    sizeBytes: number;
    sha256: string;
    uploadedAt: string;
    /** When to look whether anything still names it. Null from a look that found so, until it is next let go. */
    collectAt: string | null;
    /** The scope that last let it go. */
    releasedBy: string | null;
  };
  /** Who names which file. Only a backup's row expires. */
  fileReferences: { scopeId: string; holderId: string; key: string; expiresAt: string | null };
  /** Files and folders that no record lists any more, on their way off the disk. */
  fileRemovals: {
    key: string;
    state: 'waiting' | 'claimed' | 'over';
    /** When the wait or the claim ends, or when a removal that is over is forgotten. */
    dueAt: string;
    /** New for each attempt. */
    claimId: string | null;
  };
  /** Films that were deleted, and whose records are still being cleared away. */
  discardedFilms: { filmId: string };
}
