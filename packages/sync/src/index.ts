export * from './clock.ts';
export * from './device-store.ts';
export * from './server-api.ts';
