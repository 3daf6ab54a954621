import type { User } from '@pegbar/model';
import { decodeJwt } from 'jose';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Services } from '../../services.ts';
import { membersOf, ownerOf } from '../access/access.ts';
import { admit } from '../access/guard.ts';
import type { Connection } from './connection.ts';
import { userTopic } from './topics.ts';

/** The bus keeps nothing, so word of a change may be lost. */
const CHECK_EVERY_MS = MINUTE_MS;
const SOONEST_CHECK_MS = 20;

export interface Admission {
  readonly user: User;
  /** Is called when a later check finds that they have a new name. */
  onRenamed?: () => void;
}

/** Lets a member in, and closes the socket as soon as the same token would no longer be let in. */
export async function admitSocket(
  services: Services,
  connection: Connection,
  { token, of, id }: { token: string; of: 'film' | 'shot' | 'user'; id: string },
): Promise<Admission> {
  const admitted = () => admit(services, token, of === 'user' ? ownerOf(of) : membersOf(of), { id });
  const admission: Admission & { user: User } = { user: await admitted() };
  const expiresAtMs = (decodeJwt(token).exp ?? Infinity) * 1000;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function check(): Promise<void> {
    if (!connection.isOpen) return;
    clearTimeout(timer);
    const untilExpiryMs = Math.max(SOONEST_CHECK_MS, expiresAtMs - services.clock());
    timer = setTimeout(checkAgain, Math.min(CHECK_EVERY_MS, untilExpiryMs));
    const { displayName } = admission.user;
    admission.user = await admitted();
    if (connection.isOpen && admission.user.displayName !== displayName) admission.onRenamed?.();
  }
  const checkAgain = () => void check().catch(connection.fail);

  connection.onClose(() => clearTimeout(timer));
  connection.onClose(services.bus.subscribe(userTopic(admission.user.id), checkAgain));
  await services.bus.settle();
  // Once more, since they may have been removed before we were listening.
  await check();
  return admission;
}
