export { layerCommands } from './layer-commands.ts';
export type { Ask } from './layer-edit.ts';
export { nextSlot } from './reorder.ts';
export { carriedWith, dropAt, layerRows, type LayerDrop, type LayerRow } from './rows.ts';
