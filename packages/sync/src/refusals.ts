import { ProblemError } from './server-api.ts';

/** Why the server will not take a shot's work, however often it is sent. */
export type Obstacle = 'locked' | 'gone';

export function obstacleIn(error: unknown): Obstacle | undefined {
  const status = error instanceof ProblemError ? error.problem.status : undefined;
  return status === 423 ? 'locked' : status === 404 ? 'gone' : undefined;
}

/** The server gives one answer for both, so that an outsider learns nothing. */
export const GONE = 'This shot has been deleted, or you are no longer in its film.';
