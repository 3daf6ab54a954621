export * from './gesture.ts';
export * from './input.ts';
export * from './recogniser.ts';
