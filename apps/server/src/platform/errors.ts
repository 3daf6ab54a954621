/** A failure that whoever runs the command can put right. Its message is the one sentence that they see. */
export class OperatorError extends Error {}

/** The `code` that Node, SQLite and Fastify put on their errors, such as `ENOSPC`. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

export function isStorageFull(error: unknown): boolean {
  if (['ENOSPC', 'EDQUOT', 'SQLITE_FULL'].includes(codeOf(error) ?? '')) return true;
  return error instanceof Error && isStorageFull(error.cause);
}
