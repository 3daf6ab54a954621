import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?(?:[/?#].*)?$/;

/** An IP address, or a name that only the local network knows. */
const LOCAL_HOST = /^[\d.]+$|^[^.]+$|\.local$/;

/**
 * Takes an address as people type or paste it, and gives its origin. Without a scheme, a local host or
 * a port means plain HTTP, as `pegbar serve` speaks; a public name means HTTPS, so that no token crosses the internet bare.
 */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ADDRESS, 'Enter the address that the server prints, such as 192.168.1.20:4024.')
  .transform((typed) => {
    const [, scheme, host = '', port = ''] = ADDRESS.exec(typed) ?? [];
    return `${scheme ?? (port !== '' || LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}`;
  });
