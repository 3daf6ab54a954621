import { LOCK_LIFE_MS, type LockInput } from '@pegbar/model';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { dropClaimsIn } from '../claims/claim-rows.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { roleIn } from '../team/members.ts';
import { keepVersionIfChanged } from '../versions/keep-version.ts';
import { currentLock, findLockRow, lockedOut, writeLock, type LockRow } from './lock-rows.ts';

/** A holder who has done nothing for this long, with nothing unsent, is not asked. */
const IDLE_MS = 5 * MINUTE_MS;

interface Visit {
  readonly shotId: string;
  readonly userId: string;
  readonly nowMs: number;
}

/** What one person can do with one shot's lock, in one write. */
export async function lockDesk(db: Queries, { shotId, userId, nowMs }: Visit) {
  const [now, expiresAt] = [timestamp(nowMs), timestamp(nowMs + LOCK_LIFE_MS)];
  const shot = await requireShot(db, shotId);
  const last = await findLockRow(db, shotId);
  const held = last && last.expiresAt > now ? last : undefined;
  const isTogether = (last?.togetherUntil ?? now) > now;

  const write = (row: LockRow) => writeLock(db, row, now);
  const isIdle = ({ activeAt }: LockRow) => activeAt <= timestamp(nowMs - IDLE_MS);

  async function giveTo(holderId: string, deviceId: string | null = null): Promise<void> {
    await keepVersionIfChanged(db, shot, { at: now });
    const togetherUntil = isTogether ? expiresAt : null;
    const times = { acquiredAt: now, activeAt: now, expiresAt, togetherUntil };
    await write({ shotId, userId: holderId, deviceId, askerId: null, ...times });
  }

  async function requireHolder(): Promise<LockRow> {
    if (held?.userId === userId) return held;
    if (held) throw lockedOut((await currentLock(db, shotId, now))!);
    throw new HttpProblem(409, 'Nobody is editing this shot. Take its lock first.');
  }

  async function renew(own: LockRow, { deviceId, heartbeat, busy }: LockInput): Promise<void> {
    const isOtherDevice = own.deviceId !== null && own.deviceId !== deviceId;
    if (heartbeat && isOtherDevice) return;
    const row = {
      ...own,
      deviceId: deviceId ?? own.deviceId,
      expiresAt,
      activeAt: heartbeat && !busy ? own.activeAt : now,
      togetherUntil: own.togetherUntil && expiresAt,
    };
    await (row.askerId !== null && isIdle(row) ? giveTo(row.askerId) : write(row));
  }

  return {
    async take(input: LockInput): Promise<void> {
      if (!held) return giveTo(userId, input.deviceId);
      if (held.userId === userId) return renew(held, input);
      if (input.takeOver) {
        if ((await roleIn(db, shot.filmId, userId)) === 'admin') return giveTo(userId, input.deviceId);
        throw new HttpProblem(403, "Only the film's admins can take over. Ask to edit instead.");
      }
      if (isTogether) return write({ ...held, togetherUntil: expiresAt });
      await requireHolder();
    },

    /** A device's late goodbye does not free the lock that another of the person's devices has taken since. */
    async release(deviceId: string | undefined): Promise<void> {
      if (held?.askerId === userId) return write({ ...held, askerId: null });
      if (held?.userId !== userId || (deviceId && held.deviceId && deviceId !== held.deviceId)) return;
      if (held.askerId !== null) return giveTo(held.askerId);
      await keepVersionIfChanged(db, shot, { at: now });
      await write({ ...held, expiresAt: now });
    },

    async setTogether(together: boolean): Promise<void> {
      const own = await requireHolder();
      if (!together) await dropClaimsIn(db, shotId);
      const togetherUntil = together ? expiresAt : null;
      await write({ ...own, expiresAt, activeAt: now, togetherUntil, ...(together && { askerId: null }) });
    },

    async ask(): Promise<void> {
      if (held?.userId === userId || (held && isTogether)) return;
      if (!held || isIdle(held)) return giveTo(userId);
      const other = (await currentLock(db, shotId, now))?.asker;
      if (other && other.userId !== userId) {
        throw new HttpProblem(409, `${other.name} has already asked to edit this shot.`);
      }
      await write({ ...held, askerId: userId });
    },

    async answer(handOver: boolean): Promise<void> {
      const own = await requireHolder();
      if (own.askerId === null) throw new HttpProblem(409, 'Nobody is asking to edit this shot.');
      await (handOver ? giveTo(own.askerId) : write({ ...own, askerId: null, activeAt: now }));
    },
  };
}
