import type { OpBatch, ShotContent } from '@pegbar/model';

// What the writers asked of the server, and what it acknowledged. Moments are counts, so no two are the same.

let moments = 0;
export const moment = () => ++moments;

/** When a change was first sent, and when it was acknowledged. */
export interface Change {
  sentAt: number;
  ackedAt: number;
}
export const unsent = (): Change => ({ sentAt: Infinity, ackedAt: Infinity });

/** Data that was fixed in this period must hold all that was acknowledged before it, and nothing sent after it. */
export interface Period {
  readonly from: number;
  readonly to: number;
}
export const now = (): Period => ({ from: moment(), to: moment() });
export const mustHold = ({ ackedAt }: Change, { from }: Period) => ackedAt < from;
export const mayHold = ({ sentAt }: Change, { to }: Period) => sentAt < to;

/** A shot after one more batch. Its content is worked out here, and never read from the server. */
export interface ShotState extends Change {
  readonly content: ShotContent;
  readonly revision: number;
  readonly applied: number;
  readonly batch?: OpBatch;
}

export interface LedgerShot {
  readonly id: string;
  readonly outboxId: string;
  /** The first is its creation. */
  readonly states: ShotState[];
  readonly versions: (Change & { readonly id: string; readonly content: ShotContent })[];
  readonly deletion: Change;
}

export interface LedgerFilm {
  readonly id: string;
  readonly creation: Change;
  readonly deletion: Change;
  readonly shots: LedgerShot[];
  readonly pngs: Map<string, Buffer>;
}

export interface LedgerTip {
  readonly key: string;
  readonly png: Buffer;
  readonly creation: Change;
  readonly deletion: Change;
}

export class Ledger {
  readonly films: LedgerFilm[] = [];
  readonly tips: LedgerTip[] = [];
  /** The films that were written to since they were last verified. */
  readonly touched = new Set<LedgerFilm>();
  /** By kind. */
  readonly acknowledged: Record<string, number> = {};
}
