import type { Bus } from '../../platform/bus.ts';
import { Room } from './room.ts';

/** The rooms that this process's sockets are in. */
export class Rooms {
  readonly #bus: Bus;
  readonly #open = new Map<string, { readonly room: Room; holders: number }>();

  constructor(bus: Bus) {
    this.#bus = bus;
  }

  hold(topic: string): { readonly room: Room; readonly release: () => void } {
    const slot = this.#open.get(topic) ?? { room: new Room(this.#bus, topic), holders: 0 };
    this.#open.set(topic, slot);
    slot.holders++;
    const release = () => {
      if (--slot.holders > 0) return;
      this.#open.delete(topic);
      slot.room.close();
    };
    return { room: slot.room, release };
  }

  sweep(): void {
    for (const { room } of this.#open.values()) room.sweep();
  }
}
