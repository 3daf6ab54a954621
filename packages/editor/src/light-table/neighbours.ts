import { exposureAt, shotLength, type DrawingNode, type SequenceNode, type ShotContent } from '@pegbar/model';
import { layerSteps, stepsFingerprint, type DrawStep } from '@pegbar/render';

/** What a drawing shows. Drawings with equal fingerprints look the same. */
export interface Artwork {
  readonly steps: readonly DrawStep[];
  readonly fingerprint: string;
}

export interface Neighbour {
  /** In drawings that have something to show: -1 is the one before. */
  readonly offset: number;
  /** Its place in the sequence. */
  readonly index: number;
  readonly drawing: DrawingNode;
}

const artworks = new WeakMap<DrawingNode['layers'], Artwork>();

export function artworkOf({ layers }: DrawingNode): Artwork {
  let artwork = artworks.get(layers);
  if (!artwork) {
    const steps = layerSteps(layers);
    artworks.set(layers, (artwork = { steps, fingerprint: stepsFingerprint(steps) }));
  }
  return artwork;
}

/**
 * Up to `count` drawings to one side of a frame, nearest first, without hidden and empty ones. A loop wraps, as far
 * as the drawing at that frame. Past the end, the last drawing is the one before.
 */
export function neighboursAt(
  content: ShotContent,
  sequence: SequenceNode,
  frame: number,
  side: -1 | 1,
  count: number,
): Neighbour[] {
  const { drawings } = sequence;
  const exposure = exposureAt(sequence, frame, shotLength(content));
  const from = exposure?.index ?? drawings.length;
  const toEnd = side < 0 ? from : drawings.length - 1 - from;
  const furthest = exposure && sequence.loop ? drawings.length - 1 : toEnd;
  const found: Neighbour[] = [];
  for (let distance = 1; distance <= furthest && found.length < count; distance++) {
    const index = (from + side * distance + drawings.length) % drawings.length;
    const drawing = drawings[index]!;
    if (!drawing.hidden && artworkOf(drawing).steps.length > 0)
      found.push({ offset: side * (found.length + 1), index, drawing });
  }
  return found;
}

/** On a short loop a drawing lies on both sides. It counts once, on the nearer. */
export function nearestFirst(before: readonly Neighbour[], after: readonly Neighbour[]): Neighbour[] {
  const distanceOf = ({ offset }: Neighbour) => Math.abs(offset + 0.25);
  return [...before, ...after]
    .sort((one, other) => distanceOf(one) - distanceOf(other))
    .filter(({ index }, i, all) => all.findIndex((each) => each.index === index) === i);
}
