/** A file that the user has handed over. It is read only when its turn comes, since many may be large. */
export interface ImageSource {
  readonly name: string;
  readonly sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export class PhotosDeniedError extends Error {}
