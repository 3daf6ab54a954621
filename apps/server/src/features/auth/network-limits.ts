import type { FastifyRequest } from 'fastify';
import { isIPv6 } from 'node:net';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { refundAllowance, spendAllowance } from '../../platform/rate-limit.ts';

/** For one network, in an hour. What leads to a sign-in is given back, so a studio of any size stays clear of these. */
const MOST = { mail: 200, code: 500, nonce: 500 };
type Step = keyof typeof MOST;

/** One IPv6 customer has a whole /64 to send from. */
function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => Number.parseInt(group, 16))
    .join(':');
}

const keyOf = (step: Step, { ip }: FastifyRequest) => `sign-in ${step} ${networkOf(ip)}`;

export function countStep(db: Queries, step: Step, request: FastifyRequest, nowMs: number): Promise<void> {
  return spendAllowance(db, {
    key: keyOf(step, request),
    most: MOST[step],
    windowMs: 60 * MINUTE_MS,
    nowMs,
    message: 'Too many unfinished sign-ins have come from your network. Try again within the hour.',
  });
}

export function forgiveStep(db: Queries, step: Step, request: FastifyRequest): Promise<void> {
  return refundAllowance(db, keyOf(step, request));
}
