export * from './held-content.ts';
