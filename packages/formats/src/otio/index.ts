export * from './cut-list.ts';
