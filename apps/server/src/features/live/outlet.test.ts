import { Writable } from 'node:stream';
import { expect, test } from 'vitest';
import { frameOf, Outlet } from './outlet.ts';

test('however much is sent to a viewer that reads nothing, the server holds about half a megabyte for it', () => {
  const stuck = new Writable({ write: () => undefined });
  const outlet = new Outlet(stuck, () => true);
  outlet.start(() => ['{}']);
  const frame = frameOf('x'.repeat(10_000));
  for (let i = 0; i < 10_000; i++) outlet.write(frame);
  expect(stuck.writableLength).toBeLessThan(600_000);
  expect(stuck.listenerCount('drain')).toBe(1);
});

test.each([
  ['é'.repeat(62), [0x81, 124]],
  ['é'.repeat(63), [0x81, 126, 0, 126]],
  ['x'.repeat(65_536), [0x81, 127, 0, 0, 0, 0, 0, 1, 0, 0]],
])('a frame gives its length in bytes, in the shortest form (%#)', (text, header) => {
  expect(frameOf(text).equals(Buffer.concat([Buffer.from(header), Buffer.from(text)]))).toBe(true);
});
