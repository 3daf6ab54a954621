import { LIMITS, SAMPLE_RATE, SAMPLES_IN_PIECE, WAV_CHANNELS_AT, WAV_HEADER_BYTES } from '@pegbar/model';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { FfmpegError, type Ffmpeg } from '../../platform/ffmpeg.ts';
import { fieldProblem } from '../../platform/http/problem.ts';

const NOT_SOUND = 'That file is not a sound that Pegbar can read. Use WAV, MP3, M4A, FLAC or Ogg.';
const BYTES_IN_VALUE = 2;
/** Only silence packs an hour into less, so a smaller file is not worth a second start of ffmpeg. */
const MAY_BE_TOO_LONG_BYTES = 2 * 2 ** 20;

/** Where a WAV header holds the size of all that follows it in the file, and that of the samples. */
const SIZES_AT = { rest: 4, samples: WAV_HEADER_BYTES - 4 };

function inputArguments(path: string): string[] {
  return [
    ['-max_alloc', String(256 * 2 ** 20)],
    // None of these formats leads ffmpeg to another file, as playlists and concat lists do. (An M4A's references
    // to other files are followed only with `-enable_drefs`.)
    ['-format_whitelist', 'wav,mp3,mov,flac,ogg', '-protocol_whitelist', 'file', '-threads', '1'],
    ['-i', `file:${path}`, '-map', '0:a:0'],
  ].flat();
}

function argumentsFor(path: string): string[] {
  return [
    inputArguments(path),
    ['-af', `aformat=sample_fmts=s16:sample_rates=${SAMPLE_RATE}:channel_layouts=mono|stereo`],
    // Without tags, the header is the plain one of 44 bytes.
    ['-map_metadata', '-1', '-fflags', '+bitexact', '-c:a', 'pcm_s16le', '-f', 'wav', 'pipe:1'],
  ].flat();
}

function wavOf(header: Buffer, samples: Buffer): Buffer<ArrayBuffer> {
  const wav = Buffer.concat([header, samples]);
  wav.writeUInt32LE(wav.length - SIZES_AT.rest - 4, SIZES_AT.rest);
  wav.writeUInt32LE(samples.length, SIZES_AT.samples);
  return wav;
}

/** Cuts one long WAV into pieces, each a WAV of its own. */
async function* inPieces(output: AsyncIterable<Buffer>): AsyncGenerator<Buffer<ArrayBuffer>> {
  let header: Buffer | undefined;
  let waiting = Buffer.alloc(0);
  for await (const chunk of output) {
    waiting = Buffer.concat([waiting, chunk]);
    if (!header && waiting.length < WAV_HEADER_BYTES) continue;
    if (!header)
      [header, waiting] = [waiting.subarray(0, WAV_HEADER_BYTES), waiting.subarray(WAV_HEADER_BYTES)];
    const pieceBytes = SAMPLES_IN_PIECE * header[WAV_CHANNELS_AT]! * BYTES_IN_VALUE;
    for (; waiting.length >= pieceBytes; waiting = waiting.subarray(pieceBytes)) {
      yield wavOf(header, waiting.subarray(0, pieceBytes));
    }
  }
  if (header && waiting.length > 0) yield wavOf(header, waiting);
}

/**
 * Lists a packet from a second past that time, and decodes none. Seeking would not do: past its end, an Ogg still
 * gives sound.
 */
async function goesOnPast(ffmpeg: Ffmpeg, path: string, seconds: number, signal: AbortSignal) {
  if ((await stat(path)).size < MAY_BE_TOO_LONG_BYTES) return false;
  const listing = ['-ss', String(seconds + 1), '-frames:a', '1', '-c:a', 'copy', '-f', 'framecrc', 'pipe:1'];
  return /^0,/m.test(await text(ffmpeg([...inputArguments(path), ...listing], signal)));
}

/** The pieces of the sound in a file, at least one. It refuses, with a sentence for the user, what it cannot take. */
export async function* decodeSound(
  ffmpeg: Ffmpeg,
  path: string,
  signal: AbortSignal,
  mostMinutes: number = LIMITS.soundMinutes,
): AsyncGenerator<Buffer<ArrayBuffer>> {
  const tooLong = () => fieldProblem(422, 'body', `A sound lasts at most ${mostMinutes} minutes.`);
  let count = 0;
  try {
    if (await goesOnPast(ffmpeg, path, mostMinutes * 60, signal)) throw tooLong();
    for await (const piece of inPieces(ffmpeg(argumentsFor(path), signal))) {
      if (++count * SAMPLES_IN_PIECE > mostMinutes * 60 * SAMPLE_RATE) throw tooLong();
      yield piece;
    }
  } catch (error) {
    throw error instanceof FfmpegError ? fieldProblem(422, 'body', NOT_SOUND) : error;
  }
  if (count === 0) throw fieldProblem(422, 'body', NOT_SOUND);
}
