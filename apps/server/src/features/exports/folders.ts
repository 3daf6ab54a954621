import { extname, join } from 'node:path';
import type { Settings } from '../../platform/settings/settings.ts';
import type { ExportRow } from './export-rows.ts';

/** In the data folder, but no part of the data: a backup leaves them out, and they may be emptied at any time. */
export function exportFolders({ dataDir }: Settings) {
  return {
    /** A folder for each claim. */
    work: join(dataDir, 'exports', 'work'),
    /** A folder for each film, with the encoded shots that its next export can use again. */
    cache: join(dataDir, 'exports', 'cache'),
  };
}

/** Within its claim's folder. */
export const resultName = ({ fileName }: ExportRow) => `result${extname(fileName)}`;
