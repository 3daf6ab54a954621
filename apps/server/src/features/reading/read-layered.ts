import { FormatError } from '@pegbar/formats';
import type { Reading } from '@pegbar/formats/shot-folder';
import type { ReadOptions } from './read-options.ts';

export function readLayered(
  _path: string,
  _kind: 'psd' | 'ora',
  _name: string,
  _options: ReadOptions,
): Promise<Reading> {
  return Promise.reject(new FormatError('PSD and OpenRaster files cannot be imported yet.'));
}
