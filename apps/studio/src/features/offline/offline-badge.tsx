import type { MemberFilm, Shot } from '@pegbar/model';

export function ShotOfflineBadge(_props: { shot: Shot }) {
  return null;
}

export function FilmOfflineBadge(_props: { film: MemberFilm }) {
  return null;
}
