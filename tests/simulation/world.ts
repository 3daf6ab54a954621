import type { Random } from '@pegbar/model/testing';
import type { Ledger } from './ledger.ts';
import type { SimulatedServer } from './simulated-server.ts';
import type { Timeline } from './timeline.ts';

/** How often each kind of thing happened. */
export type Tally = Record<string, number>;

/** What the devices of one seed share. */
export interface World {
  readonly random: Random;
  readonly timeline: Timeline;
  readonly server: SimulatedServer;
  readonly ledger: Ledger;
  readonly shotId: string;
  /** The chance that a request or a push goes wrong. It falls to 0 once the edits end. */
  faultChance: number;
  /** Counts it, and adds it to the seed's story. */
  note(what: string, detail?: string): void;
  fail(problem: string): void;
}
