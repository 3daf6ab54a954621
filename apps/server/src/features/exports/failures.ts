import { FormatError } from '@pegbar/formats';
import { isStorageFull } from '../../platform/errors.ts';
import { HttpProblem } from '../../platform/http/problem.ts';

export const NO_ROOM = 'The server’s disk has no room for this export.';

/** A sentence for whoever asked. Any other error may quote paths of this machine, and is only for the log. */
export function foreseenFailure(error: unknown): string | undefined {
  if (error instanceof FormatError || error instanceof HttpProblem) return error.message;
  return isStorageFull(error) ? NO_ROOM : undefined;
}
