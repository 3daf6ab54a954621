export * from './follow-film.ts';
export * from './other-people.ts';
export * from './realtime-channel.ts';
export * from './socket-channel.ts';
export * from './throttle.ts';
