export { documentOnDisk } from './stack-document.ts';
