import type { MemberFilm } from '@pegbar/model';
import { exportItem, openExport } from '@/features/export/subject';
import { useShotListItem } from '@/features/production/shot-list-item';
import { MenuButton } from '@/ui/menu-button';
import { useFilmMenu } from './use-film-menu';

export function FilmMenuButton({ film, onGone }: { film: MemberFilm; onGone: () => void }) {
  const { items, dialogs } = useFilmMenu(film, onGone);
  const exportFilm = exportItem(() => openExport({ name: film.title, filmId: film.id }));
  const shotList = useShotListItem(film);
  return (
    <>
      <MenuButton label="Film menu" items={film.shotCount > 0 ? [exportFilm, shotList, ...items] : items} />
      {dialogs}
    </>
  );
}
