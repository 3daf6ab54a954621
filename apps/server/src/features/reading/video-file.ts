import { FormatError } from '@pegbar/formats';
import { quoted } from '@pegbar/formats/archive';
import { LIMITS, SAMPLE_RATE } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { basename, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { FfmpegError } from '../../platform/ffmpeg.ts';
import type { Pixels } from './decode-image.ts';
import type { ReadOptions } from './read-options.ts';

/** None leads ffmpeg to another file, as playlists do. (A MOV's references are followed only with `-enable_drefs`.) */
const FORMATS = 'mov,matroska,avi,mpeg,mpegts,ogg,flv,asf,mxf,gif,apng';
/** These give each frame its own noise, so the frames of a hold differ a little. */
const NOISY_CODECS = /^(h26\d|hevc|vp\d|av1|mpeg\w+|msmpeg\w+|wmv\d|theora|flv1|vc1)$/;
const TO_SDR =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=iec61966-2-1';
const PAM_END = 'ENDHDR\n';

export interface VideoFacts {
  readonly seconds: number | undefined;
  readonly fps: number;
  readonly soundTracks: number;
  readonly isHdr: boolean;
  readonly isNoisy: boolean;
}

function inputArguments(path: string): string[] {
  return [
    ['-max_alloc', String(512 * 2 ** 20), '-max_pixels', String(LIMITS.bitmapSidePx ** 2)],
    [
      '-format_whitelist',
      FORMATS,
      '-protocol_whitelist',
      'file',
      '-threads',
      '2',
      '-i',
      `file:${resolve(path)}`,
    ],
  ].flat();
}

export function damagedVideo(path: string, cause?: unknown): FormatError {
  return new FormatError(
    `${quoted(basename(path))} is damaged, cut short, or not a video that Pegbar can read.`,
    {
      cause,
    },
  );
}

/** Given no output, ffmpeg describes its input and fails. */
export async function videoFacts(path: string, { ffmpeg, signal }: ReadOptions): Promise<VideoFacts> {
  const log = await buffer(
    ffmpeg(['-hide_banner', '-loglevel', 'info', ...inputArguments(path)], signal),
  ).then(
    () => '',
    (error: unknown) => (error instanceof FfmpegError ? error.message : Promise.reject(error)),
  );
  const streams = log.match(/^ +Stream #0:.*/gm) ?? [];
  const video = streams.find((line) => line.includes(': Video: ') && !line.includes('attached pic'));
  if (!video) {
    throw streams.length > 0
      ? new FormatError(`${quoted(basename(path))} has no picture.`)
      : damagedVideo(path);
  }
  const [width = 0, height = 0] = /, (\d+)x(\d+)/.exec(video)?.slice(1).map(Number) ?? [];
  if (width * height > LIMITS.bitmapSidePx ** 2 || log.includes('exceeds specified max pixel count')) {
    throw new FormatError(`A video is at most ${LIMITS.bitmapSidePx} px a side.`);
  }
  const time = /^ {2}Duration: (\d+):(\d+):([\d.]+)/m.exec(log)?.slice(1);
  return {
    seconds: time?.reduce((sum, part) => sum * 60 + Number(part), 0),
    fps: Number(/([\d.]+) fps/.exec(video)?.[1] ?? 0),
    soundTracks: streams.filter((line) => line.includes(': Audio: ')).length,
    isHdr: /arib-std-b67|smpte2084/.test(video),
    isNoisy: NOISY_CODECS.test(/: Video: (\w+)/.exec(video)?.[1] ?? ''),
  };
}

/** Cuts a stream of PAM images, each of which says its own size, into frames. */
async function* inFrames(output: AsyncIterable<Buffer>): AsyncGenerator<Pixels> {
  let [header, filled] = [Buffer.alloc(0), 0];
  let frame: Pixels | undefined;
  for await (let chunk of output) {
    while (chunk.length > 0) {
      if (!frame) {
        header = Buffer.concat([header, chunk]);
        const end = header.indexOf(PAM_END);
        if (end < 0) break;
        const [width = 0, height = 0] = header.toString('latin1', 0, end).match(/ \d+/g)!.map(Number);
        frame = { width, height, data: Buffer.allocUnsafe(4 * width * height) };
        [chunk, header, filled] = [header.subarray(end + PAM_END.length), Buffer.alloc(0), 0];
      }
      const copied = chunk.copy(frame.data, filled);
      [chunk, filled] = [chunk.subarray(copied), filled + copied];
      if (filled < frame.data.length) continue;
      yield frame;
      frame = undefined;
    }
  }
}

/** Upright, with square pixels, and shrunk to fit. With `fps` they come at that rate, and else as they are stored. */
export async function* videoFrames(
  path: string,
  { within, fps, isHdr }: { within: Size; fps: number | undefined; isHdr: boolean },
  { ffmpeg, signal }: ReadOptions,
): AsyncGenerator<Pixels> {
  const shrink = `min(1,min(${within.width}/(iw*sar),${within.height}/ih))`;
  const size = `w='max(1,round(iw*sar*${shrink}))':h='max(1,round(ih*${shrink}))'`;
  const filters = [
    fps && `fps=${fps}:start_time=0`,
    isHdr && TO_SDR,
    `scale=${size}:flags=bicubic+accurate_rnd+full_chroma_int,format=rgba`,
  ];
  const args = [
    ['-xerror', ...inputArguments(path), '-map', '0:V:0', '-vf', filters.filter(Boolean).join(',')],
    ['-vsync', 'passthrough', '-c:v', 'pam', '-threads', '1', '-f', 'image2pipe', 'pipe:1'],
  ].flat();
  try {
    yield* inFrames(ffmpeg(args, signal, { background: true }));
  } catch (error) {
    if (!(error instanceof FfmpegError)) throw error;
    if (!/No such filter/.test(error.message)) throw damagedVideo(path, error);
    throw new FormatError('That video is HDR, which this ffmpeg cannot convert. Save it as SDR first.', {
      cause: error,
    });
  }
}

/** Writes a video's sound as a FLAC file that starts when the video does. False, if it cannot be read. */
export async function extractSound(
  path: string,
  outPath: string,
  { ffmpeg, signal }: ReadOptions,
): Promise<boolean> {
  const filters = `aresample=${SAMPLE_RATE}:async=1:first_pts=0,aformat=sample_fmts=s16:channel_layouts=mono|stereo`;
  const args = [
    [...inputArguments(path), '-map', '0:a:0', '-af', filters, '-t', String(LIMITS.soundMinutes * 60)],
    ['-map_metadata', '-1', '-compression_level', '0', '-f', 'flac', `file:${resolve(outPath)}`],
  ].flat();
  return buffer(ffmpeg(args, signal, { background: true })).then(
    () => true,
    (error: unknown) => (error instanceof FfmpegError ? false : Promise.reject(error)),
  );
}
