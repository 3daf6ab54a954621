export * from './node-graphics.ts';
export * from './pixels.ts';
