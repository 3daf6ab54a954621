export * from './read-palette.ts';
export type { Palette, Swatch } from './swatch.ts';
