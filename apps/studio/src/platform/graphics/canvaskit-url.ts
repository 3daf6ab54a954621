import { dependencies } from '../../../package.json';

/** With its version, so that an earlier build's service worker cannot answer with a file that does not fit this code. */
export const CANVASKIT_URL = `/canvaskit.wasm?${dependencies['canvaskit-wasm']}`;
