import { expo, publishCanvasKit } from './expo.mjs';

publishCanvasKit();
expo(['start', ...process.argv.slice(2)]);
