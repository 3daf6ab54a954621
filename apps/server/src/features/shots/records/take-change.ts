import type { Op } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { timestamp } from '../../../platform/clock.ts';
import type { Queries } from '../../../platform/database/database.ts';
import { fieldProblem, HttpProblem } from '../../../platform/http/problem.ts';
import type { Services } from '../../../services.ts';
import { callerOf } from '../../access/guard.ts';
import { requireWriteAccess } from '../../locks/lock-rows.ts';
import { requireRevision, type ShotRow } from '../shot-rows.ts';
import { takeOps } from '../take-ops.ts';

export type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;
export type Revised = { readonly revision?: number | undefined };

/** The caller sent no ops, so a refusal must not speak of any. */
function withoutOps(error: unknown): unknown {
  if (!(error instanceof HttpProblem)) return error;
  const { status, detail, missingFiles } = error.body;
  if (missingFiles) return new HttpProblem(status, 'Upload that bitmap first.', { missingFiles });
  return fieldProblem(status, 'body', detail);
}

/** `current` is what a stale `revision` is answered with. */
export async function takeChange(
  db: Queries,
  { contents, clock }: Needs,
  request: FastifyRequest,
  { row, op, revision, current }: Revised & { row: ShotRow; op: Op; current?: object },
): Promise<void> {
  const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
  await requireWriteAccess(db, row, edit);
  requireRevision(row, revision, current);
  await takeOps(db, contents, row, { ops: [op] }, edit).catch((error: unknown) => {
    throw withoutOps(error);
  });
}
