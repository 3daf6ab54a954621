import { readPalette } from '@pegbar/formats/palettes';
import { refusalOr } from './read-on-thread.ts';

export default (path: string) => refusalOr(readPalette(path));
