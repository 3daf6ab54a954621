import { createHash } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';

/** What stands for an invitation link's token wherever it is stored. */
export function hashOfLink(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Whether a pending invitation lets a new account in: by its proven address, or by a link that has not yet. */
export async function invitationAdmits(
  db: Queries,
  { email, linkHash }: { email?: string | null | undefined; linkHash?: string | null | undefined },
  now: string,
): Promise<boolean> {
  const pending = db.selectFrom('invitations').select('id').where('status', '=', 'pending');
  if (email && (await pending.where('email', '=', email).executeTakeFirst())) return true;
  if (!linkHash) return false;
  const linked = await pending
    .where('linkHash', '=', linkHash)
    .where('linkExpiresAt', '>', now)
    .where('linkAdmittedAt', 'is', null)
    .executeTakeFirst();
  return linked !== undefined;
}

/** Call it in the write that creates an account for someone who came with a link. */
export async function noteAdmission(db: Queries, linkHash: string, now: string): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ linkAdmittedAt: now })
    .where('linkHash', '=', linkHash)
    .where('linkAdmittedAt', 'is', null)
    .execute();
}
