import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { addCompressedCopies } from './compress.mjs';
import { expo, publishCanvasKit, studioFolder } from './expo.mjs';
import { addServiceWorker } from './service-worker.mjs';

const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' } },
  strict: false,
});

publishCanvasKit();
expo(['export', '--platform', 'web', ...process.argv.slice(2)]);
const folder = resolve(studioFolder, String(values['output-dir']));
await addServiceWorker(folder);
await addCompressedCopies(folder);
