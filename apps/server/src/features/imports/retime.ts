import { LIMITS, type SequenceNode, type ShotContent } from '@pegbar/model';

const within = (value: number, most: number) => Math.min(Math.max(value, 1), most);

/** For another frame rate: each drawing and sound starts at the same time, as nearly as whole frames allow. */
export function retimed(content: ShotContent, ratio: number): ShotContent {
  const scaled = (frames: number) => Math.round(frames * ratio);
  function retime({ drawings }: SequenceNode) {
    let [before, after] = [0, 0];
    return drawings.map((drawing) => {
      before += drawing.holdFrames;
      const holdFrames = within(scaled(before) - after, LIMITS.holdFrames);
      after += holdFrames;
      return { ...drawing, holdFrames };
    });
  }
  const offset = (frames: number) =>
    Math.sign(frames) * Math.min(scaled(Math.abs(frames)), LIMITS.soundOffsetFrames);
  const { cutFrames, soundtrackUse } = content;
  return {
    ...content,
    cutFrames: cutFrames ? within(scaled(cutFrames), LIMITS.cutFrames) : null,
    sequences: content.sequences.map((sequence) => ({ ...sequence, drawings: retime(sequence) })),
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
