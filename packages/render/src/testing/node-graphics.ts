import { createRequire } from 'node:module';
import { canvasKitGraphics } from '../skia/canvaskit-graphics.ts';
import { skiaCodec } from '../skia/codec.ts';
import { applyNativeRules } from './native-rules.ts';

const require = createRequire(import.meta.url);

export const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit.js')();
const skia = require('@shopify/react-native-skia/lib/commonjs/skia/web/index.js').JsiSkApi(canvasKit);
applyNativeRules(skia);

/** Gives the browser's exact pixels, and loads no React. */
export const graphics = canvasKitGraphics(canvasKit, skia, skiaCodec(skia));
