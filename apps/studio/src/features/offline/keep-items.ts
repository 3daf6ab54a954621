import type { MemberFilm, Shot } from '@pegbar/model';
import type { MenuItem } from '@/ui/menu';

export function useKeepShotItems(_shot: Shot): MenuItem[] {
  return [];
}

export function useKeepFilmItems(_film: MemberFilm): MenuItem[] {
  return [];
}
