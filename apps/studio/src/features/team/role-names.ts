import type { NamedInvitation, Role } from '@pegbar/model';

export const ROLE_NAMES: Record<Role, string> = { admin: 'Admin', artist: 'Artist' };

export function invitedAs({ invitedByName, role }: NamedInvitation): string {
  return `${invitedByName ?? 'An admin'} invited you to join as an ${role}.`;
}
