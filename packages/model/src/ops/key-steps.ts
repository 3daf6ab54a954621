import { findSequence, withCamera, withSequence, type ShotContent } from '../content.ts';
import { LIMITS } from '../limits.ts';
import { motionOf, NO_MOTION, withMotion, type Key } from '../records/motion.ts';
import { requireSequence, requireWithin, updated, type Outcome } from './checks.ts';
import type { StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

/** A sequence's id, or null for the camera. */
export type Track = string | null;

export function keysOf(content: ShotContent, track: Track): readonly Key[] {
  return (track === null ? content.camera : findSequence(content, track)?.keys) ?? NO_MOTION.keys;
}

export function keyAt(content: ShotContent, track: Track, frame: number): Key | undefined {
  return keysOf(content, track).find((key) => key.frame === frame);
}

function requireKey(content: ShotContent, track: Track, frame: number): Key {
  const key = keyAt(content, track, frame);
  if (!key) throw new Refusal('missing', `There is no key at frame ${frame}.`);
  return key;
}

function swapped(content: ShotContent, track: Track, old: Key | undefined, key?: Key): ShotContent {
  const others = keysOf(content, track).filter((each) => each !== old);
  const keys = key ? [...others, key].sort((a, b) => a.frame - b.frame) : others;
  requireWithin(LIMITS.keysInTrack, keys.length, track === null ? 'camera' : 'sequence', 'keys');
  if (track === null) return withCamera(content, keys);
  return withSequence(content, withMotion(requireSequence(content, track), { keys }));
}

export function setKey(content: ShotContent, step: StepOf<'setKey'>): Outcome {
  const { sequenceId, key } = step;
  const old = keyAt(content, sequenceId, key.frame);
  return {
    content: swapped(content, sequenceId, old, key),
    inverse: old ? { ...step, key: old } : { type: 'deleteKey', sequenceId, frame: key.frame },
  };
}

export function updateKey(content: ShotContent, step: StepOf<'updateKey'>): Outcome {
  const old = requireKey(content, step.sequenceId, step.frame);
  const { node: key, previous } = updated(old, step.set);
  if (key.frame !== old.frame && keyAt(content, step.sequenceId, key.frame)) {
    throw new Refusal('invalid', `There is a key at frame ${key.frame} already.`);
  }
  return {
    content: swapped(content, step.sequenceId, old, key),
    inverse: { ...step, frame: key.frame, set: previous },
  };
}

export function deleteKey(content: ShotContent, { sequenceId, frame }: StepOf<'deleteKey'>): Outcome {
  const key = requireKey(content, sequenceId, frame);
  return { content: swapped(content, sequenceId, key), inverse: { type: 'setKey', sequenceId, key } };
}

export function updateMotion(content: ShotContent, step: StepOf<'updateMotion'>): Outcome {
  const sequence = requireSequence(content, step.sequenceId);
  const { node, previous } = updated(motionOf(sequence), step.set);
  return { content: withSequence(content, withMotion(sequence, node)), inverse: { ...step, set: previous } };
}

/** The steps that turn a track's keys into these, and leave alone those that are right already. */
export function stepsToKeys(now: readonly Key[], wanted: readonly Key[], sequenceId: Track) {
  const present = new Map(now.map((key) => [key.frame, key]));
  const frames = new Set(wanted.map(({ frame }) => frame));
  const differs = (key: Key) =>
    (Object.keys(key) as (keyof Key)[]).some((field) => key[field] !== present.get(key.frame)?.[field]);
  return [
    ...now
      .filter(({ frame }) => !frames.has(frame))
      .map(({ frame }) => ({ type: 'deleteKey', sequenceId, frame }) as const),
    ...wanted.filter(differs).map((key) => ({ type: 'setKey', sequenceId, key }) as const),
  ];
}
