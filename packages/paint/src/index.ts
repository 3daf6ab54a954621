export * from './apply-ink.ts';
export * from './built-in-brushes.ts';
export * from './ink.ts';
export * from './previews.ts';
export type { StrokeSample } from './stroke/sample.ts';
export * from './stroke/stroke-engine.ts';
export * from './stroke/stroke-style.ts';
export { BUILT_IN_TIPS } from './tips/built-in-tips.ts';
