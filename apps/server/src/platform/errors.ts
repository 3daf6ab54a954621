/** A failure that whoever runs the command can put right. Its message is the one sentence that they see. */
export class OperatorError extends Error {}

function reasonIn(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonIn(error.cause) : error.message || (codeOf(error) ?? error.name);
}

/** PostgreSQL, S3 or Valkey did not do what was asked, and may well later. A write may still have been made. */
export class EngineUnavailable extends OperatorError {
  constructor(engine: string, cause: unknown) {
    super(`Cannot use ${engine}: ${reasonIn(cause).replace(/\.$/, '')}.`, { cause });
  }
}

/** The `code` that Node, SQLite and Fastify put on their errors, such as `ENOSPC`. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

export function isStorageFull(error: unknown): boolean {
  // The last is PostgreSQL's.
  if (['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(codeOf(error) ?? '')) return true;
  return error instanceof Error && isStorageFull(error.cause);
}
