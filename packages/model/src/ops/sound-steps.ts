import { replaced, type ShotContent, type SoundClipNode } from '../content.ts';
import { LIMITS } from '../limits.ts';
import { orderAt, placeOf, withInserted } from '../order.ts';
import { isSoundOfFilm } from '../sound-files.ts';
import { requireNewIds, requireWithin, updated, type Outcome } from './checks.ts';
import type { StepOf } from './op.ts';
import { Refusal } from './refusal.ts';

function requireClip({ soundClips }: ShotContent, clipId: string): SoundClipNode {
  const clip = soundClips.find(({ id }) => id === clipId);
  if (!clip) throw new Refusal('missing', 'That sound is not in the shot.');
  return clip;
}

function requireAFrame({ inFrame, outFrame }: SoundClipNode): void {
  if (outFrame < inFrame) throw new Refusal('invalid', 'A sound must keep at least one frame.');
}

export function addSoundClip(content: ShotContent, step: StepOf<'addSoundClip'>): Outcome {
  const { soundClips, filmId } = content;
  const clip = { ...step.clip, order: orderAt(soundClips, step.place) };
  if (!isSoundOfFilm(clip.sound, filmId)) {
    throw new Refusal('invalid', 'A shot can only play sounds of its own film.');
  }
  requireWithin(LIMITS.soundClipsInShot, soundClips.length + 1, 'shot', 'sounds');
  requireNewIds(content, [clip.id]);
  requireAFrame(clip);
  return {
    content: { ...content, soundClips: withInserted(soundClips, clip) },
    inverse: { type: 'deleteSoundClip', clipId: clip.id },
  };
}

export function updateSoundClip(content: ShotContent, step: StepOf<'updateSoundClip'>): Outcome {
  const { node, previous } = updated(requireClip(content, step.clipId), step.set);
  requireAFrame(node);
  return {
    content: { ...content, soundClips: replaced(content.soundClips, node) },
    inverse: { ...step, set: previous },
  };
}

export function deleteSoundClip(content: ShotContent, step: StepOf<'deleteSoundClip'>): Outcome {
  const clip = requireClip(content, step.clipId);
  return {
    content: { ...content, soundClips: content.soundClips.filter((each) => each !== clip) },
    inverse: { type: 'addSoundClip', place: placeOf(content.soundClips, clip), clip },
  };
}

export function updateSoundtrackUse(content: ShotContent, step: StepOf<'updateSoundtrackUse'>): Outcome {
  const { node, previous } = updated(content.soundtrackUse, step.set);
  return { content: { ...content, soundtrackUse: node }, inverse: { ...step, set: previous } };
}
