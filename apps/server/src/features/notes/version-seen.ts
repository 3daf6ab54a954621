import type { Queries } from '../../platform/database/database.ts';
import type { ShotRow } from '../shots/shot-rows.ts';
import { keepVersion, workOn } from '../versions/keep-version.ts';
import { versionsOfShot } from '../versions/version-rows.ts';

/**
 * The id of the version that holds the shot as it was when it last changed at `seenAt`: the newest one whose work
 * had begun by then. If that work is in no version yet, one is kept.
 */
export async function versionSeen(db: Queries, shot: ShotRow, seenAt: string, at: string): Promise<string> {
  const versions = await versionsOfShot(db, shot.id).execute();
  const seen = versions.find(({ startedAt }) => startedAt <= seenAt) ?? versions.at(-1);
  const workSince = (await workOn(db, shot.id))?.startedAt;
  const isCutSince = seenAt >= shot.updatedAt && seen?.cutFrames !== shot.cutFrames;
  if (seen && !isCutSince && !(workSince && workSince <= seenAt)) return seen.id;
  return (await keepVersion(db, shot, { reason: 'note', keptAt: at })).id;
}
