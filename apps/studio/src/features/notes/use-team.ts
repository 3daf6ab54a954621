import type { NoteAuthor, TeamMember } from '@pegbar/model';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';

const NOBODY: readonly TeamMember[] = [];

/** Those who can be mentioned. Empty until the device has seen the film's team. */
export function useTeam(filmId: string): readonly TeamMember[] {
  return useResource<TeamMember[]>(`/films/${filmId}/members`).value ?? NOBODY;
}

/** One's own note has no name until the server has it. */
export function useAuthorName({ userId, name }: NoteAuthor): string {
  const { user } = useSession();
  return userId === user.id ? user.displayName : (name ?? 'Deleted account');
}
