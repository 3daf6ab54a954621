import { frameOf, type Outlet } from './outlet.ts';

/** A write costs far more than its bytes do, so a busy room gathers messages for this long. A quiet one does not wait. */
const GATHER_MS = 8;
/** With this few sockets, there is too little to save. */
const FEW_OUTLETS = 3;

interface Pending {
  readonly frame: Buffer;
  /** The peer that sent it, and needs no copy. */
  readonly author: string | undefined;
  readonly mayBeDropped: boolean;
}

const joined = (pending: readonly Pending[]) =>
  pending.length === 1 ? pending[0]!.frame : Buffer.concat(pending.map(({ frame }) => frame));

/** Sends messages to the sockets of one room, in order: framed once, and several to a write. */
export class Broadcast {
  /** By peer id. */
  readonly outlets = new Map<string, Outlet>();

  #pending: Pending[] = [];
  #sentAtMs = -Infinity;

  send(text: string, author?: string, mayBeDropped = false): void {
    if (this.outlets.size === 0) return;
    if (this.#pending.push({ frame: frameOf(text), author, mayBeDropped }) > 1) return;
    const waitMs = this.#sentAtMs + GATHER_MS - performance.now();
    if (waitMs > 0 && this.outlets.size > FEW_OUTLETS) setTimeout(this.#flush, waitMs);
    else setImmediate(this.#flush);
  }

  readonly #flush = (): void => {
    const pending = this.#pending;
    this.#pending = [];
    this.#sentAtMs = performance.now();
    const all = joined(pending);
    const authors = new Set(pending.map(({ author }) => author));
    for (const [peerId, outlet] of this.outlets) {
      const { isSlow } = outlet;
      const isWanted = ({ author, mayBeDropped }: Pending) => author !== peerId && !(isSlow && mayBeDropped);
      outlet.write(isSlow || authors.has(peerId) ? joined(pending.filter(isWanted)) : all);
    }
  };
}
