import { PROTOCOL, PROTOCOL_HEADER } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { HttpProblem } from './problem.ts';

/** An app of another age is refused before any of its work can be misread. Scripts send no number, and pass. */
export function requireSameProtocol({ headers }: FastifyRequest): void {
  const protocol = Number(headers[PROTOCOL_HEADER] ?? PROTOCOL);
  if (protocol === PROTOCOL) return;
  const advice =
    protocol > PROTOCOL
      ? 'The server is too old for this app. Ask whoever runs it to update Pegbar.'
      : 'This app is too old for the server. Update it, or reload the page.';
  throw new HttpProblem(426, `${advice} Unsent work stays on this device.`);
}
