export * from './shot-document.ts';
