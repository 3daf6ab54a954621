import type { MemberFilm, Role, TeamMember } from '@pegbar/model';
import { useResource } from '@/features/server-data/resource';
import type { Choice } from '@/ui/select-field';

const NOBODY: readonly TeamMember[] = [];

export const useTeam = (filmId: string): readonly TeamMember[] =>
  useResource<TeamMember[]>(`/films/${filmId}/members`).value ?? NOBODY;

/** Until the film is known, the lesser one. */
export const useRole = (filmId: string): Role =>
  useResource<MemberFilm>(`/films/${filmId}`).value?.role ?? 'artist';

/** By name. People who share one are told apart by their addresses. */
export function peopleChoices(team: readonly TeamMember[]): Choice<string>[] {
  const isShared = (name: string) => team.filter(({ displayName }) => displayName === name).length > 1;
  return team
    .map(({ userId, displayName, email }) => ({
      value: userId,
      label: isShared(displayName) ? `${displayName} (${email})` : displayName,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
