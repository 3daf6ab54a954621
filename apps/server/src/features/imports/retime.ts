import type { Loss } from '@pegbar/formats';
import { LIMITS, withCamera, withMotion, type Key, type SequenceNode, type ShotContent } from '@pegbar/model';

const within = (value: number, most: number) => Math.min(Math.max(value, 1), most);

/**
 * For another frame rate: each drawing and sound starts at the same time, as nearly as whole frames allow. No drawing
 * is dropped or added, so a sequence whose holds cannot be that short or long drifts, and is reported.
 */
export function retimed(content: ShotContent, ratio: number, lose: (loss: Loss) => void): ShotContent {
  const scaled = (frames: number) => Math.round(frames * ratio);
  function retime({ name, drawings }: SequenceNode) {
    let [before, after, drift] = [0, 0, 0];
    const timed = drawings.map((drawing) => {
      before += drawing.holdFrames;
      const holdFrames = within(scaled(before) - after, LIMITS.holdFrames);
      after += holdFrames;
      drift = Math.max(drift, Math.abs(after - scaled(before)));
      return { ...drawing, holdFrames };
    });
    if (drift > 1) {
      const message = `A drawing is held for 1 to ${LIMITS.holdFrames} frames, so some are up to ${drift} frames out of time.`;
      lose({ where: name, message });
    }
    return timed;
  }
  function retimeKeys(where: string, keys: readonly Key[] = []): Key[] {
    const moved = keys.map((key) => ({ ...key, frame: within(scaled(key.frame - 1) + 1, LIMITS.cutFrames) }));
    const kept = moved.filter(({ frame }, i) => frame !== moved[i + 1]?.frame);
    if (kept.length < keys.length)
      lose({ where, message: 'Of keys that now fall on one frame, the last is kept.' });
    return kept;
  }
  const offset = (frames: number) =>
    Math.sign(frames) * Math.min(scaled(Math.abs(frames)), LIMITS.soundOffsetFrames);
  const { cutFrames, soundtrackUse } = content;
  return {
    ...withCamera(content, retimeKeys('Camera', content.camera)),
    cutFrames: cutFrames ? within(scaled(cutFrames), LIMITS.cutFrames) : null,
    sequences: content.sequences.map((sequence) => ({
      ...withMotion(sequence, { keys: retimeKeys(sequence.name, sequence.keys) }),
      drawings: retime(sequence),
    })),
    soundClips: content.soundClips.map((clip) => {
      const inFrame = offset(clip.inFrame - 1) + 1;
      return {
        ...clip,
        offsetFrames: offset(clip.offsetFrames),
        inFrame,
        outFrame: Math.max(inFrame, offset(clip.outFrame)),
      };
    }),
    soundtrackUse: {
      ...soundtrackUse,
      offsetFrames: soundtrackUse.offsetFrames && offset(soundtrackUse.offsetFrames),
    },
  };
}
