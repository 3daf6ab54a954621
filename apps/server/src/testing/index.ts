export * from './image-files.ts';
export * from './test-server.ts';
