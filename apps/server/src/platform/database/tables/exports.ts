import type { ExportJob } from '@pegbar/model';

export interface ExportTables {
  /** A row goes with its owner's membership of the film. */
  exports: Omit<ExportJob, 'request' | 'status' | 'progress' | 'losses'> & {
    userId: string;
    /** JSON, as `losses` is. */
    request: string;
    losses: string;
    /** Nobody is shown an export whose sources are still being copied. */
    status: ExportJob['status'] | 'copying';
    frames: number;
    percent: number;
    /** New for each attempt. It names the folder of the work, and then of the result. */
    claimId: string | null;
    claimedUntil: string | null;
    attempts: number;
  };
  /**
   * The film and each shot as they were when an export was asked for. Each holds references to its files, so it
   * outlives its export's row until upkeep has let those go.
   */
  exportSources: { exportId: string; sourceId: string; record: string };
}
