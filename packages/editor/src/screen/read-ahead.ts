import { exposureAt, shotLength, type ShotContent } from '@pegbar/model';
import { bitmapKeysIn, sequenceSteps } from '@pegbar/render';
import type { BitmapImages, ImageClaim } from '../bitmaps/bitmap-images.ts';
import { frameAfter, type Playback } from '../timeline/playback.ts';

/** Frames that are asked for beyond the first one that can still arrive in time. */
const FRAMES_AHEAD = 7;
const LONGEST_LEAD_FRAMES = 48;

function keysAt(content: ShotContent, frame: number): string[] {
  const shotFrames = shotLength(content);
  return bitmapKeysIn(content.sequences.flatMap((sequence) => sequenceSteps(sequence, frame, shotFrames)));
}

/** The drawings on either side of each sequence's current one. */
function keysAround(content: ShotContent, frame: number): string[] {
  const shotFrames = shotLength(content);
  return content.sequences.flatMap((sequence) => {
    const here = exposureAt(sequence, frame, shotFrames);
    const around = here ? [here.firstFrame + here.drawing.holdFrames, here.firstFrame - 1] : [];
    return around.flatMap((other) => bitmapKeysIn(sequenceSteps(sequence, other, shotFrames)));
  });
}

/** Loads what will be shown soon. */
export class ReadAhead {
  readonly #images: BitmapImages;
  readonly #playback: Playback;
  readonly #claim: ImageClaim;
  #position: unknown[] = [];
  #comingFrames: string[][] = [];

  constructor(images: BitmapImages, playback: Playback) {
    this.#images = images;
    this.#playback = playback;
    this.#claim = images.claim('ahead');
  }

  follow(content: ShotContent, frame: number): void {
    const { direction, loop, frameMs } = this.#playback;
    const position = [content, frame, direction];
    if (position.some((part, i) => part !== this.#position[i])) {
      this.#position = position;
      this.#claim.want(direction ? [] : keysAround(content, frame));
      // A frame that would arrive after its time is passed over. Loading it would only make the next ones late too.
      const lead = Math.min(Math.ceil(this.#images.usualLoadMs / frameMs), LONGEST_LEAD_FRAMES);
      this.#comingFrames = direction
        ? Array.from({ length: FRAMES_AHEAD }, (_, i) =>
            keysAt(content, frameAfter(frame, lead + i + 1, direction, loop)),
          )
        : [];
    }
    this.#images.loadInTurn(this.#comingFrames);
  }

  dispose(): void {
    this.#claim.release();
  }
}
