export * from './json-text.ts';
