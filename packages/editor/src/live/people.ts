import type { Peer, ShotPresence } from '@pegbar/model';
import { otherPeople } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';

interface PeopleState {
  /** Every other socket in the shot, by peer id, with those of this person's other devices. */
  readonly peers: ReadonlyMap<string, ShotPresence>;
  /** One for each other person. */
  readonly others: readonly ShotPresence[];
}

/** Who else is in the shot. While the socket is down, nobody is. */
export class People {
  readonly state = createStore<PeopleState>(() => ({ peers: new Map(), others: [] }));

  #self: Peer | undefined;

  get peers(): PeopleState['peers'] {
    return this.state.getState().peers;
  }

  startAfresh(self: Peer | undefined): void {
    this.#self = self;
    this.#show(new Map());
  }

  /** Says whether the peer has just come. */
  see(presence: ShotPresence): boolean {
    if (presence.peerId === this.#self?.peerId) return false;
    const isNew = !this.peers.has(presence.peerId);
    this.#show(new Map(this.peers).set(presence.peerId, presence));
    return isNew;
  }

  forget(peerId: string): void {
    const peers = new Map(this.peers);
    if (peers.delete(peerId)) this.#show(peers);
  }

  #show(peers: PeopleState['peers']): void {
    this.state.setState({ peers, others: otherPeople(peers.values(), this.#self?.userId) });
  }
}
