import { nameFromText, newLayer } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { HeldSequence, Hold } from '../holds/index.ts';
import { celsOf } from './cel-names.ts';
import type { Track } from './read-timesheet.ts';

/** A cel without a picture keeps its timing, as an empty drawing with the cel's name, ready to draw on. */
export function heldTrack(track: Track, layersOf: (cel: string) => Hold['layers']): HeldSequence {
  const empty = (cel: string) => [newLayer({ id: randomUUID(), name: nameFromText(`Cel ${cel}`)! })];
  const layers = new Map(celsOf(track).map((cel) => [cel, layersOf(cel) ?? empty(cel)]));
  const holds = track.exposures.map(({ cel, frames }) => ({ layers: layers.get(cel ?? ''), cel, frames }));
  return { name: track.name, holds };
}
