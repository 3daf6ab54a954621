import {
  celOf,
  exposureAt,
  shotLength,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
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

const isBlank = (drawing: DrawingNode) => drawing.hidden || artworkOf(drawing).steps.length === 0;

/** For the blank drawings that have been passed over, the index at which their run ends, by side. */
const runEnds = new WeakMap<readonly DrawingNode[], Record<-1 | 1, Map<number, number>>>();

/** The first index from `start` on that has something to show. Without one, that just outside the list. */
function firstShown(drawings: readonly DrawingNode[], start: number, side: -1 | 1): number {
  const ends = runEnds.get(drawings) ?? { [-1]: new Map<number, number>(), 1: new Map<number, number>() };
  runEnds.set(drawings, ends);
  let index = start;
  while (drawings[index] && !ends[side].has(index) && isBlank(drawings[index]!)) index += side;
  const end = ends[side].get(index) ?? index;
  for (let passed = start; passed !== index; passed += side) ends[side].set(passed, end);
  return end;
}

/**
 * Up to `count` drawings to one side of a frame, nearest first, without hidden and empty ones, or repeats of the
 * drawing at that frame. A loop wraps, as far as that drawing. Past the end, the last drawing is the one before.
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
  for (let distance = 1; distance <= furthest && found.length < count;) {
    const index = (from + side * distance + drawings.length) % drawings.length;
    const blanks = Math.abs(firstShown(drawings, index, side) - index);
    const isOwn = exposure && celOf(drawings[index]!) === celOf(exposure.drawing);
    if (blanks === 0 && !isOwn)
      found.push({ offset: side * (found.length + 1), index, drawing: drawings[index]! });
    distance += blanks || 1;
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
