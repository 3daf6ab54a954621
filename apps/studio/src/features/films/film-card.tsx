import type { MemberFilm } from '@pegbar/model';
import { FilmOfflineBadge } from '@/features/offline/offline-badge';
import { ShotPicture } from '@/features/shots/shot-picture';
import { ROLE_NAMES } from '@/features/team/role-names';
import { Card } from '@/ui/card';
import { counted, timeAgo } from '@/ui/wording';
import { useFilmMenu } from './use-film-menu';

export function FilmCard({ film, onOpen }: { film: MemberFilm; onOpen: () => void }) {
  const menu = useFilmMenu(film);
  return (
    <>
      <Card
        title={film.title}
        detail={`${ROLE_NAMES[film.role]} · Changed ${timeAgo(film.updatedAt)}`}
        picture={
          <>
            {film.cover && <ShotPicture {...film.cover} />}
            <FilmOfflineBadge film={film} />
          </>
        }
        badge={counted(film.shotCount, 'shot')}
        onOpen={onOpen}
        menu={menu.items}
      />
      {menu.dialogs}
    </>
  );
}
