import type { Size } from '@pegbar/render';
import type { Ffmpeg } from '../../platform/ffmpeg.ts';
import type { Jobs } from '../../platform/jobs.ts';

/** Long enough to read in a reel, until someone times it. */
export const PANEL_FRAMES = 48;

export interface ReadOptions {
  /** An existing folder. It and the input must last as long as the documents are read. */
  readonly scratch: string;
  readonly ffmpeg: Ffmpeg;
  /** The server's threads, if there is a server. */
  readonly jobs?: Jobs | undefined;
  readonly signal: AbortSignal;
  /** For a shot that has none, in place of its file's. */
  readonly name?: string | undefined;
  /** A film's size. Without it, a shot has its file's. */
  readonly fitTo?: Size | undefined;
  /** Each image, PSD or OpenRaster becomes a shot of its own. */
  readonly panels?: boolean | undefined;
  /** In images or frames. */
  readonly onProgress?: ((done: number, total: number | undefined) => void) | undefined;
}
