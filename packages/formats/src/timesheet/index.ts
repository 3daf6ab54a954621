export * from './cel-files.ts';
export * from './cels-in-layers.ts';
export * from './read-timesheet.ts';
export * from './write-timesheet.ts';
