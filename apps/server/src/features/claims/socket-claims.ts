import type { ClaimRequest } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import { announceClaims } from '../live/announce.ts';
import type { Visit } from '../live/visit.ts';
import { findLockRow } from '../locks/lock-rows.ts';
import { listClaims, setClaims } from './claim-rows.ts';

/** Takes a socket's requests for layers, and gives its layers up when it closes. */
export function followClaims({ services, connection, admission, id: shotId, peerId }: Visit) {
  const { database, clock } = services;
  const userId = admission.user.id;
  /** Each request replaces the last, so a socket has at most one write under way, however fast it sends. */
  let next: ClaimRequest | undefined;
  let isWriting = false;
  let hasClaimed = false;

  function write({ serial, layers }: ClaimRequest): Promise<void> {
    return database.write(async (db) => {
      const nowMs = clock();
      // Draw together outlasts a holder who has left, while the lock passes to one of the others.
      const isTogether = ((await findLockRow(db, shotId))?.togetherUntil ?? '') > timestamp(nowMs);
      await setClaims(db, { shotId, userId, peerId }, isTogether ? layers : [], nowMs);
      announceClaims(db, shotId, await listClaims(db, shotId, timestamp(nowMs)), { peerId, serial });
    });
  }

  async function request(wanted: ClaimRequest): Promise<void> {
    next = wanted;
    hasClaimed ||= wanted.layers.length > 0;
    if (isWriting) return;
    isWriting = true;
    while (next) {
      const taken = next;
      next = undefined;
      // A device that gets no answer paints anyway, and a claim that cannot be removed runs out.
      await write(taken).catch(() => undefined);
    }
    isWriting = false;
  }

  connection.onClose(() => void (hasClaimed && request({ type: 'claim', serial: 0, layers: [] })));
  return (wanted: ClaimRequest) => void request(wanted);
}
