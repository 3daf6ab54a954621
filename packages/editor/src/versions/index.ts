export * from './version-commands.ts';
export * from './version-player.ts';
