export * from './image-files.ts';
export * from './mail-server.ts';
export * from './restore.ts';
export * from './sound-files.ts';
export * from './test-server.ts';
