export { readOpenRaster } from './read-openraster.ts';
export { writeOpenRaster } from './write-openraster.ts';
