export * from './node-graphics.ts';
export * from './pixels.ts';
export * from './random-layers.ts';
export * from './scene.ts';
