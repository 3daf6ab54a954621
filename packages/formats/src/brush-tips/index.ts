export * from './read-brushes.ts';
