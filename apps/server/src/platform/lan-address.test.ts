import type { NetworkInterfaceInfo } from 'node:os';
import { expect, test } from 'vitest';
import { lanAddress } from './lan-address.ts';

const at = (address: string, internal = false) =>
  [{ address, internal, family: address.includes(':') ? 'IPv6' : 'IPv4' }] as NetworkInterfaceInfo[];

test("the studio's network is chosen over containers, VPNs and IPv6", () => {
  const others = {
    lo: at('127.0.0.1', true),
    docker0: at('172.17.0.1'),
    utun3: at('10.8.0.2'),
    en1: at('fe80::1'),
  };
  expect(lanAddress({ ...others, en2: at('169.254.3.4'), en0: at('192.168.1.20') })).toBe('192.168.1.20');
});

test('a machine on no network has no address', () => {
  expect(lanAddress({ lo: at('127.0.0.1', true) })).toBeUndefined();
});
