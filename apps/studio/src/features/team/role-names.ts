import type { Role } from '@pegbar/model';

export const ROLE_NAMES: Record<Role, string> = { admin: 'Admin', artist: 'Artist' };
