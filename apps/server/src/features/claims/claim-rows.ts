import { CLAIM_LIFE_MS, type Claim, type LayerPlace } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';

interface Claimant {
  readonly shotId: string;
  readonly userId: string;
  readonly peerId: string;
}

export function listClaims(db: Queries, shotId: string, now: string): Promise<Claim[]> {
  return db
    .selectFrom('layerClaims')
    .innerJoin('users', 'users.id', 'userId')
    .select(['drawingId', 'layerId', 'userId', 'displayName as name'])
    .where('shotId', '=', shotId)
    .where('expiresAt', '>', now)
    .orderBy('layerId')
    .execute();
}

/** Replaces a socket's claims with those of the layers that no other person holds. Writes are in turn, so one wins. */
export async function setClaims(
  db: Queries,
  claimant: Claimant,
  layers: readonly LayerPlace[],
  nowMs: number,
): Promise<void> {
  const { shotId, userId, peerId } = claimant;
  await db
    .deleteFrom('layerClaims')
    .where('shotId', '=', shotId)
    .where((where) => where('peerId', '=', peerId).or('expiresAt', '<=', timestamp(nowMs)))
    .execute();
  const expiresAt = timestamp(nowMs + CLAIM_LIFE_MS);
  for (const { drawingId, layerId } of layers) {
    await db
      .insertInto('layerClaims')
      .values({ shotId, userId, peerId, drawingId, layerId, expiresAt })
      .onConflict((conflict) =>
        conflict
          .columns(['shotId', 'layerId'])
          .doUpdateSet({ peerId, expiresAt })
          .where('layerClaims.userId', '=', userId),
      )
      .execute();
  }
}

export async function dropClaimsIn(db: Queries, shotId: string): Promise<void> {
  await db.deleteFrom('layerClaims').where('shotId', '=', shotId).execute();
}
