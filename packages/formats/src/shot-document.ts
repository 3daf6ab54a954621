import type { PortableNote, PortableProduction, ShotContent, Soundtrack } from '@pegbar/model';

/** A shot apart from any server: what every import gives, and every export takes. */
export interface ShotDocument {
  readonly name: string;
  readonly width: number;
  readonly height: number;
  readonly fps: number;
  /** An import makes up its `filmId`, and the keys under it. */
  readonly content: ShotContent;
  readonly production?: PortableProduction | undefined;
  readonly notes?: readonly PortableNote[] | undefined;
  readonly soundtrack?: Soundtrack | undefined;
  /** A layer's PNG, a draw-over or a piece of a sound, by its key. Files are read as needed, so a long shot is never all in memory. */
  readFile(key: string): Promise<Uint8Array>;
}

/** Something that a file has and a shot cannot keep, or the other way round. */
export interface Loss {
  /** The layer's name, or the file's. */
  readonly where: string;
  readonly message: string;
}

/** A file that is broken, too large or not of its format. The message is one sentence for whoever chose it. */
export class FormatError extends Error {}
