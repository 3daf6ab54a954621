import type { Peer } from '@pegbar/model';

/** One for each person but oneself, in the order of their coming. Of someone's several devices, the last stands for them. */
export function otherPeople<Each extends Peer>(peers: Iterable<Each>, ownUserId: string | undefined): Each[] {
  const byUser = new Map<string, Each>();
  for (const peer of peers) if (peer.userId !== ownUserId) byUser.set(peer.userId, peer);
  return [...byUser.values()];
}
