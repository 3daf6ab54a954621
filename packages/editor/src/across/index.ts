export type { ArtworkTask } from './across.ts';
export { namedLayersIn, type NamedLayer } from './named-layers.ts';
