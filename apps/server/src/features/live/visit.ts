import type { FromShot } from '@pegbar/model';
import type { Services } from '../../services.ts';
import type { Admission } from './admission.ts';
import type { CatchUp } from './catch-up.ts';
import type { Connection } from './connection.ts';
import { frameOf } from './outlet.ts';
import type { Room } from './room.ts';

/** An admitted socket, on its way into a film or a shot. */
export interface Visit {
  readonly services: Services;
  readonly connection: Connection;
  readonly admission: Admission;
  /** The film's or the shot's. */
  readonly id: string;
  readonly peerId: string;
  /** The room is held until the socket closes. */
  readonly roomOf: (topic: string) => Room;
  readonly catchUp: CatchUp;
}

export const PONG = frameOf(JSON.stringify({ type: 'pong' } satisfies FromShot));
