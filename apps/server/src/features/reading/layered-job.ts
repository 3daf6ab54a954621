import { FormatError, type Loss, type ShotDocument } from '@pegbar/formats';

export interface LayeredJob {
  readonly path: string;
  readonly kind: 'psd' | 'ora';
  readonly name: string;
  readonly scratch: string;
  readonly mostLayers?: number | undefined;
  /** Shared with the caller, which sets it to 1, since a signal cannot cross to a thread. */
  readonly cancelled: Int32Array;
}

export type LayeredOutcome =
  | {
      readonly shot: Omit<ShotDocument, 'readFile'>;
      readonly paths: ReadonlyMap<string, string>;
      readonly losses: Loss[];
    }
  | { readonly refusal: string };

export default async function unpackLayers(job: LayeredJob): Promise<LayeredOutcome> {
  const read =
    job.kind === 'psd'
      ? (await import('@pegbar/formats/psd')).readPsd
      : (await import('@pegbar/formats/openraster')).readOpenRaster;
  function throwIfAborted() {
    if (Atomics.load(job.cancelled, 0) === 1) throw new Error('The import was cancelled.');
  }
  try {
    const { document, paths, losses } = await read(job.path, job.scratch, {
      ...job,
      signal: { throwIfAborted },
    });
    const { name, width, height, fps, content } = document;
    return { shot: { name, width, height, fps, content }, paths, losses };
  } catch (error) {
    if (error instanceof FormatError) return { refusal: error.message };
    throw error;
  }
}
