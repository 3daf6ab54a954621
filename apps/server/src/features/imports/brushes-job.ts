import { readBrushes } from '@pegbar/formats/brush-tips';
import { refusalOr } from './read-on-thread.ts';

export default (path: string) => refusalOr(readBrushes(path));
