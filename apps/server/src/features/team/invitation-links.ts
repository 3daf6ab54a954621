import { createHmac, randomBytes } from 'node:crypto';
import type { Services } from '../../services.ts';
import { hashOfLink } from './admission.ts';

function tokenOf(secret: string, linkSeed: string): string {
  return createHmac('sha256', secret).update(`invitation ${linkSeed}`).digest('base64url');
}

/** The columns of a link that nobody has seen yet. */
export function newLink({ installation }: Pick<Services, 'installation'>) {
  const linkSeed = randomBytes(32).toString('base64url');
  return { linkSeed, linkHash: hashOfLink(tokenOf(installation.secret, linkSeed)), linkAdmittedAt: null };
}

export function linkUrl(
  { installation, publicUrl }: Pick<Services, 'installation' | 'publicUrl'>,
  { linkSeed }: { linkSeed: string },
): string {
  return `${publicUrl()}/invite/${tokenOf(installation.secret, linkSeed)}`;
}
