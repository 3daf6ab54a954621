export * from './geometry.ts';
export * from './skia/canvaskit-graphics.ts';
export * from './skia/codec.ts';
export * from './skia/enums.ts';
export * from './skia/graphics.ts';
