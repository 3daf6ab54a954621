import type { Loss, ShotDocument } from '@pegbar/formats';
import type { FilmFacts } from '@pegbar/formats/shot-folder';
import type { ExportRequest, FrameRange } from '@pegbar/model';
import type { FfmpegOptions } from '../../platform/ffmpeg.ts';
import type { Painters } from './painting/painters.ts';

/** The frames of one shot that an export takes, by the shot's own numbers. */
export interface Cut extends FrameRange {
  readonly document: ShotDocument;
}

/** What a format's writer is given. */
export interface ExportJob {
  readonly documents: readonly ShotDocument[];
  readonly cuts: readonly Cut[];
  readonly request: ExportRequest;
  /** Given when a film is exported, even one of a single shot. */
  readonly film: FilmFacts | undefined;
  /** An empty folder, which is removed afterwards. ffmpeg runs in it, and is told only names that we made up. */
  readonly scratch: string;
  readonly cacheDir: string | undefined;
  readonly painters: Painters;
  readonly signal: AbortSignal;
  ffmpeg(args: readonly (string | readonly string[])[], input?: FfmpegOptions['input']): Promise<void>;
  /** Sets how much there is to do, and gives the function that counts some of it as done. */
  track(total: number): (done: number) => void;
  lose(loss: Loss): void;
}

/** Writes a file or a folder at `path`, which lies in the job's scratch folder. */
export type Writer = (job: ExportJob, path: string) => Promise<void>;
