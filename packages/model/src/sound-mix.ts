import { pieceIndexAt, pieceKey, SAMPLES_IN_PIECE, samplesInFrames, type Piece } from './sound-files.ts';
import { sampleAt, spanOf, type SoundTrack } from './sound-tracks.ts';

// The one mixer: the editor plays what it gives, and exports write it.

/** Left and right, of one length, at `SAMPLE_RATE`. */
export type Stereo = readonly [Float32Array<ArrayBuffer>, Float32Array<ArrayBuffer>];

export interface MixSources {
  readonly tracks: readonly SoundTrack[];
  /** A piece that is not at hand is silent. */
  readonly pieceOf: (key: string) => Piece | undefined;
  readonly fps: number;
}

const FULL_SCALE = 2 ** 15;

export const isAudible = ({ muted, level }: SoundTrack) => !muted && level > 0;

function addTrack(
  [left, right]: Stereo,
  track: SoundTrack,
  from: number,
  pieceOf: MixSources['pieceOf'],
): void {
  const gain = track.level / FULL_SCALE;
  for (let done = 0; done < left.length;) {
    const start = (from + done) % SAMPLES_IN_PIECE;
    const count = Math.min(left.length - done, SAMPLES_IN_PIECE - start);
    const piece = pieceOf(pieceKey(track.sound.key, pieceIndexAt(from + done)));
    if (piece) {
      const { channels, values } = piece;
      const end = Math.min(values.length, (start + count) * channels);
      for (let at = start * channels, out = done; at < end; at += channels, out++) {
        left[out]! += values[at]! * gain;
        right[out]! += values[at + channels - 1]! * gain;
      }
    }
    done += count;
  }
}

/** The sound of these frames of the shot, one after another, each of them backward if `reversed`. */
export function mixFrames(
  { tracks, pieceOf, fps }: MixSources,
  frames: readonly number[],
  reversed = false,
): Stereo {
  const length = samplesInFrames(frames.length, fps);
  const mixed: Stereo = [new Float32Array(length), new Float32Array(length)];
  const audible = tracks.filter(isAudible);
  for (const [i, frame] of frames.entries()) {
    const [start, end] = [samplesInFrames(i, fps), samplesInFrames(i + 1, fps)];
    const slot: Stereo = [mixed[0].subarray(start, end), mixed[1].subarray(start, end)];
    for (const track of audible) {
      const { first, last } = spanOf(track);
      if (frame >= first && frame <= last) addTrack(slot, track, sampleAt(track, frame, fps), pieceOf);
    }
    if (reversed) for (const channel of slot) channel.reverse();
  }
  return mixed;
}
