export * from './cel-files.ts';
export * from './cels-in-layers.ts';
export * from './held-track.ts';
export * from './read-timesheet.ts';
export * from './write-timesheet.ts';
