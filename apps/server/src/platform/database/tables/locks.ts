import type { LayerPlace, ShotLock } from '@pegbar/model';

export interface LockTables {
  /** A row outlives its lock: nobody holds it from `expiresAt` on. */
  shotLocks: ShotLock & {
    deviceId: string | null;
    expiresAt: string;
    /** When the holder last changed something, or had work waiting. */
    activeAt: string;
    /** Draw together lasts while anyone in the shot renews it, so it passes to the next holder. */
    togetherUntil: string | null;
    askerId: string | null;
  };
  /** The layer may be so new that only its painter's device has it. */
  layerClaims: LayerPlace & { shotId: string; userId: string; peerId: string; expiresAt: string };
}
