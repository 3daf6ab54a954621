/** A file to upload. It is sent from where it lies, and is never in the app's memory. */
export interface ChosenFile {
  /** With its folders, if it came in one. */
  readonly name: string;
  readonly sizeBytes: number;
  /** What a `FormData` takes. */
  readonly part: Blob;
}
