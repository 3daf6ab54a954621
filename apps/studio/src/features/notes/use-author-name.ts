import type { NoteAuthor } from '@pegbar/model';
import { useSession } from '@/features/sign-in/session';

/** One's own note has no name until the server has it. */
export function useAuthorName({ userId, name }: NoteAuthor): string {
  const { user } = useSession();
  return userId === user.id ? user.displayName : (name ?? 'Deleted account');
}
