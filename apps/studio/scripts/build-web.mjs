import { expo, publishCanvasKit } from './expo.mjs';

publishCanvasKit();
expo(['export', '--platform', 'web', ...process.argv.slice(2)]);
