import { nameFromText } from '@pegbar/model';

/** A file's name without its extension, made fit for a layer. */
export function layerNameFor(fileName: string): string {
  return nameFromText(fileName.replace(/(?!^)\.[a-z0-9]{2,5}$/i, '')) ?? 'Image';
}
