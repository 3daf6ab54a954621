export { readPsd } from './read-psd.ts';
export { writePsd } from './write-psd.ts';
