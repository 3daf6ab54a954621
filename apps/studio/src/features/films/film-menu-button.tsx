import type { MemberFilm } from '@pegbar/model';
import { exportItem, openExport } from '@/features/export/subject';
import { importShotsItem } from '@/features/import/import-shots-button';
import { useShotListItem } from '@/features/production/shot-list-item';
import { useSession } from '@/features/sign-in/session';
import { MenuButton } from '@/ui/menu-button';
import { useFilmMenu } from './use-film-menu';

export const exportFilm = ({ id, title }: MemberFilm) => openExport({ name: title, filmId: id });

export function FilmMenuButton({ film, onGone }: { film: MemberFilm; onGone: () => void }) {
  const { items, dialogs } = useFilmMenu(film, onGone);
  const { api } = useSession();
  const shotList = useShotListItem(film);
  const waysIn = film.role === 'admin' ? [importShotsItem(api, film.id)] : [];
  const waysOut = film.shotCount > 0 ? [exportItem(() => exportFilm(film)), shotList] : [];
  return (
    <>
      <MenuButton label="Film menu" items={[...waysIn, ...waysOut, ...items]} />
      {dialogs}
    </>
  );
}
