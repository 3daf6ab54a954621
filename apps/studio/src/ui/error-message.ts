import { ProblemError, UnreachableError } from '@pegbar/sync';
import { ZodError } from 'zod';

/** What to tell a person about a failure. */
export function errorMessage(error: unknown): string {
  if (error instanceof ZodError) return error.issues[0]?.message ?? error.message;
  if (error instanceof ProblemError) return error.problem.errors?.[0]?.message ?? error.message;
  if (error instanceof UnreachableError) return `${error.message} Check your connection and try again.`;
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
