export * from './shot-driver.ts';
export * from './test-device.ts';
