export * from './bitmap-files.ts';
export * from './cache/index.ts';
export * from './clock.ts';
export type { DeviceStore, StoredValue, StoreWrite } from './device-store.ts';
export * from './live/index.ts';
export * from './open-shots.ts';
export type { SaveState } from './save-machine.ts';
export * from './server-api.ts';
export * from './shot-replica.ts';
