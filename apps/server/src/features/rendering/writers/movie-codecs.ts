import type { Size } from '@pegbar/render';
import type { Encoding } from '../painting/picture.ts';
import { evenSize } from '../painting/video-planes.ts';

export type MovieFormat = 'mp4' | 'mov';

interface MovieCodec {
  readonly encoding: Encoding;
  readonly hasAlpha: boolean;
  readonly sizeOf: (size: Size) => Size;
  readonly video: (size: Size) => readonly string[];
  readonly audio: readonly string[];
}

/** The pixels are sRGB, which has Rec. 709's primaries and a curve of its own. Newer ffmpegs read only the filter. */
const COLOR_TAGS = [
  ['-vf', 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=iec61966-2-1,setsar=1'],
  ['-color_range', 'tv', '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
].flat();

/** An encoder works on several frames at once, at about 100 bytes a pixel. Beyond this it is held to one at a time. */
const MOST_PIXELS_IN_PARALLEL = 4_500_000;
const isLarge = ({ width, height }: Size) => width * height > MOST_PIXELS_IN_PARALLEL;
const X264_ONE_AT_A_TIME = ':sliced-threads=1:sync-lookahead=0:rc-lookahead=0:mbtree=0';

export const MOVIE_CODECS: Record<MovieFormat, MovieCodec> = {
  mp4: {
    encoding: 'yuv420p',
    hasAlpha: false,
    sizeOf: evenSize,
    video: (size) =>
      [
        ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '18', '-chroma_sample_location', 'center'],
        // With frames in their own order and the same headers, shots can be joined without encoding them again.
        // Drawings are redrawn, not moved, so a fine search for motion costs 40 % of the time and saves few bytes.
        [
          '-bf',
          '0',
          '-x264-params',
          `stitchable=1:subme=1:weightp=0:partitions=i8x8,i4x4${isLarge(size) ? X264_ONE_AT_A_TIME : ''}`,
        ],
        COLOR_TAGS,
      ].flat(),
    audio: [
      ['-c:a', 'aac', '-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0'],
      // With a quality, the bit rate is only an aim. To meet it, a frame of plain tones is encoded many times over.
      ['-b:a', '256k', '-q:a', '1.2'],
    ].flat(),
  },
  mov: {
    encoding: 'yuva444p10le',
    hasAlpha: true,
    sizeOf: (size) => size,
    video: (size) =>
      [
        ['-c:v', 'prores_ks', '-profile:v', '4444', '-qscale:v', '2', '-vendor', 'apl0'],
        isLarge(size) ? ['-thread_type', 'slice'] : [],
        COLOR_TAGS,
      ].flat(),
    audio: ['-c:a', 'pcm_s16le'],
  },
};
