import type { DrawStep, Rect, Size } from '@pegbar/render/compositor';

/** The raw ones go by ffmpeg's names. */
export type Encoding = 'png' | 'rgba' | 'yuv420p' | 'yuva444p10le';

export interface BurnIn {
  readonly name: string;
  readonly frame: number;
}

/** One image of an export, as plain data. Equal pictures give equal bytes. */
export interface Picture {
  readonly steps: readonly DrawStep[];
  readonly size: Size;
  /** For a shot whose size is not its film's: the film's, and where the shot lies in it. */
  readonly within?: { readonly size: Size; readonly place: Rect } | undefined;
  readonly transparent: boolean;
  readonly burnIn?: BurnIn | undefined;
  readonly encoding: Encoding;
}

/** A PNG, or the path of one that there was no room for in memory. */
export type LayerPng = Uint8Array | string;

export interface PaintJob {
  readonly picture: Picture;
  /** The PNGs that the thread's last picture did not have. */
  readonly files: ReadonlyMap<string, LayerPng>;
}

export type PaintOutcome =
  { readonly bytes: Uint8Array } | { readonly damagedKey: string } | { readonly error: Error };
