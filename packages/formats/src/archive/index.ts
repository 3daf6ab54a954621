export * from './file-tree.ts';
export * from './open-folder.ts';
export * from './open-zip.ts';
export * from './pack-folder.ts';
export * from './write-files.ts';
