import type { FilmPresence, ShotPresence } from '@pegbar/model';
import type { Bus } from '../../platform/bus.ts';
import { Broadcast } from './broadcast.ts';
import type { Outlet } from './outlet.ts';
import type { RoomMessage } from './topics.ts';

/** A process repeats its people at each sweep. Those of one that has died are forgotten after this many. */
const SWEEPS_UNHEARD = 3;

export interface Viewer {
  readonly peerId: string;
  readonly outlet: Outlet;
  /** Is told of what the server announces, but not of presence and strokes. */
  readonly hear?: (message: RoomMessage) => void;
}

/** This process's view of a film or a shot. All that it knows it has heard on the bus, its own people too. */
export class Room {
  readonly close: () => void;

  readonly #publishText: (text: string) => void;
  readonly #broadcast = new Broadcast();
  readonly #viewers = new Set<Viewer>();
  /** Presence messages by peer id: of everyone, and of those whose sockets this process holds. */
  readonly #everyone = new Map<string, { readonly text: string; sweepsUnheard: number }>();
  readonly #own = new Map<string, string>();
  /** The message being published. In one process it comes straight back, and need not be parsed. */
  #publishing: { readonly text: string; readonly message: RoomMessage } | undefined;

  constructor(bus: Bus, topic: string) {
    this.#publishText = (text) => bus.publish(topic, text);
    this.close = bus.subscribe(topic, (text) => this.#receive(text));
    this.publish({ type: 'rollCall' });
  }

  get presences(): string[] {
    return Array.from(this.#everyone.values(), ({ text }) => text);
  }

  publish(message: RoomMessage): void {
    const text = JSON.stringify(message);
    this.#publishing = { text, message };
    this.#publishText(text);
    this.#publishing = undefined;
  }

  /** Returns the function that removes it. */
  addViewer(viewer: Viewer): () => void {
    this.#viewers.add(viewer);
    this.#broadcast.outlets.set(viewer.peerId, viewer.outlet);
    return () => {
      this.#viewers.delete(viewer);
      this.#broadcast.outlets.delete(viewer.peerId);
    };
  }

  appear(presence: ShotPresence | FilmPresence): void {
    const text = JSON.stringify(presence);
    this.#own.set(presence.peerId, text);
    this.#publishText(text);
  }

  vanish(peerId: string): void {
    if (this.#own.delete(peerId)) this.publish({ type: 'left', peerId });
  }

  sweep(): void {
    for (const [peerId, entry] of this.#everyone) {
      if (++entry.sweepsUnheard > SWEEPS_UNHEARD) this.#receive(JSON.stringify({ type: 'left', peerId }));
    }
    this.#repeatOwn();
  }

  #repeatOwn(): void {
    for (const text of this.#own.values()) this.#publishText(text);
  }

  #receive(text: string): void {
    const message =
      this.#publishing?.text === text ? this.#publishing.message : (JSON.parse(text) as RoomMessage);
    switch (message.type) {
      case 'rollCall':
        return this.#repeatOwn();
      case 'presence': {
        const isNews = this.#everyone.get(message.peerId)?.text !== text;
        this.#everyone.set(message.peerId, { text, sweepsUnheard: 0 });
        return isNews ? this.#broadcast.send(text) : undefined;
      }
      case 'left':
        return this.#everyone.delete(message.peerId) ? this.#broadcast.send(text) : undefined;
      case 'strokeBegin':
      case 'strokeSamples':
      case 'strokeShape':
        return this.#broadcast.send(text, message.peerId, true);
      default:
        if ('peerId' in message) return this.#broadcast.send(text, message.peerId);
        for (const { hear } of this.#viewers) hear?.(message);
        if (message.type !== 'deleted') this.#broadcast.send(text);
    }
  }
}
