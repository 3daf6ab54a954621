import { describe } from '@jest/globals';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Jest loads the whole app anew for each test file, which takes longer than a flow does. So flows share a file. */
export function runFlowsIn(folder: string): void {
  const path = join(__dirname, '../flows', folder);
  // First, so that its hooks hold for every flow.
  require('./studio');
  for (const name of readdirSync(path)) describe(name, () => void require(join(path, name)));
}
