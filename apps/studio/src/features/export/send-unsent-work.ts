import { workspaceFor } from '@/features/saving/workspace';
import type { Session } from '@/features/sign-in/session';
import type { Subject } from './subject';

/** The server can export the rest, if the person wants that. */
export class UnsentWorkError extends Error {}

/** An export is of what the server has. */
export async function sendUnsentWork(session: Session, { filmId, shot: only }: Subject): Promise<void> {
  const { shots } = await workspaceFor(session);
  for (const { shot } of shots.waiting.getState()) {
    if (only ? shot.id !== only.id : shot.filmId !== filmId) continue;
    const { status, reason = '' } = await shots.visit(shot.id, (replica) => replica.flush());
    if (status === 'saved') continue;
    throw new UnsentWorkError(`This device has work in “${shot.name}” that could not be saved. ${reason}`);
  }
}
