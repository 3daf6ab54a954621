export * from './file-names.ts';
