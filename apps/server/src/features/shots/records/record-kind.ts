import { positionSchema, type Op, type Ordered, type Place, type ShotContent } from '@pegbar/model';
import { z } from 'zod';

/** A shot as one transaction read it. */
export interface LoadedShot {
  readonly id: string;
  readonly content: ShotContent;
}

/** How the routes of sequences, drawings or layers read the shot's tree, and which ops their changes are. */
export interface RecordKind<Found, Input, Patch> {
  readonly noun: 'sequence' | 'drawing' | 'layer';
  readonly parent: 'shot' | 'sequence' | 'drawing';
  /** Completes "A shot's sequences, …". */
  readonly listOrder: string;
  readonly recordSchema: z.ZodObject;
  readonly inputSchema: z.ZodType<Input>;
  readonly patchSchema: z.ZodType<Patch>;

  /** The record with its surroundings. */
  find(content: ShotContent, id: string): Found | undefined;
  show(shot: LoadedShot, found: Found): object;
  list(shot: LoadedShot, parentId: string): object[];
  create(content: ShotContent, parentId: string, id: string, input: Input): Op;
  update(content: ShotContent, found: Found, patch: Patch): Op[];
  remove(found: Found): Op;
}

export const revisionSchema = z.int().min(0).describe("The shot's revision.");

/** Of every new record and every update. */
export const placing = {
  position: positionSchema.optional().describe('Among its siblings, from 0. Past the end means last.'),
  revision: revisionSchema.optional(),
};

/** The place that gives a record this position among `others`; the last, without one. */
export function placeAt(others: readonly Ordered[], position = Infinity): Place {
  return { after: others[Math.min(position, others.length) - 1]?.id ?? null };
}
