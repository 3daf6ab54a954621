import type { MemberFilm } from '@pegbar/model';
import { FilmOfflineBadge } from '@/features/offline/offline-badge';
import { ShotPicture } from '@/features/shots/shot-picture';
import { ROLE_NAMES } from '@/features/team/role-names';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Film } from '@/ui/icons';
import { colors } from '@/ui/tokens';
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
            {film.cover ? (
              <ShotPicture {...film.cover} />
            ) : (
              <Icon icon={Film} size={28} color={colors.textSecondary} />
            )}
            <FilmOfflineBadge film={film} />
          </>
        }
        badge={film.shotCount > 0 ? counted(film.shotCount, 'shot') : 'No shots'}
        onOpen={onOpen}
        menu={menu.items}
      />
      {menu.dialogs}
    </>
  );
}
