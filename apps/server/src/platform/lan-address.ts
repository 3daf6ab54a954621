import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|utun|tun|tap|wg|tailscale|zt)/i;
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** The address that a tablet on the same network is most likely to reach: not a container's, nor a VPN's. */
export function lanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | undefined {
  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({
        address,
        doubt: (VIRTUAL_INTERFACE.test(name) ? 2 : 0) + (PRIVATE_ADDRESS.test(address) ? 0 : 1),
      })),
  );
  return candidates.sort((a, b) => a.doubt - b.doubt)[0]?.address;
}
