import type { MemberFilm } from '@pegbar/model';
import { MenuButton } from '@/ui/menu-button';
import { useFilmMenu } from './use-film-menu';

export function FilmMenuButton({ film, onGone }: { film: MemberFilm; onGone: () => void }) {
  const { items, dialogs } = useFilmMenu(film, onGone);
  return (
    <>
      <MenuButton label="Film menu" items={items} />
      {dialogs}
    </>
  );
}
