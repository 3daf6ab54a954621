import { lastOfTheirCels } from '../cels.ts';
import {
  findDrawing,
  findSequence,
  type DrawingLocation,
  type DrawingNode,
  type LayerNode,
  type SequenceNode,
  type ShotContent,
} from '../content.ts';
import { layerTreeFlaw } from '../layer-tree.ts';
import { LIMITS } from '../limits.ts';
import { NO_PICTURE, pictureOf, samePicture } from '../picture.ts';
import type { Op, SeenPictures } from './op.ts';
import { Refusal } from './refusal.ts';

/** What each step gives back. A step that cannot apply throws a `Refusal`. */
export interface Outcome {
  readonly content: ShotContent;
  readonly inverse: Op;
}

export function requireSequence(content: ShotContent, sequenceId: string): SequenceNode {
  const sequence = findSequence(content, sequenceId);
  if (!sequence) throw new Refusal('missing', 'That sequence is not in the shot.');
  return sequence;
}

export function requireDrawing(content: ShotContent, drawingId: string): DrawingLocation {
  const location = findDrawing(content, drawingId);
  if (!location) throw new Refusal('missing', 'That drawing is not in the shot.');
  return location;
}

export function requireWithin(limit: number, count: number, holder: string, things: string): void {
  if (count > limit) throw new Refusal('limit', `A ${holder} holds at most ${limit} ${things}.`);
}

/** Rescued work counts towards no limit, so whatever holds it can still be deleted and brought back. */
export function requireRoomFor(layers: readonly Pick<LayerNode, 'conflictOf'>[]): void {
  const count = layers.filter(({ conflictOf }) => conflictOf === null).length;
  requireWithin(LIMITS.layersInDrawing, count, 'drawing', 'layers');
}

export function isIdInUse(content: ShotContent, ids: ReadonlySet<string>): boolean {
  const isNamed = ({ id }: { id: string }) => ids.has(id);
  return (
    content.soundClips.some(isNamed) ||
    content.sequences.some(
      (sequence) =>
        isNamed(sequence) ||
        sequence.drawings.some((drawing) => isNamed(drawing) || drawing.layers.some(isNamed)),
    )
  );
}

export function requireNewIds(content: ShotContent, ids: readonly string[]): void {
  const distinct = new Set(ids);
  if (distinct.size < ids.length || isIdInUse(content, distinct)) {
    throw new Refusal('invalid', 'That id is already in use.');
  }
}

export function requireSoundTree(layers: readonly LayerNode[]): void {
  const flaw = layerTreeFlaw(layers);
  if (flaw) throw new Refusal('invalid', flaw);
}

/** The `saw` of an op that deletes these layers. */
export function picturesSeenIn(layers: readonly LayerNode[]): SeenPictures {
  const painted = layers.filter(({ bitmapKey }) => bitmapKey !== null);
  return Object.fromEntries(painted.map((layer) => [layer.id, pictureOf(layer)]));
}

/** The layers that deleting these drawings would take out of the shot. Those of a cel that others show stay. */
export function layersLeavingWith({ sequences }: ShotContent, drawings: readonly DrawingNode[]): LayerNode[] {
  return lastOfTheirCels(sequences, drawings).flatMap(({ layers }) => layers);
}

/** The `saw` of an op that deletes these drawings. Whoever deletes a repeat has not given up its artwork. */
export function picturesLeavingWith(content: ShotContent, drawings: readonly DrawingNode[]): SeenPictures {
  return picturesSeenIn(layersLeavingWith(content, drawings));
}

/** Keeps a delete from taking pixels that its author never saw. */
export function requireSeen(layers: readonly LayerNode[], saw: SeenPictures): void {
  if (layers.some((layer) => layer.bitmapKey !== null && !samePicture(layer, saw[layer.id] ?? NO_PICTURE))) {
    throw new Refusal('repainted', 'Someone has painted on it since.');
  }
}

/** Sets some fields of a record, and gives the values that they had. */
export function updated<Node extends object, Settings extends Partial<Node>>(node: Node, set: Settings) {
  const given = Object.entries(set).filter(([, value]) => value !== undefined);
  const before = given.map(([field]) => [field, node[field as keyof Node]]);
  return {
    node: { ...node, ...Object.fromEntries(given) } as Node,
    previous: Object.fromEntries(before) as Settings,
  };
}
